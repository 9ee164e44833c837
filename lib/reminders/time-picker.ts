export type TimePicker = Record<never, never>;
