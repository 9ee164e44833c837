import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { formatWeekday } from '@/lib/format';
import {
  type LocalNotification,
  type NotificationPermission,
  REMINDER_ACTIONS,
} from '@/lib/reminders/notifier';

import type { PreviewServices } from '../preview';
import { DeviceSetting } from './device-setting';

type Props = { services: PreviewServices };

const PERMISSIONS: NotificationPermission[] = [
  'undetermined',
  'granted',
  'provisional',
  'denied',
  'channelBlocked',
];

function formatTrigger({ trigger }: LocalNotification): string {
  switch (trigger.kind) {
    case 'weekly': {
      const time = format(new Date(0, 0, 1, trigger.hour, trigger.minute), 'HH:mm');
      return `every ${formatWeekday(trigger.weekday, 'weekday', 'en')} ${time}`;
    }
    case 'date':
      return format(trigger.date, 'EEEE HH:mm');
    case 'interval':
      return `after ${trigger.delaySec.toFixed(1)} s`;
  }
}

export function NotificationsSection({ services }: Props): ReactElement {
  const { appLifecycle, notifier } = services;
  const { state } = notifier;
  const reminders = notifier.listPending('reminder');
  const transitions = notifier.listPending('transition');
  const delivered = notifier.delivered.at(-1);

  return (
    <fieldset>
      <legend>Notifications</legend>
      <DeviceSetting
        appLifecycle={appLifecycle}
        label="Notification permission"
        state={state}
        name="permission"
        options={PERMISSIONS}
      />
      <DeviceSetting
        appLifecycle={appLifecycle}
        label="Answer to the notification prompt"
        state={state}
        name="promptAnswer"
        options={['granted', 'provisional', 'denied']}
      />
      <DeviceSetting
        appLifecycle={appLifecycle}
        label="Scheduling fails"
        state={state}
        name="isFailing"
        options={[false, true]}
      />
      <pre>Pending reminders: {reminders.length}</pre>
      {reminders.map((reminder) => (
        <div key={reminder.id}>
          {formatTrigger(reminder)}
          <button aria-label={`Fire ${reminder.id}`} onClick={() => notifier.fire(reminder.id)}>
            Fire
          </button>
        </div>
      ))}
      {delivered && (
        <div role="group" aria-label="Delivered notification">
          <pre>{`${delivered.title}\n${delivered.body}`}</pre>
          <button onClick={() => notifier.respond('open')}>Tap</button>
          {REMINDER_ACTIONS.map((action) => (
            <button key={action} onClick={() => notifier.respond(action)}>
              {state.labels?.actions[action]}
            </button>
          ))}
        </div>
      )}
      <details>
        <summary>Pending transitions: {transitions.length}</summary>
        <pre>{transitions.map((item) => `${formatTrigger(item)}: ${item.title}`).join('\n')}</pre>
      </details>
    </fieldset>
  );
}
