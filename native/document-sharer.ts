import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { Clock, Logger } from '@/lib/device';
import {
  type DocumentSharer,
  PDF_PAGE_SIZE,
  type SharedDocument,
} from '@/lib/progress/document-sharer';

const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const JSON_TYPE = { mimeType: 'application/json', UTI: 'public.json' };

/** On Android, `shareAsync` can resolve before the receiving app has read the file. */
const DELETION_DELAY_MS = 60_000;

/** The files hold health data, so each is deleted after its share, or else at the next launch. */
export function createDocumentSharer(clock: Clock, logger: Logger): DocumentSharer {
  const directory = new Directory(Paths.cache, 'shared-documents');
  let cancelDeletion: (() => void) | undefined;

  function deleteFiles(): void {
    try {
      if (directory.exists) directory.delete();
    } catch (error) {
      logger.logError('Deleting the shared documents failed', error);
    }
  }

  async function shareFile(
    { fileName, title }: SharedDocument,
    type: SharingOptions,
    writeFile: (file: File) => Promise<void> | void,
  ): Promise<void> {
    cancelDeletion?.();
    try {
      directory.create({ idempotent: true });
      const file = new File(directory, fileName);
      await writeFile(file);
      await shareAsync(file.uri, { ...type, dialogTitle: title });
    } finally {
      cancelDeletion = clock.setTimeout(deleteFiles, DELETION_DELAY_MS);
    }
  }

  deleteFiles();
  return {
    sharePdf: (document) =>
      shareFile(document, PDF_TYPE, async (file) => {
        // Without textZoom, Android applies the system's font scale to the page.
        const options = { html: document.content, ...PDF_PAGE_SIZE, textZoom: 100 };
        const printedFile = new File((await printToFileAsync(options)).uri);
        try {
          await printedFile.copy(file, { overwrite: true });
        } finally {
          printedFile.delete();
        }
      }),
    shareJson: (document) => shareFile(document, JSON_TYPE, (file) => file.write(document.content)),
  };
}
