import { screen } from '@testing-library/react-native';

import { createSeed } from '@/test/fixtures';
import { listReminderTimes } from '@/test/reminder-device';
import { increaseHour, openRemindersScreen, renderReminderApp } from '@/test/reminder-screens';

async function setMondayAndThursday(promptAnswer: 'granted' | 'denied') {
  const app = await renderReminderApp({ seed: createSeed(), permission: 'undetermined' });
  app.services.notifier.state.promptAnswer = promptAnswer;
  await openRemindersScreen(app);
  await app.press('Remind me', 'switch');
  await app.press('Tuesday', 'checkbox');
  await app.press('Saturday', 'checkbox');
  await increaseHour(app, 8);
  await app.press('Save');
  return app;
}

describe('acceptance check 9: reminders', () => {
  test('Monday and Thursday at 18:00 schedules exactly those two notifications', async () => {
    const { services } = await setMondayAndThursday('granted');

    expect(services.notifier.listPending().map(({ trigger }) => trigger)).toEqual([
      { kind: 'weekly', weekday: 1, hour: 18, minute: 0 },
      { kind: 'weekly', weekday: 4, hour: 18, minute: 0 },
    ]);
    expect(screen.getByText('Mon, Thu 18:00')).toBeOnTheScreen();
  });

  test('with notifications denied, the banner appears and links to the system settings', async () => {
    const app = await setMondayAndThursday('denied');

    expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are turned off/);
    expect(app.services.notifier.listPending()).toEqual([]);
    await app.press('Open phone settings');
    expect(app.services.systemUi.state.openSettingsCount).toBe(1);
  });

  test('the choices take effect when the user returns with permission', async () => {
    const app = await setMondayAndThursday('denied');

    await app.setForeground(false);
    app.services.notifier.state.permission = 'granted';
    await app.setForeground(true);

    expect(listReminderTimes(app.services)).toEqual(['1 18:00', '4 18:00']);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
