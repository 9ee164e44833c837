import type { WidgetStore } from '@/lib/widget/widget-store';

export function createWidgetStore(): WidgetStore {
  return {};
}
