import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureViewport } from '@/components/figure/figure-viewport';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function FirstSessionCard(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useRootNavigation();
  const { isLargeText, isNarrow } = useLayout();
  return (
    <Card flush>
      <FigureViewport
        decorative
        plant
        exerciseId="belly-breathing"
        style={isLargeText || isNarrow ? styles.smallFigure : styles.figure}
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
  figure: { height: 210 },
  smallFigure: { height: 150 },
  content: { gap: SPACING.xxs, padding: SPACING.md },
  action: { marginTop: SPACING.sm },
});
