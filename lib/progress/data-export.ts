import { readUserData } from '@/lib/account/user-data';
import type { Reader } from '@/lib/database';
import { toLocalDate } from '@/lib/dates';
import { getTranslator } from '@/lib/i18n';
import type { Locale } from '@/lib/records';

import type { SharedDocument } from './document-sharer';

const FORMAT_VERSION = 1;

export async function createDataExport(
  reader: Reader,
  now: Date,
  locale: Locale,
): Promise<SharedDocument> {
  const t = getTranslator(locale, 'settings');
  const data = { formatVersion: FORMAT_VERSION, exportedAt: now, ...(await readUserData(reader)) };
  return {
    fileName: `${t('export.fileName')}-${toLocalDate(now)}.json`,
    title: t('export.title'),
    content: JSON.stringify(data, null, 2),
  };
}
