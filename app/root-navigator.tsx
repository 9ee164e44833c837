import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { HealthPrivacyRouter } from '@/components/health/health-privacy-router';
import { ReminderResponseRouter } from '@/components/reminders/reminder-response-router';
import { TimeZoneReloader } from '@/components/shell/time-zone-reloader';
import { TodayLinkRouter } from '@/components/shell/today-link-router';
import { useHasPlan } from '@/hooks/use-account';
import { useAccountStatus } from '@/hooks/use-account-status';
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

/** With inline requires, `getComponent` defers a screen's modules until the screen first opens. */
export function RootNavigator(): ReactElement | null {
  const { systemUi } = useServices();
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const accountStatus = useAccountStatus();
  const hasPlan = useHasPlan();

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);

  const isLoading = accountStatus === 'loading';
  useEffect(() => {
    if (!isLoading) systemUi.hideSplashScreen();
  }, [isLoading, systemUi]);

  if (isLoading) return null;

  const isSignedIn = accountStatus === 'signedIn';
  const hasTabs = isSignedIn && hasPlan;
  // A change of stage removes the screens that several stages share from the history.
  const stage = hasTabs ? 'tabs' : accountStatus;

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {accountStatus === 'signedOut' && (
          <Stack.Screen name="Authentication" getComponent={() => AuthenticationNavigator} />
        )}
        {accountStatus === 'firstSync' && (
          <Stack.Screen name="FirstSync" getComponent={() => FirstSyncScreen} />
        )}
        {hasTabs && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'fade' }}>
              <Stack.Screen name="Player" getComponent={() => PlayerScreen} />
              <Stack.Screen name="Summary" getComponent={() => SummaryScreen} />
            </Stack.Group>
            <Stack.Screen name="Workout" getComponent={() => WorkoutScreen} />
            <Stack.Screen name="ShareSummary" getComponent={() => ShareSummaryScreen} />
            <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="WarningSigns" getComponent={() => WarningSignsScreen} />
            <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
          </Stack.Group>
        )}
        {isSignedIn && (
          <Stack.Group navigationKey={stage}>
            <Stack.Screen
              name="Questionnaire"
              getComponent={() => QuestionnaireScreen}
              initialParams={{ mode: 'create' }}
            />
            <Stack.Screen name="PlanPreview" getComponent={() => PlanPreviewScreen} />
            <Stack.Screen name="Exercise" getComponent={() => ExerciseScreen} />
            <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} navigationKey={stage} />
      </Stack.Navigator>
      <HealthPrivacyRouter />
      {hasTabs && <ReminderResponseRouter />}
      {hasTabs && <TodayLinkRouter />}
      {hasTabs && <TimeZoneReloader />}
    </NavigationContainer>
  );
}
