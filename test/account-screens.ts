import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Login } from '@/dev/test-logins';

import { renderApp, type TestApp } from './render-app';
import type { TestServices, TestServicesOptions } from './test-services';

/** An address that the stand-in server has no account for. */
export const NEW_USER = { email: 'new@example.com', password: 'a long password' };

export async function fillField(app: TestApp, label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await app.advance(0);
}

export async function acceptDisclaimer(app: TestApp): Promise<void> {
  await app.press('I understand', 'checkbox');
  await app.press('Get started');
}

/** Starts a new device and passes Welcome. */
export async function renderSignIn(device?: TestServices | TestServicesOptions): Promise<TestApp> {
  const app = await renderApp(device);
  await acceptDisclaimer(app);
  return app;
}

export async function submitCredentials(
  app: TestApp,
  action: 'Sign in' | 'Create account',
  { email, password }: Login,
): Promise<void> {
  await app.press(action, 'tab');
  await fillField(app, 'E-mail', email);
  await fillField(app, 'Password', password);
  await app.press(action);
}

export function enterMailedCode(app: TestApp, email: string): Promise<void> {
  return fillField(app, '6-digit code', app.services.server.getLatestMail(email).code);
}

/** Runs something that happens outside the app, then lets the app react. */
export async function applyEvent(app: TestApp, event: () => unknown): Promise<void> {
  await act(async () => void (await event()));
  await app.advance(0);
}

export function setAppOnline(app: TestApp, isOnline: boolean): Promise<void> {
  return applyEvent(app, () => app.services.networkMonitor.setOnline(isOnline));
}

/** Starts the due session from Today, and lets it run to its summary. */
export async function runSession(app: TestApp): Promise<void> {
  await app.press('Start session');
  await app.setForeground(false);
  app.services.clock.suspend(30 * 60_000);
  await app.setForeground(true);
}
