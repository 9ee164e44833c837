export type BackgroundExecution = Record<never, never>;
