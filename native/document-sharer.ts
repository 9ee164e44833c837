import type { DocumentSharer } from '@/lib/progress/document-sharer';

export function createDocumentSharer(): DocumentSharer {
  return {};
}
