import type { LinkSource } from '@/lib/account/link-source';

export type FakeLinkSource = LinkSource;

export function createFakeLinkSource(): FakeLinkSource {
  return {};
}
