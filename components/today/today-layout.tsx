import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

const SINGLE_COLUMN_WIDTH = 720;
const SIDE_COLUMN_MIN_WIDTH = 320;

type Props = {
  heading: ReactNode;
  weekStrip: ReactNode;
  card: ReactNode;
  /** In a single column, the card replaces the week strip. */
  cardReplacesWeek: boolean;
  mainCard: ReactNode;
  exerciseList: ReactNode;
  options: ReactNode;
  primaryAction: ReactNode;
};

/** One column over a fixed action. A wide window with an exercise list gets two columns. */
export function TodayLayout({
  heading,
  weekStrip,
  card,
  cardReplacesWeek,
  mainCard,
  exerciseList,
  options,
  primaryAction,
}: Props): ReactElement {
  const { isWide } = useLayout();

  if (!isWide || !exerciseList) {
    return (
      <Screen isTab maxWidth={SINGLE_COLUMN_WIDTH} footer={primaryAction}>
        {heading}
        {!cardReplacesWeek && weekStrip}
        {card}
        {mainCard}
        {exerciseList}
        {options}
      </Screen>
    );
  }
  return (
    <Screen isTab>
      {heading}
      <View style={styles.columns}>
        <View style={styles.mainColumn}>
          {card}
          {mainCard}
          {primaryAction}
        </View>
        <View style={styles.sideColumn}>
          {weekStrip && <Card>{weekStrip}</Card>}
          {exerciseList}
          {options}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row', gap: SPACING.lg },
  mainColumn: { flex: 4, gap: SPACING.sm },
  sideColumn: { flex: 3, minWidth: SIDE_COLUMN_MIN_WIDTH, gap: SPACING.sm },
});
