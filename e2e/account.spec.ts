import type { Page } from '@playwright/test';

import { takeChallengeMail } from '@/dev/stack/inbox';
import { createSeed, TEST_NOW } from '@/test/fixtures';

import { findControl, skipTime, tap, waitUntilSessionRuns } from './device';
import { expect, test } from './fixtures';
import { pushSeed } from './server-records';
import { acceptDisclaimer, fillField, logIn, signUp, submitCredentials } from './sign-in';

const now = TEST_NOW.toISOString();

async function setOnline(page: Page, isOnline: boolean) {
  await page.context().setOffline(!isOnline);
  await page.evaluate((value) => window.services.networkMonitor.setOnline(value), isOnline);
}

async function finishSession(page: Page) {
  await tap(page, 'Start session');
  await waitUntilSessionRuns(page);
  await skipTime(page, 30 * 60_000);
  await tap(page, 'Save');
  await expect(findControl(page, 'Today', 'tab')).toBeVisible();
}

async function requestDeletion(page: Page) {
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'delete');
  await tap(page, 'Delete account');
}

async function deleteAccount(page: Page) {
  await requestDeletion(page);
  await expect(page.getByText('Your account and its data have been deleted.')).toBeVisible();
}

test.describe('two devices', () => {
  let first: Page;
  let second: Page;

  test.beforeEach(async ({ account, backend, openDevice }) => {
    await pushSeed(backend, account, createSeed({ doneCount: 1 }));
    first = await openDevice({ now });
    second = await openDevice({ now });
    for (const page of [first, second]) {
      await logIn(page, account);
      await expect(findControl(page, 'Start session')).toBeVisible();
    }
  });

  test('acceptance check 6: a workout finished offline appears on the other device after reconnecting', async () => {
    await tap(second, 'Progress', 'tab');
    await setOnline(first, false);
    await finishSession(first);
    await tap(first, 'Settings', 'tab');
    await expect(first.getByText(/Waiting to sync: 1 session/)).toBeVisible();
    await expect(findControl(second, /Session 2,/)).toBeHidden();

    await setOnline(first, true);

    await expect(findControl(second, /Session 2,/)).toBeVisible();
    await expect(first.getByText('Synced just now', { exact: true })).toBeVisible();
  });

  test('acceptance check 10: deletion clears both devices and the login', async ({ account }) => {
    await deleteAccount(first);

    await expect(second.getByText('Your account and its data have been deleted.')).toBeVisible();
    expect(
      await second.evaluate(() => window.services.widgetStore.timeline?.records),
    ).toMatchObject([{ message: 'Open the app to build your plan' }]);
    await logIn(first, account);
    await expect(first.getByText(/That password does not match/)).toBeVisible();
  });
});

test('the mailed link’s page leads to a sign-in on the requesting device', async ({
  backend,
  newLogin,
  openDevice,
  page: mailPage,
}) => {
  const page = await openDevice();
  await acceptDisclaimer(page);
  await fillField(page, 'E-mail', newLogin.email);
  await tap(page, 'E-mail me a code instead');
  const { text } = await takeChallengeMail(backend.inboxUrl, newLogin.email);
  await mailPage.goto(text.match(/http\S+#token=[\w-]+/)![0]);
  const appUrl = await mailPage.locator('a[href^="brando:"]').getAttribute('href');

  await page.reload();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.evaluate((url) => window.services.linkSource.openUrl(url!), appUrl);

  await expect(page.getByText('What are you living with?')).toBeVisible();
});

test('an address in any case, with stray spaces, and a pasted code reach one account', async ({
  backend,
  newLogin,
  openDevice,
}) => {
  const first = await openDevice();
  await acceptDisclaimer(first);
  await submitCredentials(first, 'signUp', {
    ...newLogin,
    email: ` ${newLogin.email.toUpperCase()} `,
  });
  await expect(first.getByText(newLogin.email, { exact: true })).toBeVisible();
  const { code } = await takeChallengeMail(backend.inboxUrl, newLogin.email);
  await fillField(first, '6-digit code', code === '000000' ? '111111' : '000000');
  await expect(first.getByText(/That code does not match/)).toBeVisible();

  await first.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(first.getByText('What are you living with?')).toBeVisible();

  const second = await openDevice();
  await logIn(second, {
    ...newLogin,
    email: newLogin.email.replace('example.com', 'Example. com '),
  });
  await expect(second.getByText('What are you living with?')).toBeVisible();
});

test('a captive portal’s page does not count as a deletion', async ({
  account,
  backend,
  openDevice,
}) => {
  await pushSeed(backend, account, createSeed({ doneCount: 1 }));
  const page = await openDevice({ now });
  await logIn(page, account);
  await page.route(`${backend.apiUrl}/account`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );

  await requestDeletion(page);

  await expect(page.getByText(/Your data is still here/)).toBeVisible();
});

test('the app contacts only its own server', async ({ backend, newLogin, openDevice }) => {
  const page = await openDevice({ now });
  const origins = new Set<string>();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin));
  await page.reload();

  await signUp(page, backend, newLogin);
  await expect(page.getByText('What are you living with?')).toBeVisible();
  await pushSeed(backend, newLogin, createSeed({ doneCount: 1 }));
  await finishSession(page);
  for (const tab of ['Exercises', 'Progress']) await tap(page, tab, 'tab');
  await deleteAccount(page);

  // The preview's origin serves the bundle and assets that a phone has installed.
  expect(origins).toEqual(new Set([process.env.PREVIEW_URL, backend.apiUrl]));
});
