import type { LinkSource } from '@/lib/account/link-source';

export function createLinkSource(): LinkSource {
  return {};
}
