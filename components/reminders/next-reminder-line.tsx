import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useNow } from '@/hooks/use-now';
import { useReminderStatus, useTimeFormat } from '@/hooks/use-reminders';
import { findNextReminder, formatNextReminder } from '@/lib/reminders/descriptions';
import { findReminderProblem } from '@/lib/reminders/problem';
import type { ReminderChoices, ReminderRecords } from '@/lib/reminders/settings';

type Props = { choices: ReminderChoices; records: ReminderRecords };

export function NextReminderLine({ choices, records }: Props): ReactElement | null {
  const { t } = useTranslation('reminders');
  const now = useNow();
  const timeFormat = useTimeFormat();
  const problem = findReminderProblem(useReminderStatus(), records.settings?.enabled === true);

  function getText(): string | null {
    if (!choices.enabled) return t('next.off');
    if (records.isPlanPaused) return t('next.paused');
    if (problem) return t(problem === 'failed' ? 'next.failed' : 'next.blocked');
    const date = findNextReminder(choices, records.snoozedUntilMs, now);
    return date && formatNextReminder(date, now, timeFormat);
  }

  const text = getText();
  if (text === null) return null;
  return (
    <Text variant="footnote" style={styles.line}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: SPACING.xxs } });
