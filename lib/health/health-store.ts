export type HealthStore = Record<never, never>;
