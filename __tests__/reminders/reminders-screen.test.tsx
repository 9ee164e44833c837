import { act, fireEvent, screen } from '@testing-library/react-native';

import { pausePlan } from '@/lib/plan/plan-actions';
import { saveReminderChoices } from '@/lib/reminders/settings';
import { createSeed } from '@/test/fixtures';
import {
  createReminderDevice,
  listReminderTimes,
  type ReminderDeviceOptions,
} from '@/test/reminder-device';
import { createReminderSeed } from '@/test/reminder-fixtures';
import { increaseHour, openRemindersScreen, renderReminderApp } from '@/test/reminder-screens';
import { renderApp } from '@/test/render-app';

async function openScreen(options?: ReminderDeviceOptions) {
  return openRemindersScreen(await renderReminderApp(options));
}

function listCheckedDays() {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map((chip) => chip.props.accessibilityLabel);
}

test('reminders start off, on the plan’s days, without a permission prompt', async () => {
  const { services } = await openScreen({ seed: createSeed(), permission: 'undetermined' });

  expect(screen.getByRole('switch', { name: 'Remind me' })).not.toBeChecked();
  expect(listCheckedDays()).toEqual(['Monday', 'Tuesday', 'Thursday', 'Saturday']);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(services.notifier.calls).toEqual([]);
});

test('choosing a day turns reminders on', async () => {
  const app = await openScreen({ seed: createSeed() });

  await app.press('Sunday', 'checkbox');

  expect(screen.getByRole('switch', { name: 'Remind me' })).toBeChecked();
});

test('the next reminder follows the chosen days', async () => {
  const app = await openScreen();
  expect(screen.getByText('Next reminder: today, around 18:00.')).toBeOnTheScreen();

  await app.press('Thursday', 'checkbox');

  expect(screen.getByText('Next reminder: Monday 1 February, around 18:00.')).toBeOnTheScreen();
});

test('a 12-hour phone shows 12-hour times', async () => {
  const services = await createReminderDevice();
  services.deviceLocale.uses24HourClock = () => false;

  await openRemindersScreen(await renderApp(services));

  expect(screen.getByText('6:00 pm')).toBeOnTheScreen();
  expect(screen.getByText('Next reminder: today, around 6:00 pm.')).toBeOnTheScreen();
});

test('turning reminders off cancels them, and Settings shows Off', async () => {
  const app = await openScreen();

  await app.press('Remind me', 'switch');
  await app.press('Save');

  expect(listReminderTimes(app.services)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Reminders, Off' })).toBeOnTheScreen();
});

test('reminders without a day are refused, with the reason', async () => {
  const app = await openScreen();
  await app.press('Monday', 'checkbox');
  await app.press('Thursday', 'checkbox');

  await app.press('Save');

  expect(screen.getByText('Choose at least one day, or turn reminders off.')).toBeOnTheScreen();
  expect(listReminderTimes(app.services)).toEqual(['1 18:00', '4 18:00']);
});

test('a failed write is shown and keeps the edit', async () => {
  const app = await openScreen();
  await app.press('Friday', 'checkbox');
  app.services.driver.failingStatements = /insert into "reminder_settings"/;

  await app.press('Save');

  expect(screen.getByText(/That did not go through/)).toBeOnTheScreen();
  expect(listCheckedDays()).toEqual(['Monday', 'Thursday', 'Friday']);
});

test('a change from another device updates only the fields that the user has not edited', async () => {
  const app = await openScreen();
  await app.press('Friday', 'checkbox');

  await act(() =>
    app.services.database.write((transaction) =>
      saveReminderChoices(transaction, { weekdays: [2], time: '08:30' }),
    ),
  );
  await app.advance(0);

  expect(screen.getByText('08:30')).toBeOnTheScreen();
  expect(listCheckedDays()).toEqual(['Monday', 'Thursday', 'Friday']);
});

test('a paused plan is named as the reason for no reminders', async () => {
  const services = await createReminderDevice();
  await services.database.write(pausePlan);
  const app = await renderApp(services);
  await app.press('Settings', 'tab');

  await app.press('Reminders, Paused');

  expect(screen.getByText(/No reminders while your plan is paused/)).toBeOnTheScreen();
});

describe('the time picker', () => {
  test('Cancel keeps the time', async () => {
    const app = await openScreen();
    await app.press(/^Change the time/);
    await app.press('Increase minutes');

    await app.press('Cancel');

    expect(screen.getByText('18:00')).toBeOnTheScreen();
  });

  test.each([
    ['07:30', '07:30'],
    [null, '18:00'],
  ])('a system dialog that returns %s leaves the time at %s', async (pickedTime, expectedTime) => {
    const services = await createReminderDevice();
    const pickTime = jest.fn(async () => pickedTime);
    services.timePicker = { kind: 'dialog', pickTime };
    const app = await openRemindersScreen(await renderApp(services));

    await app.press(/^Change the time/);

    expect(pickTime).toHaveBeenCalledWith({
      time: '18:00',
      uses24HourClock: true,
      confirmLabel: 'Done',
      cancelLabel: 'Cancel',
    });
    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });
});

describe('Back with an unsaved edit', () => {
  async function editAndGoBack() {
    const app = await openScreen();
    await increaseHour(app, 1);
    await app.press('Back');
    return app;
  }

  test('Leave without saving keeps the stored time', async () => {
    const app = await editAndGoBack();

    await app.press('Leave without saving');

    expect(screen.getByText('Mon, Thu 18:00')).toBeOnTheScreen();
  });

  test('Keep editing keeps the edit', async () => {
    const app = await editAndGoBack();

    await app.press('Keep editing');

    expect(screen.queryByText('Save your changes?')).toBeNull();
    expect(screen.getByText('19:00')).toBeOnTheScreen();
  });

  test('Save stores the edit and leaves', async () => {
    const app = await editAndGoBack();

    fireEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(-1)!);
    await app.advance(0);

    expect(screen.getByText('Mon, Thu 19:00')).toBeOnTheScreen();
  });
});

