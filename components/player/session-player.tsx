import { memo, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { createStylesHook } from '@/hooks/use-theme';
import { getPlayerView } from '@/lib/player/player-view';
import type { Session } from '@/lib/player/session';
import type { SessionStatus } from '@/lib/player/session-controller';

import { PauseSheet } from './pause-sheet';
import { PlayerPanel } from './player-panel';
import { PlayerStage } from './player-stage';
import { SoundSettings } from './sound-settings';
import { usePlayerLayout } from './use-player-layout';

type Props = { session: Session; status: SessionStatus | 'preview' };

/** Memoized, so that navigating to a preloaded player does not render it again. */
export const SessionPlayer = memo(function SessionPlayer({ session, status }: Props): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { isSideBySide } = usePlayerLayout();
  const styles = useStyles();
  const [isSoundOpen, setIsSoundOpen] = useState(false);
  const view = getPlayerView(session);
  const isRunning = status === 'running';
  const openSound = useCallback(() => setIsSoundOpen(true), []);
  const closeSound = (): void => setIsSoundOpen(false);

  return (
    <View style={[styles.player, isSideBySide && styles.sideBySide]}>
      <PlayerStage
        view={view}
        isRunning={isRunning}
        isPreview={status === 'preview'}
        onOpenSound={openSound}
      />
      <PlayerPanel view={view} isRunning={isRunning} />
      {status === 'paused' && <PauseSheet session={session} />}
      {isRunning && isSoundOpen && (
        <Sheet
          title={t('sound.title')}
          message={t('sound.message')}
          onClose={closeSound}
          footer={<Button label={t('common:done')} onPress={closeSound} />}
        >
          <SoundSettings />
        </Sheet>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  player: { flex: 1, backgroundColor: colors.background },
  sideBySide: { flexDirection: 'row' },
}));
