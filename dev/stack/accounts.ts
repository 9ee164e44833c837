import type { Login } from '../test-logins';
import type { Backend } from './backend';
import { takeChallengeMail } from './inbox';

/** Signs up and verifies `login` through the public API, unless it can already sign in. */
export async function ensureAccount(
  { apiUrl, inboxUrl }: Pick<Backend, 'apiUrl' | 'inboxUrl'>,
  login: Login,
  headers: Record<string, string> = {},
): Promise<void> {
  const postJson = (route: string, body: object): Promise<Response> =>
    fetch(apiUrl + route, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });

  if ((await postJson('/auth/login', login)).ok) return;
  const signup = await postJson('/auth/signup', { ...login, locale: 'en' });
  if (!signup.ok) throw new Error(`Sign-up of ${login.email} returned ${signup.status}.`);
  const { requestId } = await signup.json();
  const { code } = await takeChallengeMail(inboxUrl, login.email);
  const verification = await postJson('/auth/magic/verify', { code, requestId });
  if (!verification.ok)
    throw new Error(`Verification of ${login.email} returned ${verification.status}.`);
}
