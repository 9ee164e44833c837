import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { DURATIONS_MS, SPACING } from '@/constants/design-tokens';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useLayout } from '@/hooks/use-layout';
import { listCodesUnlockedBy } from '@/lib/progress/achievements';

import { Badge } from './badge';

type Props = { workoutId: string };

/** One card for each achievement that the workout unlocked. */
export function NewAchievements({ workoutId }: Props): ReactElement {
  const { t } = useTranslation('progress');
  const { isLargeText } = useLayout();
  const { data: codes } = useDatabaseQuery(['newAchievements', workoutId], (reader) =>
    listCodesUnlockedBy(reader, workoutId),
  );
  return (
    <>
      {codes?.map((code) => (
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
