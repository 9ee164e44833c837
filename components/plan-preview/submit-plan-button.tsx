import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { SIZES } from '@/constants/design-tokens';
import { useHasPlan } from '@/hooks/use-account';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useWriteAction } from '@/hooks/use-write-action';
import type { QuestionnaireMode } from '@/lib/navigation';
import { submitAnswers } from '@/lib/questionnaire/draft';
import type { Questionnaire } from '@/lib/records';

type Props = { draft: Questionnaire; mode: QuestionnaireMode };

export function SubmitPlanButton({ draft, mode }: Props): ReactElement {
  const { t } = useTranslation('preview');
  const navigation = useRootNavigation();
  const hadPlan = useHasPlan();
  const submit = useWriteAction(submitAnswers, () => {
    // After the first plan, the root navigator switches to the tabs itself.
    if (hadPlan) navigation.popTo('Tabs', { screen: 'Today' });
  });
  return (
    <Button
      label={t(mode === 'edit' ? 'saveChanges' : 'start')}
      style={styles.button}
      busy={submit.isPending}
      onPress={() => submit.run(draft, mode)}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', width: '100%', maxWidth: SIZES.formWidth },
});
