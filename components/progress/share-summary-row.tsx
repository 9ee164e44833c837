import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function ShareSummaryRow(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon={FileText}
      title={t('share.title')}
      description={t('share.description')}
      onPress={() => navigation.navigate('ShareSummary')}
    />
  );
}
