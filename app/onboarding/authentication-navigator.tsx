import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SignInProvider } from '@/components/account/sign-in-provider';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useServices } from '@/hooks/use-services';
import { isChallengeExpired } from '@/lib/account/challenges';
import type { AuthenticationParams } from '@/lib/account/navigation';
import { readSignInState, type SignInState } from '@/lib/account/sign-in-state';

import { CheckEmailScreen } from './check-email';
import { ForgotPasswordScreen } from './forgot-password';
import { SignInScreen } from './sign-in';
import { WelcomeScreen } from './welcome';

const Stack = createNativeStackNavigator<AuthenticationParams>();

function getInitialRouteName(state: SignInState, now: Date): keyof AuthenticationParams {
  if (state.pendingChallenge && !isChallengeExpired(state.pendingChallenge, now))
    return 'CheckEmail';
  return state.hasAcceptedDisclaimer ? 'SignIn' : 'Welcome';
}

/** Sign-out and deletion can clear the device while an expired session shows these screens. */
function useRestartAfterClearing(hasAcceptedDisclaimer: boolean): void {
  const navigation = useRootNavigation();
  const hadAcceptedDisclaimer = useRef(false);
  useEffect(() => {
    if (hadAcceptedDisclaimer.current && !hasAcceptedDisclaimer) {
      navigation.reset({ routes: [{ name: 'Authentication' }] });
    }
    hadAcceptedDisclaimer.current = hasAcceptedDisclaimer;
  }, [hasAcceptedDisclaimer, navigation]);
}

export function AuthenticationNavigator(): ReactElement {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const query = useDatabaseQuery(['signInState'], readSignInState);
  useRestartAfterClearing(query.data?.hasAcceptedDisclaimer ?? false);
  if (!query.data) return <QueryFallback query={query} />;

  const { pendingChallenge } = query.data;
  return (
    <SignInProvider state={query.data}>
      <Stack.Navigator
        initialRouteName={getInitialRouteName(query.data, clock.getNow())}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen
          name="CheckEmail"
          component={CheckEmailScreen}
          initialParams={{ kind: pendingChallenge?.kind, email: pendingChallenge?.email }}
        />
      </Stack.Navigator>
    </SignInProvider>
  );
}
