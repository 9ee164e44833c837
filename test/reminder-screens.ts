import { createReminderDevice, type ReminderDeviceOptions } from './reminder-device';
import { renderApp, type TestApp } from './render-app';

export async function renderReminderApp(options?: ReminderDeviceOptions): Promise<TestApp> {
  return renderApp(await createReminderDevice(options));
}

export async function openRemindersScreen(app: TestApp): Promise<TestApp> {
  await app.press('Settings', 'tab');
  await app.press(/^Reminders/);
  return app;
}

/** Moves the time later in the stand-in picker, and confirms it. */
export async function increaseHour(app: TestApp, hourCount: number): Promise<void> {
  await app.press(/^Change the time/);
  for (let index = 0; index < hourCount; index += 1) await app.pressNow('Increase hour');
  await app.press('Done');
}
