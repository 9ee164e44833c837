import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureViewport } from '@/components/figure/figure-viewport';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

import { useTodayLayout } from './use-today-layout';

type Props = {
  title: string;
  message: string;
  tone?: 'default' | 'rest';
  /** Drawn over the figure's top right corner. */
  badge?: ReactNode;
  children?: ReactNode;
};

/** The main card of a day with no session to start. */
export function StatusCard({ title, message, tone, badge, children }: Props): ReactElement {
  const { isLargeText } = useLayout();
  const { isShortPhone } = useTodayLayout();
  return (
    <Card flush style={styles.card}>
      <FigureViewport
        decorative
        plant
        plantSide="left"
        exerciseId="belly-breathing"
        tone={tone}
        insetTop={SPACING.md}
        style={isShortPhone ? styles.shortFigure : styles.figure}
      />
      <View style={styles.badge}>{badge}</View>
      <View style={[styles.texts, isShortPhone && styles.shortTexts]}>
        <Text role="heading" variant={isLargeText ? 'heading' : 'title'} centered>
          {title}
        </Text>
        <Text centered>{message}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADII.primaryCard },
  figure: { minHeight: 140 },
  shortFigure: { minHeight: 96 },
  badge: { position: 'absolute', top: SPACING.md, right: SPACING.md },
  texts: { gap: SPACING.xs, padding: SPACING.lg },
  shortTexts: { gap: SPACING.xxs, padding: SPACING.sm },
});
