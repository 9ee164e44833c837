export type Login = { email: string; password: string };

/** Accounts that `npm run dev` creates on the local server. */
export const TEST_LOGINS: Login[] = [
  { email: 'demo@example.com', password: 'brando-demo' },
  { email: 'second@example.com', password: 'brando-demo' },
];
