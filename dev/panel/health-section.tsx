import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import type { HealthWorkout } from '@/lib/health/health-store';

import type { PreviewServices } from '../preview';
import { DeviceSetting } from './device-setting';

type Props = { services: PreviewServices };

function formatWorkout({ start, end, version }: HealthWorkout): string {
  return `${format(start, 'yyyy-MM-dd HH:mm:ss')} to ${format(end, 'HH:mm:ss')}, version ${version}`;
}

export function HealthSection({ services: { appLifecycle, healthStore } }: Props): ReactElement {
  const { state } = healthStore;
  const workouts = healthStore.listWorkouts();
  return (
    <fieldset>
      <legend>Health store</legend>
      <DeviceSetting
        appLifecycle={appLifecycle}
        label="Health access"
        state={state}
        name="access"
        options={['denied', 'granted', 'installRequired', 'unavailable']}
      />
      <DeviceSetting
        appLifecycle={appLifecycle}
        label="Answer to the health prompt"
        state={state}
        name="promptAnswer"
        options={['granted', 'denied']}
      />
      <DeviceSetting
        appLifecycle={appLifecycle}
        label="Saving fails"
        state={state}
        name="isFailing"
        options={[false, true]}
      />
      <button onClick={healthStore.requestPrivacyPolicy}>Ask for the privacy policy</button>
      <pre>{[`Health records: ${workouts.length}`, ...workouts.map(formatWorkout)].join('\n')}</pre>
    </fieldset>
  );
}
