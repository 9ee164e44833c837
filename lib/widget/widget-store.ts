export type WidgetStore = Record<never, never>;
