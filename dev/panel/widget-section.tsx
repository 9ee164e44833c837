import type { ReactElement } from 'react';

import { toLocalDate } from '@/lib/dates';
import { selectWidgetRecord } from '@/lib/widget/timeline';
import { AndroidWidget } from '@/widgets/android-widget';
import { getWidgetAppearance } from '@/widgets/appearance';

import type { PreviewServices } from '../preview';
import { convertWidgetToHtml } from './widget-preview';

type Props = { services: PreviewServices };

const WIDGET_SIZES = [
  { width: 158, height: 158 },
  { width: 338, height: 158 },
];

export function WidgetSection({ services: { clock, widgetStore } }: Props): ReactElement | null {
  const { timeline } = widgetStore;
  if (!timeline) return null;
  const record = selectWidgetRecord(timeline, toLocalDate(clock.getNow()));
  const appearance = getWidgetAppearance(
    timeline,
    matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
  );
  return (
    <fieldset>
      <legend>Widget</legend>
      <div
        role="img"
        aria-label={record.message}
        style={{ display: 'inline-flex', flexWrap: 'wrap', gap: 8 }}
      >
        {WIDGET_SIZES.map((size) => (
          <div key={size.width} style={size}>
            {convertWidgetToHtml(
              <AndroidWidget record={record} appearance={appearance} size={size} />,
            )}
          </div>
        ))}
      </div>
      <pre>{JSON.stringify(record)}</pre>
    </fieldset>
  );
}
