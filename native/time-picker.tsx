import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { TimeOfDay } from '@/lib/reminders/time';
import type { InlineTimePickerProps, TimePicker } from '@/lib/reminders/time-picker';

/**
 * The picker exchanges instants, and Hermes keeps the old UTC offset after a change of time zone.
 * In UTC, both sides read an instant as the same time of day.
 */
const TIME_ZONE = 'UTC';

function convertTimeToUtcDate(time: TimeOfDay): Date {
  return new Date(`2001-01-15T${time}:00Z`);
}

function convertUtcDateToTime(date: Date): TimeOfDay {
  return date.toISOString().slice(11, 16);
}

/** Without a `locale`, the wheels follow the phone's 12 or 24-hour setting. */
function TimeWheels({ time, onChange }: InlineTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      timeZoneName={TIME_ZONE}
      value={convertTimeToUtcDate(time)}
      onValueChange={(_event, date) => onChange(convertUtcDateToTime(date))}
    />
  );
}

export function createTimePicker(): TimePicker {
  if (Platform.OS === 'ios') return { kind: 'inline', View: TimeWheels };
  return {
    kind: 'dialog',
    pickTime: ({ time, uses24HourClock, confirmLabel, cancelLabel }) =>
      new Promise((resolve, reject) => {
        DateTimePickerAndroid.open({
          mode: 'time',
          timeZoneName: TIME_ZONE,
          value: convertTimeToUtcDate(time),
          is24Hour: uses24HourClock,
          positiveButton: { label: confirmLabel },
          negativeButton: { label: cancelLabel },
          onValueChange: (_event, date) => resolve(convertUtcDateToTime(date)),
          onDismiss: () => resolve(null),
          onError: reject,
        });
      }),
  };
}
