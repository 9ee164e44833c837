import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeOfDay } from '@/lib/reminders/time';

import { useAction } from './use-action';
import { useServices } from './use-services';

export type TimePickerControl = {
  open: () => void;
  /** True while the caller must show `InlineTimePicker` in a sheet. A dialog shows itself. */
  isInlineOpen: boolean;
  closeInline: () => void;
};

export function useTimePicker(
  time: TimeOfDay,
  onChange: (time: TimeOfDay) => void,
): TimePickerControl {
  const { t } = useTranslation();
  const { deviceLocale, timePicker } = useServices();
  const [isInlineOpen, setIsInlineOpen] = useState(false);
  const open = useAction(async () => {
    if (timePicker.kind === 'inline') return setIsInlineOpen(true);
    const pickedTime = await timePicker.pickTime({
      time,
      uses24HourClock: deviceLocale.uses24HourClock(),
      confirmLabel: t('done'),
      cancelLabel: t('cancel'),
    });
    if (pickedTime !== null) onChange(pickedTime);
  });
  return { open: open.run, isInlineOpen, closeInline: () => setIsInlineOpen(false) };
}
