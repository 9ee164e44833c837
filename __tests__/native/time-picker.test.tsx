import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTimePicker } from '@/native/time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date('2001-01-15T18:00:00Z');
// In summer, when the tests' local time is not UTC.
const PICKED_DATE = new Date('2027-07-28T07:05:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

function openAndroidDialog() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const picker = createTimePicker();
  if (picker.kind !== 'dialog') throw new Error(`Expected a dialog, received ${picker.kind}`);
  const result = picker.pickTime({
    time: '18:00',
    uses24HourClock: false,
    confirmLabel: 'Concluir',
    cancelLabel: 'Cancelar',
  });
  return { result, options: jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0] };
}

function renderIosWheels() {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const picker = createTimePicker();
  if (picker.kind !== 'inline') throw new Error(`Expected a view, received ${picker.kind}`);
  const onChange = jest.fn();
  render(<picker.View time="18:00" onChange={onChange} />);
  return { onChange, props: jest.mocked(DateTimePicker).mock.lastCall?.[0] };
}

test('Android opens the system dialog with the time, the clock format and the labels', () => {
  expect(openAndroidDialog().options).toEqual({
    mode: 'time',
    timeZoneName: 'UTC',
    value: INITIAL_DATE,
    is24Hour: false,
    positiveButton: { label: 'Concluir' },
    negativeButton: { label: 'Cancelar' },
    onValueChange: expect.any(Function),
    onDismiss: expect.any(Function),
    onError: expect.any(Function),
  });
});

test('Android resolves with the chosen time', async () => {
  const { result, options } = openAndroidDialog();

  options?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);

  expect(await result).toBe('07:05');
});

test('Android resolves with null when the dialog is dismissed', async () => {
  const { result, options } = openAndroidDialog();

  options?.onDismiss?.();

  expect(await result).toBeNull();
});

test('Android rejects when the dialog cannot open', async () => {
  const { result, options } = openAndroidDialog();

  options?.onError?.(new Error('No activity'));

  await expect(result).rejects.toThrow('No activity');
});

test('iOS shows wheels at the time', () => {
  expect(renderIosWheels().props).toEqual({
    mode: 'time',
    display: 'spinner',
    timeZoneName: 'UTC',
    value: INITIAL_DATE,
    onValueChange: expect.any(Function),
  });
});

test('iOS reports each change as a time of day', () => {
  const { onChange, props } = renderIosWheels();

  props?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith('07:05');
});
