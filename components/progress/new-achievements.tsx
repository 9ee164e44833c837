import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { DURATIONS_MS, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import type { AchievementCode } from '@/lib/records';

import { Badge } from './badge';

type Props = { codes: AchievementCode[] };

/** One card for each achievement that the workout unlocked. */
export function NewAchievements({ codes }: Props): ReactElement {
  const { t } = useTranslation('progress');
  const { isLargeText } = useLayout();
  return (
    <>
      {codes.map((code) => (
        <Animated.View key={code} entering={FadeIn.duration(DURATIONS_MS.crossFade)}>
          <Card accessible style={!isLargeText && styles.horizontal}>
            <Badge code={code} size="medium" />
            <View style={styles.texts}>
              <Text variant="footnoteStrong" color="accentText">
                {t('achievements.new')}
              </Text>
              <Text variant="heading">{t(`achievements.${code}.title`)}</Text>
              <Text variant="footnote">{t(`achievements.${code}.unlocked`)}</Text>
            </View>
          </Card>
        </Animated.View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  texts: { flexShrink: 1 },
});
