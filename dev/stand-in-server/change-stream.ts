import type { Clock } from '@/lib/device';

import type { User } from './users';

const HEARTBEAT_INTERVAL_MS = 30_000;

export function openChangeStream(
  clock: Clock,
  user: User,
  signal: AbortSignal,
): ReadableStream<Uint8Array> {
  return new ReadableStream({
    start(controller) {
      const sendText = (text: string): void => controller.enqueue(new TextEncoder().encode(text));
      let cancelHeartbeat: () => void;

      function sendHeartbeat(): void {
        sendText(': heartbeat\n\n');
        cancelHeartbeat = clock.setTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
      }

      sendHeartbeat();
      const unsubscribe = user.changes.subscribe(() => sendText('event: changed\ndata: {}\n\n'));
      signal.addEventListener('abort', () => {
        cancelHeartbeat();
        unsubscribe();
        controller.error(new Error('The request was aborted'));
      });
    },
  });
}
