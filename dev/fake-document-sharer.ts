import type { DocumentSharer, SharedDocument } from '@/lib/progress/document-sharer';

export type FakeDocumentSharer = DocumentSharer & {
  state: { documents: SharedDocument[]; isFailing: boolean };
};

/** Records each document. In a browser it also opens it in a new tab, the PDF as its HTML. */
export function createFakeDocumentSharer(): FakeDocumentSharer {
  const state: FakeDocumentSharer['state'] = { documents: [], isFailing: false };

  async function shareDocument(document: SharedDocument, mimeType: string): Promise<void> {
    if (state.isFailing) throw new Error(`Sharing ${document.fileName} failed`);
    state.documents.push(document);
    if (typeof globalThis.open !== 'function') return;
    const blob = new Blob([document.content], { type: `${mimeType};charset=utf-8` });
    globalThis.open(URL.createObjectURL(blob));
  }

  return {
    state,
    sharePdf: (document) => shareDocument(document, 'text/html'),
    shareJson: (document) => shareDocument(document, 'application/json'),
  };
}
