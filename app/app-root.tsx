import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountProvider } from '@/components/account/account-provider';
import { PlayerProvider } from '@/components/player/player-provider';
import { ReminderProvider } from '@/components/reminders/reminder-provider';
import { ActionFailureProvider } from '@/components/shell/action-failure-provider';
import { ErrorBoundary } from '@/components/shell/error-boundary';
import { StartupGate } from '@/components/shell/startup-gate';
import { useDatabaseQueryClient } from '@/hooks/use-database-query';
import { useHealthExport } from '@/hooks/use-health-export';
import { ServicesContext } from '@/hooks/use-services';
import { useTodayPrefetch } from '@/hooks/use-today';
import { useWidgetRefresh } from '@/hooks/use-widget-refresh';
import type { Services } from '@/lib/services';

import { RootNavigator } from './root-navigator';

type Props = { services: Services };

function Features(): ReactElement {
  useTodayPrefetch();
  useHealthExport();
  useWidgetRefresh();
  return (
    <AccountProvider>
      <PlayerProvider>
        <ReminderProvider>
          <RootNavigator />
        </ReminderProvider>
      </PlayerProvider>
    </AccountProvider>
  );
}

export function AppRoot({ services }: Props): ReactElement {
  const queryClient = useDatabaseQueryClient(services.database);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StartupGate>
              <ErrorBoundary services={services}>
                <ActionFailureProvider>
                  <Features />
                </ActionFailureProvider>
              </ErrorBoundary>
            </StartupGate>
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
