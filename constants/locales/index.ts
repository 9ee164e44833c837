import { en } from './en';
import { ptPT } from './pt-PT';

export const RESOURCES = { en, 'pt-PT': ptPT };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
