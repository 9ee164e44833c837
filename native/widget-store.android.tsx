import { File, Paths } from 'expo-file-system';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { toLocalDate } from '@/lib/dates';
import { getDefaultPreferences } from '@/lib/preferences';
import type { Services } from '@/lib/services';
import { createNoPlanRecord, selectWidgetRecord } from '@/lib/widget/timeline';
import type { WidgetStore, WidgetTimeline } from '@/lib/widget/widget-store';
import { AndroidWidget } from '@/widgets/android-widget';
import { getWidgetAppearance, WIDGET_NAME } from '@/widgets/appearance';

/** Android has no widget timeline: a headless task selects the day's record from a stored one. */
export function createWidgetStore({
  clock,
  deviceLocale,
}: Pick<Services, 'clock' | 'deviceLocale'>): WidgetStore {
  const file = new File(Paths.document, 'widget-timeline.json');

  function readTimeline(): WidgetTimeline {
    if (file.exists) return JSON.parse(file.textSync()) as WidgetTimeline;
    // The widget was added before the app's first launch.
    const { locale, theme, figureAppearance } = getDefaultPreferences(deviceLocale);
    return {
      theme,
      figureAppearance,
      records: [createNoPlanRecord(toLocalDate(clock.getNow()), locale)],
    };
  }

  function renderWidget(size: WidgetInfo): WidgetRepresentation {
    const timeline = readTimeline();
    const record = selectWidgetRecord(timeline, toLocalDate(clock.getNow()));
    return {
      light: (
        <AndroidWidget
          record={record}
          size={size}
          appearance={getWidgetAppearance(timeline, 'light')}
        />
      ),
      dark: (
        <AndroidWidget
          record={record}
          size={size}
          appearance={getWidgetAppearance(timeline, 'dark')}
        />
      ),
    };
  }

  registerWidgetTaskHandler(async (task) => task.renderWidget(renderWidget(task.widgetInfo)));

  return {
    async publish(timeline) {
      file.write(JSON.stringify(timeline));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget });
    },
  };
}
