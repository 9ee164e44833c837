import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { HealthPrivacyRouter } from '@/components/health/health-privacy-router';
import { ReminderResponseRouter } from '@/components/reminders/reminder-response-router';
import { TodayLinkRouter } from '@/components/shell/today-link-router';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useAccountStatus } from '@/hooks/use-account-status';
import { useHasPlan } from '@/hooks/use-has-plan';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import type { RootStackParams } from '@/lib/navigation';

import { AboutScreen } from './details/about';
import { DeleteAccountScreen } from './details/delete-account';
import { ExerciseScreen } from './details/exercise';
import { LicencesScreen } from './details/licences';
import { PrivacyScreen } from './details/privacy';
import { RemindersScreen } from './details/reminders';
import { ShareSummaryScreen } from './details/share-summary';
import { WarningSignsScreen } from './details/warning-signs';
import { WorkoutScreen } from './details/workout';
import { AuthenticationNavigator } from './onboarding/authentication-navigator';
import { FirstSyncScreen } from './onboarding/first-sync';
import { PlanPreviewScreen } from './onboarding/plan-preview';
import { QuestionnaireScreen } from './onboarding/questionnaire';
import { PlayerScreen } from './session/player';
import { SummaryScreen } from './session/summary';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement | null {
  const { systemUi } = useServices();
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const accountStatus = useAccountStatus();
  const planQuery = useHasPlan();

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);

  const isLoading = accountStatus === 'loading' || planQuery.isPending;
  useEffect(() => {
    if (!isLoading) systemUi.hideSplashScreen();
  }, [isLoading, systemUi]);

  if (isLoading) return null;
  if (planQuery.data === undefined) return <QueryFallback query={planQuery} />;

  const isSignedIn = accountStatus === 'signedIn';
  const hasTabs = isSignedIn && planQuery.data;
  // A change of stage removes the screens that several stages share from the history.
  const stage = hasTabs ? 'tabs' : accountStatus;

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {accountStatus === 'signedOut' && (
          <Stack.Screen name="Authentication" component={AuthenticationNavigator} />
        )}
        {accountStatus === 'firstSync' && (
          <Stack.Screen name="FirstSync" component={FirstSyncScreen} />
        )}
        {hasTabs && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'fade' }}>
              <Stack.Screen name="Player" component={PlayerScreen} />
              <Stack.Screen name="Summary" component={SummaryScreen} />
            </Stack.Group>
            <Stack.Screen name="Workout" component={WorkoutScreen} />
            <Stack.Screen name="ShareSummary" component={ShareSummaryScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="WarningSigns" component={WarningSignsScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </Stack.Group>
        )}
        {isSignedIn && (
          <Stack.Group navigationKey={stage}>
            <Stack.Screen
              name="Questionnaire"
              component={QuestionnaireScreen}
              initialParams={{ mode: 'create' }}
            />
            <Stack.Screen name="PlanPreview" component={PlanPreviewScreen} />
            <Stack.Screen name="Exercise" component={ExerciseScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} navigationKey={stage} />
      </Stack.Navigator>
      <HealthPrivacyRouter />
      {hasTabs && <ReminderResponseRouter />}
      {hasTabs && <TodayLinkRouter />}
    </NavigationContainer>
  );
}
