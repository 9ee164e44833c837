import type { WidgetStore } from '@/lib/widget/widget-store';

export type FakeWidgetStore = WidgetStore;

export function createFakeWidgetStore(): FakeWidgetStore {
  return {};
}
