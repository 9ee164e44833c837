import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { OptionRow } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { usePreferences } from '@/hooks/use-preferences';
import { useAnswerField } from '@/hooks/use-questionnaire-form';
import { WEEKDAYS } from '@/lib/dates';
import { capitalize, formatWeekday } from '@/lib/format';
import { SESSIONS_PER_WEEK } from '@/lib/plan/ramp';
import { toggleChoice } from '@/lib/questionnaire/steps';

import { StatusLine } from './status-line';

export function WeekdaysStep(): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { locale } = usePreferences();
  const { isLargeText } = useLayout();
  const { value: weekdays, setValue } = useAnswerField('weekdays');
  const showsRestDays = weekdays.length === SESSIONS_PER_WEEK && !isLargeText;
  return (
    <View style={styles.options}>
      {WEEKDAYS.map((weekday) => (
        <OptionRow
          key={weekday}
          kind="checkbox"
          label={capitalize(formatWeekday(weekday, 'weekday', locale))}
          selected={weekdays.includes(weekday)}
          onPress={() => setValue(toggleChoice<number>(WEEKDAYS, weekdays, weekday))}
          trailing={
            showsRestDays &&
            !weekdays.includes(weekday) && <Text variant="footnote">{t('weekdays.restDay')}</Text>
          }
        />
      ))}
    </View>
  );
}

export function WeekdaysStatus(): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { value: weekdays, isInvalid } = useAnswerField('weekdays');
  const missingCount = SESSIONS_PER_WEEK - weekdays.length;
  if (missingCount < 0) {
    return <FieldError message={t('weekdays.tooMany', { count: -missingCount })} />;
  }
  if (missingCount > 0 && isInvalid) {
    return <FieldError message={t('weekdays.tooFew', { count: missingCount })} />;
  }
  return (
    <StatusLine
      icon={missingCount === 0 ? CircleCheck : undefined}
      highlighted={missingCount === 0}
      text={t('weekdays.chosen', { count: weekdays.length, total: SESSIONS_PER_WEEK })}
    />
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.xs } });
