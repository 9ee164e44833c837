import type { TimeOfDay } from './time';

export type InlineTimePickerProps = { time: TimeOfDay; onChange: (time: TimeOfDay) => void };

type TimeDialogOptions = {
  time: TimeOfDay;
  uses24HourClock: boolean;
  confirmLabel: string;
  cancelLabel: string;
};

/** Android has a system dialog. iOS has only a view, which the app presents itself. */
export type TimePicker =
  | {
      kind: 'dialog';
      /** Resolves with null if the user cancels. */
      pickTime(options: TimeDialogOptions): Promise<TimeOfDay | null>;
    }
  | { kind: 'inline'; View: (props: InlineTimePickerProps) => React.ReactElement };
