import type { ChallengeRequest } from './challenges';

export type AuthenticationParams = {
  Welcome: undefined;
  SignIn: undefined;
  ForgotPassword: { email: string };
  CheckEmail: {
    kind: ChallengeRequest['kind'];
    email: string;
    /** Lets the screen request a new code. It is absent after a restart. */
    password?: string;
    /** Whether a login led here. */
    isUnverified?: boolean;
  };
};
