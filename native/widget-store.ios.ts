import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';

import { parseLocalDate } from '@/lib/dates';
import type { Services } from '@/lib/services';
import { TODAY_URL, type WidgetStore } from '@/lib/widget/widget-store';
import { getWidgetAppearance, WIDGET_NAME, type WidgetAppearance } from '@/widgets/appearance';
import { type IosWidgetProps, renderIosWidget } from '@/widgets/ios-widget';

/** The widget extension can read only the app group's container. */
async function copyToAppGroup(assetId: number): Promise<string> {
  const { hash, localUri, type } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`Asset ${assetId} has no local file`);
  const copy = new File(widgetsDirectory, `${hash}.${type}`);
  if (!copy.exists) await new File(localUri).copy(copy);
  return copy.uri;
}

async function shareImages({
  colors,
  figure,
  logo,
}: WidgetAppearance<number>): Promise<WidgetAppearance<string>> {
  return { colors, figure: await copyToAppGroup(figure), logo: await copyToAppGroup(logo) };
}

export function createWidgetStore({ clock }: Pick<Services, 'clock'>): WidgetStore {
  const widget = createWidget<IosWidgetProps>(WIDGET_NAME, renderIosWidget);
  return {
    async publish(timeline) {
      const light = await shareImages(getWidgetAppearance(timeline, 'light'));
      const dark = await shareImages(getWidgetAppearance(timeline, 'dark'));
      widget.updateTimeline(
        timeline.records.map((record, index) => ({
          date: index === 0 ? clock.getNow() : parseLocalDate(record.date),
          props: { record, light, dark, url: TODAY_URL },
        })),
      );
    },
  };
}
