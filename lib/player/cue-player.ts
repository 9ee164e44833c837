export type CuePlayer = Record<never, never>;
