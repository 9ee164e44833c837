import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { FirstSessionNotice } from '@/components/player/first-session-notice';
import { PlayerNotice } from '@/components/player/player-notice';
import { SessionPlayer } from '@/components/player/session-player';
import { LowEnergyTheme } from '@/components/ui/low-energy-theme';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useDeferSessionExpiry } from '@/hooks/use-account-status';
import { useHasReadWarningSigns } from '@/hooks/use-has-read-warning-signs';
import { usePlayerState, useSessionController } from '@/hooks/use-player';
import type { RootScreenProps } from '@/hooks/use-root-navigation';

type Props = RootScreenProps<'Player'>;

function OpenPlayer({ navigation, route: { params: request } }: Props): ReactElement | null {
  const controller = useSessionController();
  const { status, session } = usePlayerState();
  const workoutId = session?.workoutId;

  useEffect(() => {
    controller.open(request);
    return controller.close;
  }, [controller, request]);

  // Android's Back opens the pause sheet.
  usePreventRemove(['running', 'paused', 'saving'].includes(status), controller.pause);

  useEffect(() => {
    if (status === 'saved' && workoutId) navigation.replace('Summary', { workoutId });
    if (status === 'discarded') navigation.goBack();
  }, [navigation, status, workoutId]);

  const leavePlayer = (): void => navigation.goBack();
  switch (status) {
    case 'openFailed':
      return (
        <PlayerNotice
          kind={status}
          onLeave={leavePlayer}
          onRetry={() => controller.open(request)}
        />
      );
    case 'saveFailed':
      return <PlayerNotice kind={status} onLeave={leavePlayer} onRetry={controller.end} />;
    case 'outdated':
    case 'tooShort':
    case 'unavailable':
      return <PlayerNotice kind={status} onLeave={leavePlayer} />;
    default:
      if (!session) return null;
      return (
        <LowEnergyTheme enabled={session.lowEnergy}>
          <SessionPlayer session={session} status={status} />
        </LowEnergyTheme>
      );
  }
}

export function PlayerScreen(props: Props): ReactElement | null {
  const query = useHasReadWarningSigns();
  useDeferSessionExpiry();
  if (query.data === undefined) return query.isError ? <QueryFallback query={query} /> : null;
  return query.data ? <OpenPlayer {...props} /> : <FirstSessionNotice />;
}
