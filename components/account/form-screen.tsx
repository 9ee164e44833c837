import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { useLayout } from '@/hooks/use-layout';

type Props = {
  header: ReactNode;
  children: ReactNode;
  banner?: ReactNode;
  links?: ReactNode;
  primaryButton: ReactNode;
  secondaryButton?: ReactNode;
};

/** Below this window height, an account form scrolls even without the keyboard. */
const COMPACT_HEIGHT = 740;

/**
 * Where the form scrolls, the banner moves beside the button that caused it, and the secondary
 * button moves into the content. With large text, a fixed footer would cover a field's error. In
 * landscape the footer scrolls, and would follow the secondary button.
 */
export function FormScreen({
  header,
  children,
  banner,
  links,
  primaryButton,
  secondaryButton,
}: Props): ReactElement {
  const { height, isLandscape, isLargeText } = useLayout();
  const isCompact = isLargeText || height < COMPACT_HEIGHT;
  const hasInlineActions = isLargeText || (isCompact && isLandscape);
  const mainActions = (
    <>
      {isCompact && banner}
      {primaryButton}
      {!isCompact && secondaryButton}
    </>
  );
  return (
    <Screen header={header} footer={!hasInlineActions && mainActions}>
      {children}
      {!isCompact && banner}
      {hasInlineActions && mainActions}
      {Boolean(links) && <View>{links}</View>}
      {isCompact && secondaryButton}
    </Screen>
  );
}
