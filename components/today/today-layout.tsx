import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

import { useTodayLayout } from './use-today-layout';

const SINGLE_COLUMN_WIDTH = 720;
const SIDE_COLUMN_MIN_WIDTH = 320;

type ColumnProps = { children: ReactNode; footer?: ReactNode; style?: StyleProp<ViewStyle> };

/** Scrolls independently of the other column, above a fixed `footer`. */
function Column({ children, footer, style }: ColumnProps): ReactElement {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  // Without the sidebar, the tab bar applies the bottom inset.
  const paddingBottom = Math.max(isWide ? insets.bottom : 0, SPACING.sm);
  return (
    <View style={[styles.column, style]}>
      <ScrollView contentContainerStyle={[styles.columnContent, !footer && { paddingBottom }]}>
        {children}
      </ScrollView>
      {Boolean(footer) && <View style={[styles.columnFooter, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

type Props = {
  heading: ReactNode;
  weekStrip: ReactNode;
  card: ReactNode;
  /** Applies where the card and the week strip share a column. */
  cardReplacesWeek: boolean;
  mainCard: ReactNode;
  /** False when `mainCard` shows a status instead of a session. */
  hasSession: boolean;
  exerciseList: ReactNode;
  lowEnergyToggle: ReactNode;
  options: ReactNode;
  primaryAction: ReactNode;
};

/** One column in portrait and two in landscape. `primaryAction` never scrolls. */
export function TodayLayout({
  heading,
  weekStrip,
  card,
  cardReplacesWeek,
  mainCard,
  hasSession,
  exerciseList,
  lowEnergyToggle,
  options,
  primaryAction,
}: Props): ReactElement {
  const { isWide, isLargeText } = useLayout();
  const { isPhoneLandscape, isShortPhone } = useTodayLayout();
  const header = (
    <>
      {heading}
      {!cardReplacesWeek && weekStrip}
      {card}
    </>
  );

  if (isPhoneLandscape) {
    return (
      <Screen isTab scrolls={false}>
        <View style={styles.columns}>
          <Column footer={!hasSession && primaryAction}>
            {header}
            {lowEnergyToggle}
            {options}
          </Column>
          <Column footer={hasSession && primaryAction} style={styles.landscapeMainColumn}>
            {mainCard}
          </Column>
        </View>
      </Screen>
    );
  }

  if (isWide && hasSession) {
    return (
      <Screen isTab scrolls={false}>
        <View style={styles.wideHeading}>{heading}</View>
        <View style={styles.columns}>
          <Column footer={primaryAction} style={styles.wideMainColumn}>
            {card}
            {mainCard}
          </Column>
          <Column style={styles.wideSideColumn}>
            {weekStrip && <Card>{weekStrip}</Card>}
            {exerciseList}
            {lowEnergyToggle}
            {options}
          </Column>
        </View>
      </Screen>
    );
  }

  const isToggleFixed = isShortPhone && !isLargeText;
  const footer = primaryAction && (
    <>
      {isToggleFixed && lowEnergyToggle}
      {primaryAction}
    </>
  );
  return (
    <Screen isTab maxWidth={SINGLE_COLUMN_WIDTH} footer={footer}>
      {header}
      {mainCard}
      {exerciseList}
      {!isToggleFixed && lowEnergyToggle}
      {options}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  column: { flex: 1 },
  columnContent: { flexGrow: 1, gap: SPACING.sm },
  columnFooter: { gap: SPACING.xs, paddingTop: SPACING.sm },
  landscapeMainColumn: { paddingTop: SPACING.sm },
  wideHeading: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.sm,
  },
  wideMainColumn: { flex: 4 },
  wideSideColumn: { flex: 3, minWidth: SIDE_COLUMN_MIN_WIDTH },
});
