import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/design-tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import type { Step } from '@/lib/questionnaire/steps';

import { ConditionsStep } from './conditions-step';
import { DelayedSymptomsStep } from './delayed-symptoms-step';
import { EnergyStep } from './energy-step';
import { FloorStep } from './floor-step';
import { JointsStatus, JointsStep } from './joints-step';
import { MatStep } from './mat-step';
import { StandingStep } from './standing-step';
import { WeekdaysStatus, WeekdaysStep } from './weekdays-step';

/** `Status` is drawn in the footer, where it stays in view while a long step scrolls. */
const STEP_COMPONENTS: Record<Step, { Fields: ComponentType; Status?: ComponentType }> = {
  conditions: { Fields: ConditionsStep },
  canUseFloor: { Fields: FloorStep },
  painfulJoints: { Fields: JointsStep, Status: JointsStatus },
  hasMat: { Fields: MatStep },
  standing: { Fields: StandingStep },
  weekdays: { Fields: WeekdaysStep, Status: WeekdaysStatus },
  energy: { Fields: EnergyStep },
  delayedSymptoms: { Fields: DelayedSymptomsStep },
};

type Props = { step: Step; header: ReactNode; action: ReactNode; children?: ReactNode };

export function StepScreen({ step, header, action, children }: Props): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { isLargeText, isNarrow } = useLayout();
  const { Fields, Status } = STEP_COMPONENTS[step];
  useAnnouncement(t(`${step}.title`));
  return (
    <Screen
      header={<View style={styles.header}>{header}</View>}
      footer={
        <>
          {Status && <Status />}
          {action}
        </>
      }
    >
      <View style={styles.question}>
        <Text role="heading" variant={isLargeText || isNarrow ? 'subtitle' : 'title'}>
          {t(`${step}.title`)}
        </Text>
        <Text>{t(`${step}.body`)}</Text>
      </View>
      <Fields />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'center', width: '100%', maxWidth: SIZES.formWidth },
  question: { gap: SPACING.xxs, paddingBottom: SPACING.xxs },
});
