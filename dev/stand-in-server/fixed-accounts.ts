import { type Login, TEST_LOGINS } from '../test-logins';

/** The stand-in server starts with these two accounts. */
export const [TEST_USER, OTHER_TEST_USER] = TEST_LOGINS as [Login, Login];

/** Logging in with one of these addresses and any password gives that error. */
export const ERROR_ADDRESSES = {
  wrongPassword: 'wrong-password@example.com',
  unverified: 'unverified@example.com',
  offline: 'offline@example.com',
};
