import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConditionTips } from '@/components/plan-preview/condition-tips';
import { MadeForYou } from '@/components/plan-preview/made-for-you';
import { PlanGrid } from '@/components/plan-preview/plan-grid';
import { PlanNotices } from '@/components/plan-preview/plan-notices';
import { SessionSheet } from '@/components/plan-preview/session-sheet';
import { SubmitPlanButton } from '@/components/plan-preview/submit-plan-button';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { usePlanPreview } from '@/hooks/use-plan-preview';
import type { RootScreenProps } from '@/hooks/use-root-navigation';
import type { ScheduledSession } from '@/lib/plan/plan-view';

export function PlanPreviewScreen({
  navigation,
  route: { params },
}: RootScreenProps<'PlanPreview'>): ReactElement {
  const { t } = useTranslation('preview');
  const { isWide, isLargeText } = useLayout();
  const { view, query } = usePlanPreview(params);
  const [openSession, setOpenSession] = useState<ScheduledSession | null>(null);
  const header = <ScreenHeader title={t('title')} />;
  if (!view) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const answers = view.questionnaire;
  const hasTwoColumns = isWide && !isLargeText;
  const grid = (
    <PlanGrid view={view} isNewPlan={params?.mode === 'create'} onSelect={setOpenSession} />
  );
  const explanation = (
    <>
      <PlanNotices answers={answers} />
      <MadeForYou answers={answers} />
    </>
  );
  const tips = <ConditionTips answers={answers} />;

  return (
    <Screen
      header={header}
      footer={params && <SubmitPlanButton {...params} />}
      maxWidth={hasTwoColumns ? SIZES.contentWidth : SIZES.formWidth}
    >
      {hasTwoColumns ? (
        <View style={styles.columns}>
          <View style={styles.column}>
            {explanation}
            {tips}
          </View>
          <View style={styles.column}>{grid}</View>
        </View>
      ) : (
        <>
          {params && explanation}
          {grid}
          {!params && explanation}
          {tips}
        </>
      )}
      {/* The sheet hides while an exercise's page is open, and returns with Back. */}
      {openSession && (
        <SessionSheet
          session={openSession}
          onSelectExercise={(exerciseId) =>
            navigation.navigate('Exercise', { exerciseId, draft: params?.draft })
          }
          onClose={() => setOpenSession(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1, gap: SPACING.sm },
});
