import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/design-tokens';
import { usePreferences } from '@/hooks/use-preferences';
import { useWriteAction } from '@/hooks/use-write-action';
import { formatWeekdayList } from '@/lib/reminders/descriptions';
import { saveReminderChoices } from '@/lib/reminders/settings';

type Props = { planWeekdays: number[] };

/** Either answer is stored at once. */
export function PlanDaysBanner({ planWeekdays }: Props): ReactElement {
  const { t } = useTranslation('reminders');
  const { locale } = usePreferences();
  const save = useWriteAction(saveReminderChoices);
  return (
    <Banner
      tone="info"
      icon={CalendarDays}
      title={t('planDays.title')}
      message={t('planDays.body', { days: formatWeekdayList(planWeekdays, locale) })}
    >
      <View style={styles.actions}>
        <Button
          variant="neutral"
          size="compact"
          label={t('planDays.follow')}
          onPress={() => save.run({ weekdays: planWeekdays })}
          style={styles.action}
        />
        <Button
          variant="neutral"
          size="compact"
          label={t('planDays.keep')}
          onPress={() => save.run({})}
          style={styles.action}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  action: { flexGrow: 1, flexShrink: 1 },
});
