import type { LinkSource } from '@/lib/account/link-source';
import { createEmitter } from '@/lib/emitter';

export type FakeLinkSource = LinkSource & {
  /** Set it before the app starts, for a cold start from a link. */
  initialUrl: string | null;
  openUrl(url: string): void;
};

export function createFakeLinkSource(): FakeLinkSource {
  const urls = createEmitter<string>();
  const source: FakeLinkSource = {
    initialUrl: null,
    getInitialUrl: async () => source.initialUrl,
    subscribe: urls.subscribe,
    openUrl: urls.emit,
  };
  return source;
}
