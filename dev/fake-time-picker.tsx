import { addMinutes } from 'date-fns/addMinutes';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { formatTime } from '@/lib/format';
import { convertTimeToDate } from '@/lib/reminders/time';
import type { InlineTimePickerProps, TimePicker } from '@/lib/reminders/time-picker';

export type FakeTimePicker = TimePicker;

type StepperProps = { unit: string; digits: string; onStep: (direction: 1 | -1) => void };

/** Plain pressables, since stepping needs the quick repeated taps that `Touchable` ignores. */
function Stepper({ unit, digits, onStep }: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <Pressable
        role="button"
        aria-label={`Increase ${unit}`}
        onPress={() => onStep(1)}
        style={styles.button}
      >
        <Icon glyph={ChevronUp} color="accentText" />
      </Pressable>
      <Text variant="metric" tabular>
        {digits}
      </Text>
      <Pressable
        role="button"
        aria-label={`Decrease ${unit}`}
        onPress={() => onStep(-1)}
        style={styles.button}
      >
        <Icon glyph={ChevronDown} color="accentText" />
      </Pressable>
    </View>
  );
}

function TimeSteppers({ time, onChange }: InlineTimePickerProps): ReactElement {
  const shiftTime = (minuteCount: number): void =>
    onChange(formatTime(addMinutes(convertTimeToDate(time), minuteCount), true));
  return (
    <View style={styles.picker}>
      <Stepper unit="hour" digits={time.slice(0, 2)} onStep={(step) => shiftTime(step * 60)} />
      <Text variant="metric">:</Text>
      <Stepper unit="minutes" digits={time.slice(3)} onStep={(step) => shiftTime(step * 5)} />
    </View>
  );
}

/** Stands in for iOS's wheels. */
export function createFakeTimePicker(): FakeTimePicker {
  return { kind: 'inline', View: TimeSteppers };
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stepper: { alignItems: 'center' },
  button: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
