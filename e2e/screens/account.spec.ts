import { expect } from '@playwright/test';

import { FIRST_CODE } from '@/dev/stand-in-server/auth';
import { ERROR_ADDRESSES, OTHER_TEST_USER, TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { createSeed } from '@/test/fixtures';

import { findControl, skipTime, tap } from '../device';
import { acceptDisclaimer, fillField, submitCredentials } from '../sign-in';
import { defineScenario } from './scenario';

defineScenario(
  'welcome and sign-in',
  async ({ page, texts: { account, common, settings }, open, capture }) => {
    const { checkEmail, fieldErrors, fields, signIn, welcome } = account;
    await open();
    await capture('welcome');
    await tap(page, welcome.start);
    await capture('welcome-not-ticked');
    await tap(page, new RegExp(settings.language.title));
    await capture('welcome-language');
    await tap(page, common.done);

    await acceptDisclaimer(page, account);
    await capture('create-account');
    await submitCredentials(page, 'signUp', { email: 'name', password: 'short' }, account);
    await expect(page.getByText(fieldErrors.passwordShort)).toBeVisible();
    await capture('create-account-invalid');

    await submitCredentials(
      page,
      'signIn',
      { ...TEST_USER, password: 'not the password' },
      account,
    );
    await expect(page.getByText(fieldErrors.passwordWrong)).toBeVisible();
    await capture('sign-in-wrong-password');
    await page.evaluate(() => window.services.networkMonitor.setOnline(false));
    await tap(page, signIn.action);
    await expect(page.getByText(signIn.offline)).toBeVisible();
    await capture('sign-in-offline');
    await page.evaluate(() => window.services.networkMonitor.setOnline(true));

    await tap(page, signIn.forgotPassword);
    await fillField(page, fields.newPassword, 'a new password');
    await capture('forgot-password');
    await tap(page, account.reset.action);
    await fillField(page, checkEmail.codeLabel, FIRST_CODE.slice(0, 4));
    await capture('check-email');
    await fillField(page, checkEmail.codeLabel, '000000');
    await expect(page.getByText(checkEmail.wrongCode)).toBeVisible();
    await capture('check-email-wrong-code');
    await tap(page, checkEmail.resend);
    await expect(page.getByText(account.failure.waitTitle)).toBeVisible();
    await capture('check-email-wait');
    await skipTime(page, 60_000);
    await tap(page, checkEmail.resend);
    await expect(page.getByText(checkEmail.resent)).toBeVisible();
    await capture('check-email-resent');

    await tap(page, checkEmail.changeEmail);
    await tap(page, common.back);
    await submitCredentials(
      page,
      'signIn',
      { ...TEST_USER, email: ERROR_ADDRESSES.unverified },
      account,
    );
    await expect(page.getByText(checkEmail.unverifiedTitle)).toBeVisible();
    await capture('check-email-unverified');

    await page.evaluate(() => {
      window.services.networkMonitor.setOnline(false);
      window.services.linkSource.openUrl('brando://sign-in?token=used');
    });
    await expect(findControl(page, common.tryAgain)).toBeVisible();
    await capture('link-offline');
    await page.evaluate(() => window.services.networkMonitor.setOnline(true));
    await tap(page, common.tryAgain);
    await expect(page.getByText(account.link.expiredTitle)).toBeVisible();
    await capture('link-expired');
    await tap(page, common.close);
    await page.evaluate(() => window.services.linkSource.openUrl('brando://sign-in?token=token-0'));
    await expect(page.getByText(account.confirmation.title)).toBeVisible();
    await capture('link-confirmation');

    await page.evaluate(() => {
      window.services.api.pullRecords = () => new Promise(() => undefined);
    });
    await tap(page, account.confirmation.accept);
    await expect(page.getByText(account.firstSync.title)).toBeVisible();
    await capture('first-sync');
  },
);

defineScenario(
  'first sync without a server',
  async ({ page, texts: { account }, open, capture }) => {
    await open();
    await page.evaluate(() => {
      window.services.api.pullRecords = () => Promise.reject(new Error('No response'));
    });
    await acceptDisclaimer(page, account);
    await submitCredentials(page, 'signIn', TEST_USER, account);
    await expect(page.getByText(account.firstSync.failedTitle)).toBeVisible();
    await capture('first-sync-error');
  },
);

defineScenario('account deletion', async ({ page, texts: { account, common }, open, capture }) => {
  const { deletion, signOut } = account;
  await open({ seed: createSeed({ doneCount: 2 }) });
  await tap(page, common.tabs.Settings, 'tab');
  await expect(page.getByText(account.sync.justNow)).toBeVisible();
  await tap(page, signOut.action);
  await expect(page.getByText(signOut.title)).toBeVisible();
  await capture('sign-out');
  await tap(page, signOut.cancel);

  await tap(page, deletion.action);
  await fillField(page, deletion.fieldLabel.replace('{{word}}', deletion.word), deletion.word);
  await capture('delete-account');
  await page.evaluate(() => window.services.networkMonitor.setOnline(false));
  await tap(page, deletion.action);
  await expect(page.getByText(deletion.offline)).toBeVisible();
  await capture('delete-account-offline');
  await page.evaluate(() => window.services.networkMonitor.setOnline(true));
  await tap(page, deletion.action);
  await expect(page.getByText(account.welcome.deleted)).toBeVisible();
  await capture('account-deleted');
});

defineScenario('unsynced changes', async ({ page, texts: { account, common }, open, capture }) => {
  const { signOut } = account;
  await open({ seed: createSeed({ doneCount: 2 }) });
  await tap(page, common.tabs.Settings, 'tab');
  await expect(page.getByText(account.sync.justNow)).toBeVisible();
  await page.evaluate(async () => {
    window.services.networkMonitor.setOnline(false);
    await window.services.database.write((transaction) =>
      transaction.run('update workouts set dirty = 1'),
    );
  });
  await findControl(page, account.deletion.action).scrollIntoViewIfNeeded();
  await capture('settings-sync-waiting');
  await tap(page, signOut.action);
  await expect(page.getByText(signOut.unsyncedTitle)).toBeVisible();
  await capture('sign-out-unsynced');
  await tap(page, signOut.keepChanges);

  await page.evaluate(async () => {
    const { api, networkMonitor, tokenStore } = window.services;
    const token = await tokenStore.readToken();
    networkMonitor.setOnline(true);
    await api.logOut(token!);
  });
  await expect(page.getByText(account.expired.title)).toBeVisible();
  await capture('session-expired');
  await submitCredentials(page, 'signIn', OTHER_TEST_USER, account);
  await expect(findControl(page, account.confirmation.discardChanges)).toBeVisible();
  await capture('sign-in-other-user');
  await tap(page, common.cancel);

  await page.evaluate(() =>
    window.services.database.write((transaction) =>
      transaction.run(
        `update device_values set value = json_set(value, '$.userId', 'lost') where key = 'owner'`,
      ),
    ),
  );
  await submitCredentials(page, 'signIn', TEST_USER, account);
  await expect(findControl(page, account.confirmation.transferRecords)).toBeVisible();
  await capture('sign-in-after-restore');
});

defineScenario(
  'sign-out after expiry',
  async ({ page, texts: { account, common }, open, capture }) => {
    await open({ seed: createSeed() });
    await tap(page, common.tabs.Settings, 'tab');
    await expect(page.getByText(account.sync.justNow)).toBeVisible();
    await page.evaluate(async () => {
      const { api, networkMonitor, tokenStore } = window.services;
      await api.logOut((await tokenStore.readToken())!);
      networkMonitor.setOnline(true);
    });
    await expect(page.getByText(account.expired.title)).toBeVisible();
    await tap(page, account.signOut.action);
    await expect(page.getByText(account.signOut.expiredMessage)).toBeVisible();
    await capture('sign-out-expired');
  },
);
