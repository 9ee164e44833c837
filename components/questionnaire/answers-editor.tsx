import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useQuestionnaireForm } from '@/hooks/use-questionnaire-form';
import { useRepeatGuard } from '@/hooks/use-repeat-guard';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { QuestionnaireMode } from '@/lib/navigation';
import { toQuestionnaireInput } from '@/lib/questionnaire/schema';
import type { Step } from '@/lib/questionnaire/steps';
import type { Questionnaire } from '@/lib/records';

import { AnswersOverview } from './answers-overview';
import { StepScreen } from './step-screen';

type Props = { answers: Questionnaire; mode: QuestionnaireMode };

/** The stored answers as a list, from which each step opens on its own. */
export function AnswersEditor({ answers, mode }: Props): ReactElement {
  const { t } = useTranslation(['questionnaire', 'common']);
  const navigation = useRootNavigation();
  const { form, validateStep, openPreview } = useQuestionnaireForm(
    toQuestionnaireInput(answers),
    mode,
  );
  const [openStep, setOpenStep] = useState<Step | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const advance = useAction(async () => {
    if (!openStep) await openPreview(setOpenStep);
    else if (await validateStep(openStep)) setOpenStep(null);
  });
  // The list and a step mount new buttons, and the same-point guard covers only part of a wide one.
  const goForward = useRepeatGuard(advance.run);
  const goBack = useRepeatGuard(() => navigation.goBack());

  usePreventRemove(form.formState.isDirty || openStep !== null, ({ data: { action } }) => {
    // The plan preview removes this screen from above, once it has stored the answers.
    if (!navigation.isFocused()) navigation.dispatch(action);
    else if (openStep) setOpenStep(null);
    else setBlockedAction(action);
  });
  const keepEditing = (): void => setBlockedAction(null);

  return (
    <FormProvider {...form}>
      {openStep ? (
        <StepScreen
          step={openStep}
          header={<ScreenHeader onBack={goBack} />}
          action={<Button label={t('common:done')} onPress={goForward} />}
        />
      ) : (
        <AnswersOverview
          answers={form.getValues()}
          mode={mode}
          onOpenStep={setOpenStep}
          onBack={goBack}
          onSubmit={goForward}
        />
      )}
      {blockedAction && (
        <Sheet title={t('discard.title')} message={t('discard.body')} onClose={keepEditing}>
          <Button label={t('common:unsaved.keepEditing')} onPress={keepEditing} />
          <Button
            variant="neutral"
            label={t('common:unsaved.discard')}
            onPress={() => {
              setBlockedAction(null);
              navigation.dispatch(blockedAction);
            }}
          />
        </Sheet>
      )}
    </FormProvider>
  );
}
