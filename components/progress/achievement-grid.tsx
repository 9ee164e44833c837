import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeadingRow } from '@/components/ui/heading-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import type { AchievementStatus } from '@/lib/progress/achievements';

import { Badge } from './badge';

type Props = {
  achievements: AchievementStatus[];
  onSelect: (achievement: AchievementStatus) => void;
};

export function AchievementGrid({ achievements, onSelect }: Props): ReactElement {
  const { t } = useTranslation('progress');
  const { width, isLargeText, isWide } = useLayout();
  const isSingleRow = width > SIZES.formWidth && !isWide;
  const unlockedCount = achievements.filter(({ isUnlocked }) => isUnlocked).length;
  const count = t('achievements.count', { unlocked: unlockedCount, total: achievements.length });
  return (
    <View>
      <HeadingRow title={t('achievements.title')} detail={unlockedCount > 0 ? count : undefined} />
      <View style={styles.grid}>
        {achievements.map((achievement) => {
          const { code, isUnlocked } = achievement;
          const title = t(`achievements.${code}.title`);
          return (
            <Touchable
              key={code}
              aria-label={`${title}, ${t(isUnlocked ? 'achievements.reached' : 'achievements.notReached')}`}
              onPress={() => onSelect(achievement)}
              style={isLargeText ? styles.row : [styles.cell, isSingleRow && styles.singleRowCell]}
            >
              <Badge code={code} locked={!isUnlocked} />
              <Text
                variant="footnoteStrong"
                color={isUnlocked ? 'textPrimary' : 'textSecondary'}
                centered={!isLargeText}
                style={styles.title}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, paddingTop: SPACING.sm },
  cell: { width: '33.33%', alignItems: 'center', gap: SPACING.xxs },
  singleRowCell: { width: '16.66%' },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flexShrink: 1 },
});
