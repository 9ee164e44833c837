import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { PreviewServices } from '../preview';

type Props = { services: PreviewServices };

const STEPS = [
  { label: '+1 hour', hours: 1 },
  { label: '+1 day', hours: 24 },
  { label: '+1 week', hours: 7 * 24 },
  { label: '−1 day', hours: -24 },
];

export function DateSection({ services: { appLifecycle, clock } }: Props): ReactElement {
  function moveDate(hours: number): void {
    appLifecycle.setForeground(false);
    clock.setNow(addHours(clock.getNow(), hours));
    appLifecycle.setForeground(true);
  }
  return (
    <fieldset>
      <legend>Date</legend>
      <pre>{format(clock.getNow(), 'EEEE yyyy-MM-dd HH:mm')}</pre>
      {STEPS.map(({ label, hours }) => (
        <button key={label} onClick={() => moveDate(hours)}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}
