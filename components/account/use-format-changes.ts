import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/hooks/use-preferences';
import { formatList } from '@/lib/format';
import type { ChangeCount } from '@/lib/sync/unsynced-changes';

/** Returns the function that lists changes in words: "2 sessions and your plan". */
export function useFormatChanges(): (changes: ChangeCount[]) => string {
  const { t } = useTranslation('account');
  const { locale } = usePreferences();
  return (changes) =>
    formatList(
      changes.map(({ category, count }) => t(`changes.${category}`, { count })),
      locale,
    );
}
