export type SharedDocument = {
  /** With its extension. The recipient sees it. */
  fileName: string;
  /** The share sheet's title. */
  title: string;
  /** HTML for a PDF, or the text of a JSON file. */
  content: string;
};

/** Each method opens the system's share sheet, and resolves when it closes, even if cancelled. */
export type DocumentSharer = {
  sharePdf(document: SharedDocument): Promise<void>;
  shareJson(document: SharedDocument): Promise<void>;
};

/** A4, in points. */
export const PDF_PAGE_SIZE = { width: 595, height: 842 };
