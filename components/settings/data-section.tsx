import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareSummaryRow } from '@/components/progress/share-summary-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useAction } from '@/hooks/use-action';
import { usePreferences } from '@/hooks/use-preferences';
import { useServices } from '@/hooks/use-services';
import { createDataExport } from '@/lib/progress/data-export';

export function DataSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { clock, database, documentSharer } = useServices();
  const { locale } = usePreferences();
  const dataExport = useAction(async () => {
    const file = await database.read((reader) => createDataExport(reader, clock.getNow(), locale));
    await documentSharer.shareJson(file);
  });
  return (
    <ListGroup title={t('sections.data')}>
      <ShareSummaryRow />
      <ListRow
        hideChevron
        icon={Download}
        title={t('export.title')}
        description={t(dataExport.isPending ? 'export.pending' : 'export.description')}
        onPress={() => {
          if (!dataExport.isPending) dataExport.run();
        }}
      />
    </ListGroup>
  );
}
