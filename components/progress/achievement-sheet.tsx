import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { usePreferences } from '@/hooks/use-preferences';
import { formatDate } from '@/lib/format';
import type { AchievementStatus } from '@/lib/progress/achievements';

import { Badge } from './badge';

type Props = { achievement: AchievementStatus; onClose: () => void };

export function AchievementSheet({ achievement, onClose }: Props): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { locale } = usePreferences();
  const { code, isUnlocked, unlockedAt } = achievement;
  const status = unlockedAt
    ? t('achievements.reachedOn', {
        date: formatDate(parseISO(unlockedAt), 'dayMonthYear', locale),
      })
    : t(isUnlocked ? 'achievements.reached' : 'achievements.notReached');
  return (
    <Sheet
      title={t(`achievements.${code}.title`)}
      message={t(`achievements.${code}.${isUnlocked ? 'unlocked' : 'locked'}`)}
      onClose={onClose}
    >
      <View style={styles.badge}>
        <Badge code={code} locked={!isUnlocked} size="large" />
        <Text variant="footnoteStrong" color={isUnlocked ? 'accentText' : 'textSecondary'} centered>
          {status}
        </Text>
      </View>
      <Button variant="neutral" label={t('common:close')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
});
