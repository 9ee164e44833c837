import type { Unsubscribe } from '@/lib/device';
import { startReconciler } from '@/lib/reconciler';
import type { Services } from '@/lib/services';

import { loadWidgetTimeline } from './timeline';

type Dependencies = Pick<
  Services,
  'appLifecycle' | 'clock' | 'database' | 'deviceLocale' | 'logger' | 'widgetStore'
>;

/** Keeps the widget equal to the database. iOS rations reloads, so only changes are published. */
export function startWidgetRefresh(services: Dependencies): Unsubscribe {
  const { clock, database, deviceLocale, widgetStore } = services;
  let publishedState = '';
  return startReconciler(services, 'the widget', async () => {
    const timeline = await database.read((reader) =>
      loadWidgetTimeline(reader, deviceLocale, clock.getNow()),
    );
    // iOS stores each midnight as an instant, which a change of time zone moves.
    const state = JSON.stringify([timeline, deviceLocale.getTimeZone()]);
    if (state === publishedState) return;
    // A failed publication may have stored the timeline without drawing it.
    publishedState = '';
    await widgetStore.publish(timeline);
    publishedState = state;
  });
}
