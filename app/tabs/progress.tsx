import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AchievementGrid } from '@/components/progress/achievement-grid';
import { AchievementSheet } from '@/components/progress/achievement-sheet';
import { ProgressLayout } from '@/components/progress/progress-layout';
import { HeadingRow } from '@/components/ui/heading-row';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useNow } from '@/hooks/use-now';
import { toLocalDate } from '@/lib/dates';
import type { AchievementStatus } from '@/lib/progress/achievements';
import { loadProgressOverview } from '@/lib/progress/overview';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const today = toLocalDate(useNow());
  // Held here, because rotating a tablet remounts the layout's children.
  const [selected, setSelected] = useState<AchievementStatus | null>(null);
  const query = useDatabaseQuery(['progressOverview', today], (reader) =>
    loadProgressOverview(reader, today),
  );
  const overview = query.data;
  const heading = <HeadingRow variant="largeTitle" title={t('tabs.Progress')} />;

  if (!overview) {
    return (
      <Screen isTab>
        {heading}
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <>
      <ProgressLayout
        overview={overview}
        today={today}
        heading={heading}
        achievements={
          <AchievementGrid achievements={overview.achievements} onSelect={setSelected} />
        }
      />
      {selected && <AchievementSheet achievement={selected} onClose={() => setSelected(null)} />}
    </>
  );
}
