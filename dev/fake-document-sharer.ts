import type { DocumentSharer } from '@/lib/progress/document-sharer';

export type FakeDocumentSharer = DocumentSharer;

export function createFakeDocumentSharer(): FakeDocumentSharer {
  return {};
}
