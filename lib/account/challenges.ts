import { millisecondsInMinute } from 'date-fns/constants';

import type { Session } from '@/api/api-client';
import { hasErrorCode } from '@/api/api-error';
import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import type { Locale } from '@/lib/records';
import type { Services } from '@/lib/services';

import type { Credentials } from './credentials';

type ChallengeServices = Pick<Services, 'api' | 'database'>;

export type ChallengeRequest =
  { kind: 'magic'; email: string } | ({ kind: 'signup' | 'reset' } & Credentials);

/** A mailed code and link that this device requested. It never holds the password. */
export type PendingChallenge = {
  kind: ChallengeRequest['kind'];
  email: string;
  requestId: string;
  requestedAtMs: number;
};

const CHALLENGE_LIFETIME_MS = 15 * millisecondsInMinute;

/** Stored, because the system may end the process while the user reads the mail. */
export const PENDING_CHALLENGE: DeviceValue<PendingChallenge | null> = {
  key: 'pendingChallenge',
  defaultValue: null,
};

export function isChallengeExpired({ requestedAtMs }: PendingChallenge, now: Date): boolean {
  return now.getTime() - requestedAtMs >= CHALLENGE_LIFETIME_MS;
}

function readPendingChallenge({ database }: ChallengeServices): Promise<PendingChallenge | null> {
  return database.read((reader) => readDeviceValue(reader, PENDING_CHALLENGE));
}

function storePendingChallenge(
  { database }: ChallengeServices,
  challenge: Omit<PendingChallenge, 'requestedAtMs'>,
): Promise<void> {
  return database.write((transaction) => {
    const requestedAtMs = transaction.getNow().getTime();
    return writeDeviceValue(transaction, PENDING_CHALLENGE, { ...challenge, requestedAtMs });
  });
}

/** Has the server mail a code and a link. */
export async function requestChallenge(
  services: ChallengeServices,
  request: ChallengeRequest,
  locale: Locale,
): Promise<void> {
  const { api } = services;
  const { kind, email } = request;
  const proposePassword = kind === 'signup' ? api.signUp : api.resetPassword;
  const { requestId } = await (request.kind === 'magic'
    ? api.requestMagicLink({ email, locale })
    : proposePassword({ email, password: request.password, locale }));
  await storePendingChallenge(services, { kind, email, requestId });
}

/** For an unverified address, the server mails a code, which becomes the pending challenge. */
export async function logIn(
  services: ChallengeServices,
  credentials: Credentials,
): Promise<Session | 'unverified'> {
  try {
    return await services.api.logIn(credentials);
  } catch (error) {
    if (!hasErrorCode(error, 'email_unverified') || !error.details.requestId) throw error;
    const { requestId } = error.details;
    await storePendingChallenge(services, { kind: 'signup', email: credentials.email, requestId });
    return 'unverified';
  }
}

export async function verifyChallenge(
  services: ChallengeServices,
  proof: { code: string } | { token: string },
): Promise<{ session: Session; isRequestedAddress: boolean }> {
  const challenge = await readPendingChallenge(services);
  const session = await services.api.verifyChallenge({ ...proof, requestId: challenge?.requestId });
  return { session, isRequestedAddress: session.email === challenge?.email };
}
