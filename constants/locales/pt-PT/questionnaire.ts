import type { questionnaire as english } from '../en/questionnaire';

export const questionnaire: typeof english = {};
