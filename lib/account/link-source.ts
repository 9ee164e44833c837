export type LinkSource = Record<never, never>;
