import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

type Props = {
  heading: ReactNode;
  weekStrip: ReactNode;
  card: ReactNode;
  mainCard: ReactNode;
  /** Shown only in the wide layout. The narrow one opens it from `mainCard`. */
  exerciseList: ReactNode;
  options: ReactNode;
  primaryAction: ReactNode;
};

/** One column over a fixed action, or two columns on a tablet in landscape. */
export function TodayLayout({
  heading,
  weekStrip,
  card,
  mainCard,
  exerciseList,
  options,
  primaryAction,
}: Props): ReactElement {
  const { isWide } = useLayout();

  if (!isWide) {
    return (
      <Screen isTab footer={primaryAction}>
        {heading}
        {weekStrip}
        {card}
        {mainCard}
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
          {Boolean(weekStrip) && <Card>{weekStrip}</Card>}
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
  sideColumn: { flex: 3, minWidth: 320, gap: SPACING.sm },
});
