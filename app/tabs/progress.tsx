import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AchievementGrid } from '@/components/progress/achievement-grid';
import { FirstSessionCard } from '@/components/progress/first-session-card';
import { HistoryList } from '@/components/progress/history-list';
import { ShareSummaryRow } from '@/components/progress/share-summary-row';
import { TotalsCard } from '@/components/progress/totals-card';
import { HeadingRow } from '@/components/ui/heading-row';
import { ListGroup } from '@/components/ui/list-group';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/design-tokens';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useLayout } from '@/hooks/use-layout';
import { useNow } from '@/hooks/use-now';
import { toLocalDate } from '@/lib/dates';
import { loadProgressOverview } from '@/lib/progress/overview';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const today = toLocalDate(useNow());
  const query = useDatabaseQuery(['progressOverview', today], (reader) =>
    loadProgressOverview(reader, today),
  );
  const overview = query.data;
  const heading = <HeadingRow variant="largeTitle" title={t('tabs.Progress')} />;

  if (!overview) {
    return (
      <Screen isTab>
        {heading}
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const achievements = <AchievementGrid achievements={overview.achievements} />;
  if (overview.weeks.length === 0) {
    return (
      <Screen isTab>
        {heading}
        <View style={isWide ? styles.columns : styles.stack}>
          <View style={isWide && styles.column}>
            <FirstSessionCard />
          </View>
          <View style={isWide && styles.column}>{achievements}</View>
        </View>
      </Screen>
    );
  }

  const totals = <TotalsCard overview={overview} today={today} />;
  const shareRow = (
    <ListGroup>
      <ShareSummaryRow />
    </ListGroup>
  );
  if (!isWide) {
    return (
      <Screen isTab scrolls={false}>
        <HistoryList
          today={today}
          contentStyle={styles.margins}
          header={
            <>
              {heading}
              {totals}
              {achievements}
              <View style={styles.shareRow}>{shareRow}</View>
            </>
          }
        />
      </Screen>
    );
  }

  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };
  return (
    <Screen isTab scrolls={false}>
      <View style={[styles.margins, styles.stack, styles.wideContent]}>
        {heading}
        <View style={styles.columns}>
          <View style={styles.column}>
            <ScrollView contentContainerStyle={[styles.stack, bottomPadding]}>
              {totals}
              {achievements}
            </ScrollView>
          </View>
          <View style={styles.column}>
            <HistoryList today={today} header={shareRow} contentStyle={bottomPadding} />
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: { padding: SPACING.lg, paddingTop: SPACING.xxs },
  wideContent: { flex: 1, paddingBottom: 0 },
  stack: { gap: SPACING.sm },
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
  shareRow: { paddingTop: SPACING.xs },
});
