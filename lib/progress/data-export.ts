import { RECORD_TYPES } from '@/db/record-tables';
import { listRecords } from '@/db/records';
import type { Reader } from '@/lib/database';
import { toLocalDate } from '@/lib/dates';
import { getTranslator } from '@/lib/i18n';
import type { Locale } from '@/lib/records';

import type { SharedDocument } from './document-sharer';

const FORMAT_VERSION = 1;

/** Every record of the user, synced or not, by type. */
export async function createDataExport(
  reader: Reader,
  now: Date,
  locale: Locale,
): Promise<SharedDocument> {
  const t = getTranslator(locale, 'settings');
  const records: Record<string, unknown[]> = {};
  for (const type of RECORD_TYPES) records[type] = await listRecords(reader, type);
  return {
    fileName: `${t('export.fileName')}-${toLocalDate(now)}.json`,
    title: t('export.title'),
    content: JSON.stringify({ formatVersion: FORMAT_VERSION, exportedAt: now, records }, null, 2),
  };
}
