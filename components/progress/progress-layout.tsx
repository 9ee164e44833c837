import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListGroup } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import type { LocalDate } from '@/lib/dates';
import type { ProgressOverview } from '@/lib/progress/overview';

import { FirstSessionCard } from './first-session-card';
import { HistoryList } from './history-list';
import { ShareSummaryRow } from './share-summary-row';
import { TotalsCard } from './totals-card';

type Props = {
  overview: ProgressOverview;
  today: LocalDate;
  heading: ReactNode;
  achievements: ReactNode;
};

/** One column, or two on a tablet in landscape. */
export function ProgressLayout({ overview, today, heading, achievements }: Props): ReactElement {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();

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
