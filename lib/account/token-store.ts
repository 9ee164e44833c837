export type TokenStore = Record<never, never>;
