import { AxiosError } from 'axios';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Session } from '@/api/api-client';
import type { components } from '@/api/openapi';
import { emailSchema, newPasswordSchema } from '@/lib/account/credentials';
import type { Clock } from '@/lib/device';

import { Failure } from './failure';
import { ERROR_ADDRESSES } from './fixed-accounts';
import type { UserStore } from './users';

type Schemas = components['schemas'];
type ChallengeKind = 'signup' | 'reset' | 'magic';

export type StandInMail = { code: string; token: string };

type Challenge = StandInMail & {
  kind: ChallengeKind;
  email: string;
  password?: string;
  requestId: string;
  createdAtMs: number;
  wrongCodeCount: number;
};

export type AuthRoutes = {
  requestChallenge(
    kind: ChallengeKind,
    body: { email: string; password?: string },
  ): Schemas['ChallengeResponse'];
  verifyChallenge(body: Schemas['VerifyRequest']): Session;
  logIn(body: Schemas['LoginRequest']): Session;
  getLatestMail(email: string): StandInMail;
};

const CHALLENGE_LIFETIME_MS = 15 * millisecondsInMinute;
const MAIL_INTERVAL_MS = millisecondsInMinute;
const MAX_WRONG_CODE_COUNT = 5;

/** The first mail of a server has this code, and each later one the next number. */
export const FIRST_CODE = '482713';

function parseEmail(input: string): string {
  const { data: email } = emailSchema.safeParse(input);
  if (!email) throw new Failure(400, { code: 'invalid_email' });
  if (email === ERROR_ADDRESSES.offline) throw new AxiosError('Network Error');
  return email;
}

export function createAuthRoutes(clock: Clock, users: UserStore): AuthRoutes {
  let challenges: Challenge[] = [];
  let mailCount = 0;
  const latestMails = new Map<string, Challenge>();

  const getAgeMs = ({ createdAtMs }: Challenge): number => clock.getMonotonicMs() - createdAtMs;

  function getMailDelayMs(email: string): number {
    const latestMail = latestMails.get(email);
    return latestMail ? MAIL_INTERVAL_MS - getAgeMs(latestMail) : 0;
  }

  function mailChallenge(kind: ChallengeKind, email: string, password?: string): Challenge {
    const challenge: Challenge = {
      kind,
      email,
      password,
      requestId: `request-${mailCount}`,
      token: `token-${mailCount}`,
      code: String(Number(FIRST_CODE) + mailCount),
      createdAtMs: clock.getMonotonicMs(),
      wrongCodeCount: 0,
    };
    mailCount += 1;
    challenges.unshift(challenge);
    latestMails.set(email, challenge);
    return challenge;
  }

  function checkProof({ token, code, requestId }: Schemas['VerifyRequest']): Challenge {
    const challenge = challenges.find((candidate) =>
      token ? candidate.token === token : candidate.requestId === requestId,
    );
    if (challenge && getAgeMs(challenge) < CHALLENGE_LIFETIME_MS) {
      const hasAttempts = challenge.wrongCodeCount < MAX_WRONG_CODE_COUNT;
      if (token || (hasAttempts && challenge.code === code?.replace(/\s/g, ''))) return challenge;
      challenge.wrongCodeCount += 1;
    }
    throw new Failure(400, { code: 'invalid_challenge' });
  }

  return {
    requestChallenge(kind, body) {
      const email = parseEmail(body.email);
      if (kind !== 'magic' && !newPasswordSchema.safeParse(body.password).success) {
        throw new Failure(400, { code: 'invalid_password' });
      }
      const delaySec = Math.ceil(getMailDelayMs(email) / 1000);
      if (delaySec > 0) {
        throw new Failure(429, { code: 'rate_limited' }, { 'retry-after': String(delaySec) });
      }
      return { requestId: mailChallenge(kind, email, body.password).requestId };
    },

    verifyChallenge(body) {
      const { email, password, requestId } = checkProof(body);
      challenges = challenges.filter((challenge) => challenge.email !== email);
      const user = users.findUser(email) ?? users.createUser(email);
      if (!password) return users.createSession(user);
      if (requestId !== body.requestId) {
        return { ...users.createSession(user), passwordDiscarded: true };
      }
      user.password = password;
      users.revokeAllSessions(user);
      return users.createSession(user);
    },

    logIn({ password, ...body }) {
      const email = parseEmail(body.email);
      const user = users.findUser(email);
      if (user?.password === password) return users.createSession(user);

      const signup =
        email === ERROR_ADDRESSES.unverified
          ? mailChallenge('signup', email, password)
          : challenges.find(
              (challenge) => challenge.email === email && challenge.kind === 'signup',
            );
      if (signup?.password !== password) throw new Failure(401, { code: 'invalid_credentials' });
      const { requestId } =
        getMailDelayMs(email) > 0 ? signup : mailChallenge('signup', email, password);
      throw new Failure(403, { code: 'email_unverified', requestId });
    },

    getLatestMail(email) {
      const mail = latestMails.get(email);
      if (!mail) throw new Error(`No mail was sent to ${email}`);
      return { code: mail.code, token: mail.token };
    },
  };
}
