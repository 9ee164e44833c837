import Armchair from 'lucide-react-native/icons/armchair';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { usePreferences } from '@/hooks/use-preferences';
import { createStylesHook } from '@/hooks/use-theme';
import { parseLocalDate } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import { isSeatedSession } from '@/lib/plan/duration';
import type { ScheduledSession } from '@/lib/plan/plan-view';

type Props = {
  session: ScheduledSession;
  isNext: boolean;
  showDate: boolean;
  onPress: () => void;
};

export function SessionCell({ session, isNext, showDate, onPress }: Props): ReactElement {
  const { t } = useTranslation(['preview', 'common']);
  const { locale } = usePreferences();
  const { isLargeText } = useLayout();
  const styles = useStyles();
  const isDone = session.status === 'done';
  const isSeated = isSeatedSession(session);
  const date = session.scheduledDate ? parseLocalDate(session.scheduledDate) : null;
  const color = isDone ? 'onAccent' : isSeated ? 'accentText' : 'textPrimary';
  const labelParts = [
    t('grid.session', { index: session.index }),
    isDone && t('grid.done'),
    isNext && t('grid.next'),
    date && formatDate(date, 'full', locale),
    t('common:minutes', { count: session.estMinutes }),
    isSeated && t('grid.seated'),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        isLargeText && styles.halfRow,
        isSeated && styles.seated,
        isDone && styles.done,
        isNext && styles.next,
      ]}
    >
      <View style={styles.minutes}>
        <Text variant="label" color={color} tabular>
          {session.estMinutes}
        </Text>
        {(isDone || isSeated) && (
          <Icon glyph={isDone ? Check : Armchair} color={color} size={SIZES.tinyIcon} />
        )}
      </View>
      {showDate && date && (
        <Text variant="caption" color={isDone ? 'onAccent' : 'textSecondary'} centered>
          {formatDate(date, 'short', locale)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceSubtle,
  },
  halfRow: { flexBasis: '45%' },
  seated: { backgroundColor: colors.accentMuted },
  done: { backgroundColor: colors.accent },
  next: { borderColor: colors.accentGraphic },
  minutes: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
}));
