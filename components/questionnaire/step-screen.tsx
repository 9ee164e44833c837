import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormHeading } from '@/components/account/form-heading';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Step } from '@/lib/questionnaire/steps';

import { ConditionsStep } from './conditions-step';
import { DelayedSymptomsStep } from './delayed-symptoms-step';
import { EnergyStep } from './energy-step';
import { FloorStep } from './floor-step';
import { JointsStatus, JointsStep } from './joints-step';
import { MatStep } from './mat-step';
import { SingleChoiceStatus } from './single-choice';
import { StandingStep } from './standing-step';
import { WeekdaysStatus, WeekdaysStep } from './weekdays-step';

/** `Status` is drawn in the footer, where it stays in view while a long step scrolls. */
type StepComponents = { Fields: ComponentType; Status?: ComponentType<{ step: Step }> };

const STEP_COMPONENTS: Record<Step, StepComponents> = {
  conditions: { Fields: ConditionsStep },
  canUseFloor: { Fields: FloorStep, Status: SingleChoiceStatus },
  painfulJoints: { Fields: JointsStep, Status: JointsStatus },
  hasMat: { Fields: MatStep, Status: SingleChoiceStatus },
  standing: { Fields: StandingStep, Status: SingleChoiceStatus },
  weekdays: { Fields: WeekdaysStep, Status: WeekdaysStatus },
  energy: { Fields: EnergyStep, Status: SingleChoiceStatus },
  delayedSymptoms: { Fields: DelayedSymptomsStep, Status: SingleChoiceStatus },
};

type Props = { step: Step; header: ReactNode; action: ReactNode; children?: ReactNode };

export function StepScreen({ step, header, action, children }: Props): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { Fields, Status } = STEP_COMPONENTS[step];
  useAnnouncement(t(`${step}.title`));
  return (
    <Screen
      header={header}
      footer={
        <>
          {Status && <Status step={step} />}
          {action}
        </>
      }
    >
      <FormHeading title={t(`${step}.title`)}>{t(`${step}.body`)}</FormHeading>
      <Fields />
      {children}
    </Screen>
  );
}
