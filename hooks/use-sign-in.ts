import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { createContext, use } from 'react';

import { usePreferences } from '@/hooks/use-preferences';
import { useServices } from '@/hooks/use-services';
import { type ChallengeRequest, requestChallenge } from '@/lib/account/challenges';
import type { AuthenticationParams } from '@/lib/account/navigation';
import type { SignInResult, SignInState } from '@/lib/account/sign-in-state';

export type AuthenticationScreenProps<Name extends keyof AuthenticationParams> =
  NativeStackScreenProps<AuthenticationParams, Name>;

export type SignInFlow = SignInState & {
  /** Adopts the session, or first asks for the confirmation that it needs. */
  finishSignIn(result: SignInResult): Promise<void>;
};

export const SignInContext = createContext<SignInFlow | null>(null);

export function useSignIn(): SignInFlow {
  const flow = use(SignInContext);
  if (!flow) throw new Error('useSignIn requires a SignInContext provider');
  return flow;
}

export function useAuthenticationNavigation(): NativeStackNavigationProp<AuthenticationParams> {
  return useNavigation<NativeStackNavigationProp<AuthenticationParams>>();
}

/** Returns the function that has a code mailed and opens the screen that takes it. */
export function useSendCode(): (request: ChallengeRequest) => Promise<void> {
  const services = useServices();
  const { locale } = usePreferences();
  const navigation = useAuthenticationNavigation();
  return async (request) => {
    await requestChallenge(services, request, locale);
    navigation.navigate('CheckEmail', request);
  };
}
