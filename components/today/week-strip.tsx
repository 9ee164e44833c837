import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { usePreferences } from '@/hooks/use-preferences';
import { createStylesHook } from '@/hooks/use-theme';
import { parseLocalDate } from '@/lib/dates';
import { capitalize, formatDate } from '@/lib/format';
import type { WeekDay } from '@/lib/plan/week';

/** Seven columns cannot wrap, so their text grows less than the rest. */
const MAX_DAY_FONT_SCALE = 1.2;

type DayProps = { day: WeekDay };

function Day({ day: { date, status, isToday } }: DayProps): ReactElement {
  const { t } = useTranslation('today');
  const { locale } = usePreferences();
  const styles = useStyles();
  const parsedDate = parseLocalDate(date);
  const label = [
    formatDate(parsedDate, 'full', locale),
    ...(isToday ? [t('week.today')] : []),
    t(`week.${status}`),
  ].join(', ');
  const restColor = status === 'rest' ? 'textSecondary' : 'textPrimary';

  return (
    <View accessible role="group" aria-label={label} style={styles.day}>
      <Text
        variant="caption"
        color={isToday ? 'accentText' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {capitalize(formatDate(parsedDate, 'shortWeekday', locale))}
      </Text>
      <View style={[styles.circle, isToday && styles.today, styles[status]]}>
        {status === 'done' ? (
          <Icon glyph={Check} color="onAccent" size={SIZES.smallIcon} strokeWidth={2.5} />
        ) : (
          <Text
            variant={isToday || status === 'planned' ? 'label' : 'body'}
            color={isToday ? 'accentText' : restColor}
            maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
            tabular
          >
            {parsedDate.getDate()}
          </Text>
        )}
      </View>
    </View>
  );
}

type Props = { days: WeekDay[] };

export function WeekStrip({ days }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {days.map((day) => (
        <Day key={day.date} day={day} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: SPACING.xxs },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  today: { borderWidth: 2, borderColor: colors.accentGraphic },
  done: { borderColor: colors.accent, backgroundColor: colors.accent },
  planned: { backgroundColor: colors.accentMuted },
  rest: { backgroundColor: 'transparent' },
}));
