import type { figure as english } from '../en/figure';

export const figure: typeof english = {};
