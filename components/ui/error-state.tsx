import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { EmptyState } from './empty-state';

type Props = { kind: 'load' | 'startup' | 'unexpected'; onRetry: () => void };

export function ErrorState({ kind, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      title={t(`errors.${kind}Title`)}
      message={t(`errors.${kind}Body`)}
    >
      <Button variant="secondary" label={t('tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
