import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Sheet } from './sheet';

type Props = {
  message: string;
  /** Called after `onClose`, so that a validation error is visible. */
  onSave: () => void;
  onDiscard: () => void;
  onClose: () => void;
};

export function UnsavedChangesSheet({ message, onSave, onDiscard, onClose }: Props): ReactElement {
  const { t } = useTranslation();

  function closeAndSave(): void {
    onClose();
    onSave();
  }

  return (
    <Sheet title={t('unsaved.title')} message={message} onClose={onClose}>
      <Button label={t('save')} onPress={closeAndSave} />
      <Button variant="neutral" label={t('unsaved.discard')} onPress={onDiscard} />
      <Button variant="text" size="compact" label={t('unsaved.keepEditing')} onPress={onClose} />
    </Sheet>
  );
}
