import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useLayout } from '@/hooks/use-layout';

type Props = { isVisible: boolean; onToggle: () => void };

/** With large text it has no label, which would take most of the field's width. */
export function PasswordToggle({ isVisible, onToggle }: Props): ReactElement {
  const { t } = useTranslation('account');
  const { isLargeText } = useLayout();
  const icon = isVisible ? EyeOff : Eye;
  const accessibilityLabel = t(isVisible ? 'fields.hidePassword' : 'fields.showPassword');
  if (isLargeText)
    return <IconButton plain icon={icon} label={accessibilityLabel} onPress={onToggle} />;
  return (
    <Button
      variant="text"
      size="compact"
      icon={icon}
      label={t(isVisible ? 'fields.hide' : 'fields.show')}
      accessibilityLabel={accessibilityLabel}
      onPress={onToggle}
    />
  );
}
