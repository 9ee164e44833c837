import { useDeferredValue, useMemo } from 'react';

import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import type { SessionRequest } from '@/lib/navigation';
import { createSession, type Session } from '@/lib/player/session';

/**
 * The session that Today offers, at its start, for the player to render before a session is open.
 * It is never run or stored. Null when `request` asks for another session.
 */
export function useSessionPreview(request: SessionRequest | undefined): Session | null {
  const { clock } = useServices();
  const { today } = useToday();
  const offered = today?.session;
  const questionnaire = today?.view.questionnaire;
  const currentPreview = useMemo(() => {
    if (!offered || !questionnaire) return null;
    const { content, lowEnergy } = offered;
    return createSession({ content, lowEnergy, questionnaire }, 'preview', clock.getNow());
  }, [clock, offered, questionnaire]);
  // A deferred render runs in slices, so the hidden player does not delay a tap on Today.
  const preview = useDeferredValue(currentPreview, null);

  if (!request) return preview;
  return request.kind === 'planned' && request.lowEnergy === preview?.lowEnergy ? preview : null;
}
