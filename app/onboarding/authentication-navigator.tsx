import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SignInProvider } from '@/components/account/sign-in-provider';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useDatabaseQuery } from '@/hooks/use-database-query';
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

export function AuthenticationNavigator(): ReactElement {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const query = useDatabaseQuery(['signInState'], readSignInState);
  if (!query.data) return <QueryFallback query={query} />;

  const { expiredEmail, pendingChallenge } = query.data;
  // The key restarts the forms when an expired user's data leaves the device.
  return (
    <SignInProvider key={expiredEmail} state={query.data}>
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
