export type DocumentSharer = Record<never, never>;
