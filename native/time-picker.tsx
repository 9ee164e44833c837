import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { convertDateToTime, convertTimeToDate } from '@/lib/reminders/time';
import type { InlineTimePickerProps, TimePicker } from '@/lib/reminders/time-picker';

/** Without a `locale`, the wheels follow the phone's 12 or 24-hour setting. */
function TimeWheels({ time, onChange }: InlineTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={convertTimeToDate(time)}
      onValueChange={(_event, date) => onChange(convertDateToTime(date))}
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
          value: convertTimeToDate(time),
          is24Hour: uses24HourClock,
          positiveButton: { label: confirmLabel },
          negativeButton: { label: cancelLabel },
          onValueChange: (_event, date) => resolve(convertDateToTime(date)),
          onDismiss: () => resolve(null),
          onError: reject,
        });
      }),
  };
}
