import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useEffect } from 'react';

import { FirstSessionNotice } from '@/components/player/first-session-notice';
import { PlayerNotice } from '@/components/player/player-notice';
import { SessionPlayer } from '@/components/player/session-player';
import { LowEnergyTheme } from '@/components/ui/low-energy-theme';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useDeferSessionExpiry } from '@/hooks/use-account-status';
import { useHasReadWarningSigns } from '@/hooks/use-has-read-warning-signs';
import { usePlayerState, useSessionController } from '@/hooks/use-player';
import { type RootScreenProps, useRootNavigation } from '@/hooks/use-root-navigation';
import { useSessionPreview } from '@/hooks/use-session-preview';
import { useWakeLock } from '@/hooks/use-wake-lock';
import type { SessionRequest } from '@/lib/navigation';

/** Keeps the session of `request` open while it is mounted, and navigates away at its end. */
function SessionLifecycle({ request }: { request: SessionRequest }): null {
  const navigation = useRootNavigation();
  const controller = useSessionController();
  const state = usePlayerState();
  const isInProgress = ['running', 'paused', 'saving'].includes(state.status);
  useDeferSessionExpiry();
  useWakeLock(isInProgress);

  useEffect(() => {
    controller.open(request);
    return controller.close;
  }, [controller, request]);

  // Android's Back opens the pause sheet.
  usePreventRemove(isInProgress, controller.pause);

  useEffect(() => {
    if (state.status === 'saved') navigation.replace('Summary', state.result);
    if (state.status === 'discarded') navigation.goBack();
  }, [navigation, state]);
  return null;
}

function PlayerContent({ request }: { request?: SessionRequest }): ReactElement | null {
  const navigation = useRootNavigation();
  const controller = useSessionController();
  const state = usePlayerState();
  const preview = useSessionPreview(request);
  const leavePlayer = (): void => navigation.goBack();

  switch (state.status) {
    case 'openFailed':
      return (
        <PlayerNotice
          kind={state.status}
          onLeave={leavePlayer}
          onRetry={request && (() => controller.open(request))}
        />
      );
    case 'saveFailed':
      return <PlayerNotice kind={state.status} onLeave={leavePlayer} onRetry={controller.end} />;
    case 'outdated':
    case 'tooShort':
    case 'unavailable':
      return <PlayerNotice kind={state.status} onLeave={leavePlayer} />;
    default: {
      const session = state.session ?? preview;
      if (!session) return null;
      return (
        <LowEnergyTheme enabled={session.lowEnergy}>
          <SessionPlayer session={session} status={state.session ? state.status : 'preview'} />
        </LowEnergyTheme>
      );
    }
  }
}

export function PlayerScreen({
  route: { params: request },
}: RootScreenProps<'Player'>): ReactElement | null {
  const query = useHasReadWarningSigns();
  // A preloaded player is drawn before its session starts to open.
  const deferredRequest = useDeferredValue(request);
  if (query.data === undefined) return query.isError ? <QueryFallback query={query} /> : null;
  if (!query.data) return <FirstSessionNotice />;
  return (
    <>
      <PlayerContent request={request} />
      {deferredRequest && <SessionLifecycle request={deferredRequest} />}
    </>
  );
}
