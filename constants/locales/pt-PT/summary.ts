import type { summary as english } from '../en/summary';

export const summary: typeof english = {};