describe('delivery problems', () => {
  test.each([
    ['denied', 'Notifications are turned off'],
    ['channelBlocked', 'Reminder notifications are turned off'],
    ['provisional', 'Reminders arrive silently'],
  ] as const)(
    'permission %s is explained, with a link to the system settings',
    async (permission, title) => {
      const app = await openScreen({ permission });

      await app.press('Open phone settings');

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(app.services.systemUi.state.openSettingsCount).toBe(1);
    },
  );

  test('reminders that another device enabled ask for permission on request', async () => {
    const app = await openScreen({ permission: 'undetermined' });

    await app.press('Allow notifications');

    expect(listReminderTimes(app.services)).toEqual(['1 18:00', '4 18:00']);
  });

  test('choices saved without permission are confirmed, and Settings names the problem', async () => {
    const app = await openScreen({ permission: 'denied' });
    await app.press('Friday', 'checkbox');
    await app.press('Save');
    expect(screen.getByText('Your choices are saved.')).toBeOnTheScreen();

    await app.press('Done');

    expect(
      screen.getByRole('button', {
        name: 'Reminders, Monday, Thursday, Friday 18:00, Notifications are turned off',
      }),
    ).toBeOnTheScreen();
  });

  test('a scheduling failure is shown, and Try again resolves it', async () => {
    const app = await openScreen();
    app.services.notifier.state.isFailing = true;
    await increaseHour(app, 1);
    await app.press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Reminders could not be set/);
    expect(screen.getByText('Your next reminder is not set yet.')).toBeOnTheScreen();

    app.services.notifier.state.isFailing = false;
    await app.press('Try again');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(listReminderTimes(app.services)).toEqual(['1 19:00', '4 19:00']);
  });
});

describe('after the plan’s days change', () => {
  const answers = { weekdays: [2, 3, 5, 0] };

  test('Use these days moves the reminders', async () => {
    const app = await openScreen({ seed: createReminderSeed({}, { answers }) });
    expect(
      screen.getByText('It now runs on Tuesday, Wednesday, Friday and Sunday.'),
    ).toBeOnTheScreen();

    await app.press('Use these days');

    expect(listReminderTimes(app.services)).toEqual(['0 18:00', '2 18:00', '3 18:00', '5 18:00']);
    expect(listCheckedDays()).toEqual(['Tuesday', 'Wednesday', 'Friday', 'Sunday']);
  });

  test('Keep my days ends the offer', async () => {
    const app = await openScreen({ seed: createReminderSeed({}, { answers }) });

    await app.press('Keep my days');

    expect(screen.queryByText('Your plan has new days')).toBeNull();
    expect(listReminderTimes(app.services)).toEqual(['1 18:00', '4 18:00']);
  });

  test('reminders that are off, on days that the user never changed, follow without an offer', async () => {
    await openScreen({
      seed: createReminderSeed({ enabled: false, weekdays: [1, 2, 4, 6] }, { answers }),
    });

    expect(screen.queryByText('Your plan has new days')).toBeNull();
    expect(listCheckedDays()).toEqual(['Tuesday', 'Wednesday', 'Friday', 'Sunday']);
  });
});

test('settings that cannot be read show an error, and Try again loads them', async () => {
  const services = await createReminderDevice();
  services.driver.failingStatements = /from "reminder_settings"/;
  const app = await openRemindersScreen(await renderApp(services));
  expect(screen.getByText('This could not be opened')).toBeOnTheScreen();

  services.driver.failingStatements = null;
  await app.press('Try again');

  expect(listCheckedDays()).toEqual(['Monday', 'Thursday']);
});
