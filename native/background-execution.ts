import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { COLORS } from '@/constants/design-tokens';
import type { Clock } from '@/lib/device';
import type { BackgroundExecution } from '@/lib/player/background-execution';

import { SILENCE_CLIP } from './audio-clips';
import { disposePlayer, setCueAudioMode } from './audio-session';
import { createClock } from './clock';

const SERVICE_START_TIMEOUT_MS = 5000;
const LOOP_CHECK_INTERVAL_MS = 1000;

/** Android runs JavaScript timers in the background only while a headless task runs. */
function createForegroundService(clock: Clock): BackgroundExecution {
  return {
    // Resolves when the task runs: Android ends an app that stops a service before that point.
    start: ({ title, body }) =>
      new Promise((resolve, reject) => {
        const cancelTimeout = clock.setTimeout(() => {
          reject(new Error(`The service did not start within ${SERVICE_START_TIMEOUT_MS} ms`));
        }, SERVICE_START_TIMEOUT_MS);

        function runTask(): Promise<void> {
          cancelTimeout();
          resolve({ canBeSuspended: false });
          // `BackgroundService.stop` ends the task.
          return new Promise(() => undefined);
        }

        BackgroundService.start(runTask, {
          taskName: 'session',
          taskTitle: title,
          taskDesc: body,
          taskIcon: { name: 'notification_icon', type: 'drawable' },
          color: COLORS.light.accent,
          foregroundServiceType: ['mediaPlayback'],
        }).catch(reject);
      }),
    stop: () => BackgroundService.stop(),
  };
}

/** iOS keeps an app running while it plays audio, and suspends it during a call. */
function createSilentLoop(clock: Clock): BackgroundExecution {
  let stopLoop: (() => void) | undefined;
  return {
    async start() {
      await setCueAudioMode();
      const player = createAudioPlayer(SILENCE_CLIP);
      player.loop = true;

      let cancelTimer: (() => void) | undefined;

      function restartLoop(): void {
        // The end of a call wakes the process but emits no status, so a timer also checks the loop.
        cancelTimer?.();
        cancelTimer = clock.setTimeout(restartLoop, LOOP_CHECK_INTERVAL_MS);
        try {
          // `playing` is also false while the player loads.
          if (player.paused) player.play();
        } catch {
          // The audio session cannot be activated during a call. The next check tries again.
        }
      }

      // A call or the removal of headphones pauses every player.
      const subscription = player.addListener('playbackStatusUpdate', restartLoop);
      stopLoop = () => {
        cancelTimer?.();
        subscription.remove();
        disposePlayer(player);
      };
      restartLoop();
      return { canBeSuspended: true };
    },
    async stop() {
      stopLoop?.();
      stopLoop = undefined;
    },
  };
}

export function createBackgroundExecution(): BackgroundExecution {
  const clock = createClock();
  return Platform.OS === 'android' ? createForegroundService(clock) : createSilentLoop(clock);
}
