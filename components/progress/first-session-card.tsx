import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureViewport } from '@/components/figure/figure-viewport';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { useRootNavigation } from '@/hooks/use-root-navigation';

const MIN_FIGURE_HEIGHT = 150;

export function FirstSessionCard(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useRootNavigation();
  const { height, isLargeText } = useLayout();
  const isTablet = useIsTablet();
  const figureHeight = Math.max(MIN_FIGURE_HEIGHT, height * (isTablet ? 0.45 : 0.25));
  return (
    <Card flush>
      <FigureViewport
        decorative
        plant
        exerciseId="belly-breathing"
        insetTop={SPACING.xxs}
        style={{ height: isLargeText ? MIN_FIGURE_HEIGHT : figureHeight }}
      />
      <View style={styles.content}>
        <Text role="heading" variant="heading" centered>
          {t('empty.title')}
        </Text>
        <Text centered>{t('empty.message')}</Text>
        <Button
          variant="secondary"
          label={t('empty.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxs, padding: SPACING.md },
  action: { marginTop: SPACING.sm },
});
