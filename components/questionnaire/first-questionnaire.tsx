import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignOutButton } from '@/components/account/sign-out-button';
import { Button } from '@/components/ui/button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SIZES } from '@/constants/design-tokens';
import { useAction } from '@/hooks/use-action';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useLayout } from '@/hooks/use-layout';
import { useQuestionnaireForm } from '@/hooks/use-questionnaire-form';
import { useRepeatGuard } from '@/hooks/use-repeat-guard';
import { useWriteAction } from '@/hooks/use-write-action';
import { type QuestionnaireDraft, saveDraft } from '@/lib/questionnaire/draft';
import { type Step, STEPS } from '@/lib/questionnaire/steps';

import { StepProgress } from './step-progress';
import { StepScreen } from './step-screen';

type Props = { initialDraft: QuestionnaireDraft };

/** The eight steps in order. Every change is stored, so that a restart loses nothing. */
export function FirstQuestionnaire({ initialDraft }: Props): ReactElement {
  const { t } = useTranslation(['common', 'questionnaire']);
  const { form, validateStep, openPreview } = useQuestionnaireForm(initialDraft.answers, 'create');
  const [step, setStep] = useState(initialDraft.step);
  const storeDraft = useWriteAction(saveDraft);
  const { isLargeText, isNarrow } = useLayout();
  const isHeaderFull = isLargeText || isNarrow;
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const nextStep = STEPS[stepIndex + 1];

  const storeAnswers = useEffectEvent(() => storeDraft.run({ answers: form.getValues(), step }));
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => storeAnswers() }),
    [form],
  );

  function showStep(shownStep: Step): void {
    setStep(shownStep);
    storeDraft.run({ answers: form.getValues(), step: shownStep });
  }

  const advance = useAction(async () => {
    if (!nextStep) await openPreview(showStep);
    else if (await validateStep(step)) showStep(nextStep);
  });
  // Each step mounts new buttons, and the same-point guard covers only part of a wide one.
  const goForward = useRepeatGuard(advance.run);
  const goBack = useRepeatGuard(() => showStep(previousStep ?? step));
  const onBack = previousStep ? goBack : null;
  useAndroidBack(onBack);

  const signOutButton = !previousStep && <SignOutButton />;

  return (
    <FormProvider {...form}>
      <StepScreen
        key={step}
        step={step}
        header={
          <View style={styles.header}>
            <ScreenHeader onBack={onBack}>
              <StepProgress number={stepIndex + 1} total={STEPS.length} />
              {!isHeaderFull && signOutButton}
            </ScreenHeader>
          </View>
        }
        action={
          <Button label={t(nextStep ? 'continue' : 'questionnaire:seePlan')} onPress={goForward} />
        }
      >
        {isHeaderFull && signOutButton}
      </StepScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'center', width: '100%', maxWidth: SIZES.formWidth },
});
