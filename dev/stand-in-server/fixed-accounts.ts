import type { Login } from '../test-logins';

const PASSWORD = 'brando-demo';

/** The stand-in server starts with these two accounts. */
export const TEST_USER: Login = { email: 'demo@example.com', password: PASSWORD };
export const OTHER_TEST_USER: Login = { email: 'second@example.com', password: PASSWORD };

/** Logging in with one of these addresses and any password gives that error. */
export const ERROR_ADDRESSES = {
  wrongPassword: 'wrong-password@example.com',
  unverified: 'unverified@example.com',
  offline: 'offline@example.com',
};
