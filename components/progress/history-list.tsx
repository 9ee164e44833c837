import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { HeadingRow } from '@/components/ui/heading-row';
import { QueryFallback } from '@/components/ui/query-fallback';
import { SPACING } from '@/constants/design-tokens';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useListWindow } from '@/hooks/use-list-window';
import type { LocalDate } from '@/lib/dates';
import { HISTORY_PAGE_SIZE, listLatestWorkouts } from '@/lib/progress/history';

import { HistoryRow } from './history-row';

type Props = {
  today: LocalDate;
  /** Scrolls with the list, above its heading. */
  header?: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
};

export function HistoryList({ today, header, contentStyle }: Props): ReactElement {
  const { t } = useTranslation('progress');
  const [limit, setLimit] = useState(HISTORY_PAGE_SIZE);
  const query = useDatabaseQuery(['latestWorkouts', limit], (reader) =>
    listLatestWorkouts(reader, limit),
  );
  const listWindow = useListWindow();
  const workouts = query.data ?? [];
  return (
    <FlatList
      testID="history-list"
      data={workouts}
      renderItem={({ item, index }) => (
        <HistoryRow
          workout={item}
          today={today}
          isFirst={index === 0}
          isLast={index === workouts.length - 1}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <HeadingRow title={t('history.title')} />
        </View>
      }
      ListEmptyComponent={<QueryFallback query={query} />}
      onEndReached={() => {
        if (workouts.length === limit) setLimit(limit + HISTORY_PAGE_SIZE);
      }}
      initialNumToRender={4}
      {...listWindow}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
