import type { WidgetStore, WidgetTimeline } from '@/lib/widget/widget-store';

export type FakeWidgetStore = WidgetStore & {
  /** The last published timeline. */
  timeline: WidgetTimeline | null;
  publishCount: number;
};

export function createFakeWidgetStore(): FakeWidgetStore {
  const store: FakeWidgetStore = {
    timeline: null,
    publishCount: 0,
    async publish(timeline) {
      store.timeline = timeline;
      store.publishCount += 1;
    },
  };
  return store;
}
