import { createParser } from 'eventsource-parser';

type StreamResponse = { status: number; body: ReadableStream<Uint8Array> | null };

/** The part of `fetch` that reads a response body as it arrives. */
export type StreamingFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<StreamResponse>;

export type ChangeListener = {
  /** The server sends one heartbeat when the stream opens, then one every 30 seconds. */
  onHeartbeat(): void;
  onChange(): void;
};

/** Resolves when the server ends the stream. */
export async function readChangeStream(
  { status, body }: StreamResponse,
  listener: ChangeListener,
): Promise<void> {
  if (status !== 200 || !body) throw new Error(`GET /sync/live returned status ${status}`);
  const parser = createParser({
    onComment: () => listener.onHeartbeat(),
    onEvent({ event }) {
      if (event === 'changed') listener.onChange();
    },
  });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}
