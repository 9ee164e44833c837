import type { Page } from '@playwright/test';

import { account } from '@/constants/locales/en/account';
import type { Backend } from '@/dev/stack/backend';
import { takeChallengeMail } from '@/dev/stack/inbox';
import type { Login } from '@/dev/test-logins';

import { tap } from './device';

type Texts = typeof account;

export async function acceptDisclaimer(page: Page, texts: Texts = account): Promise<void> {
  await tap(page, texts.welcome.understand, 'checkbox');
  await tap(page, texts.welcome.start);
}

export async function fillField(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(value);
}

export async function submitCredentials(
  page: Page,
  mode: 'signIn' | 'signUp',
  { email, password }: Login,
  texts: Texts = account,
): Promise<void> {
  await tap(page, texts[mode].action, 'tab');
  await fillField(page, texts.fields.email, email);
  await fillField(page, texts.fields.password, password);
  await tap(page, texts[mode].action);
}

/** Takes a new device from Welcome to a new, verified account. The questionnaire follows. */
export async function signUp(page: Page, { inboxUrl }: Backend, login: Login): Promise<void> {
  await acceptDisclaimer(page);
  await submitCredentials(page, 'signUp', login);
  const { code } = await takeChallengeMail(inboxUrl, login.email);
  await fillField(page, account.checkEmail.codeLabel, code);
}

/** Takes a new device from Welcome into an account. Today or the questionnaire follows. */
export async function logIn(page: Page, login: Login): Promise<void> {
  await acceptDisclaimer(page);
  await submitCredentials(page, 'signIn', login);
}
