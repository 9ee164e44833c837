import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryPreview } from '@/components/progress/summary-preview';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { HeadingRow } from '@/components/ui/heading-row';
import { OptionRow } from '@/components/ui/option-row';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useNow } from '@/hooks/use-now';
import { usePreferences } from '@/hooks/use-preferences';
import { useServices } from '@/hooks/use-services';
import { toLocalDate } from '@/lib/dates';
import { loadSummary, SUMMARY_WEEK_COUNTS, type SummaryOptions } from '@/lib/progress/summary';
import { createSummaryDocument } from '@/lib/progress/summary-document';

const DEFAULT_OPTIONS: SummaryOptions = {
  weekCount: 12,
  includesNotes: false,
  includesConditions: false,
};

export function ShareSummaryScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const { database, documentSharer } = useServices();
  const { locale } = usePreferences();
  const today = toLocalDate(useNow());
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const query = useDatabaseQuery(['sharedSummary', today, options], (reader) =>
    loadSummary(reader, today, options),
  );
  const share = useAction(async () => {
    // `query.data` can still hold the previous options' notes and conditions.
    const summary = await database.read((reader) => loadSummary(reader, today, options));
    await documentSharer.sharePdf(createSummaryDocument(summary, locale));
  });

  const header = <ScreenHeader title={t('share.title')} />;
  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (query.data.allTime.minutes === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={FileText}
          title={t('share.emptyTitle')}
          message={t('share.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button icon={Share} label={t('share.action')} busy={share.isPending} onPress={share.run} />
      }
    >
      <Text>{t('share.introduction')}</Text>
      <SegmentedControl
        options={SUMMARY_WEEK_COUNTS.map((count) => ({
          value: count,
          label: t('share.weeks', { count }),
        }))}
        value={options.weekCount}
        onChange={(weekCount) => setOptions({ ...options, weekCount })}
      />
      <SummaryPreview summary={query.data} />
      <HeadingRow variant="label" title={t('share.extras')} />
      {(['includesNotes', 'includesConditions'] as const).map((name) => (
        <OptionRow
          key={name}
          kind="checkbox"
          label={t(`share.${name}.label`)}
          description={t(`share.${name}.description`)}
          selected={options[name]}
          onPress={() => setOptions({ ...options, [name]: !options[name] })}
        />
      ))}
      <Text variant="footnote">{t('share.privacy')}</Text>
    </Screen>
  );
}
