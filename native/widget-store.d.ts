import type { Services } from '@/lib/services';
import type { WidgetStore } from '@/lib/widget/widget-store';

/** Metro selects `widget-store.ios.ts` or `widget-store.android.tsx`. */
export function createWidgetStore(services: Pick<Services, 'clock' | 'deviceLocale'>): WidgetStore;
