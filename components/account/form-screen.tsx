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
 * button moves into the content, which leaves room for a field above the keyboard.
 */
export function FormScreen({
  header,
  children,
  banner,
  links,
  primaryButton,
  secondaryButton,
}: Props): ReactElement {
  const { height, isLargeText } = useLayout();
  const isCompact = height < COMPACT_HEIGHT || isLargeText;
  return (
    <Screen
      header={header}
      footer={
        <>
          {isCompact && banner}
          {primaryButton}
          {!isCompact && secondaryButton}
        </>
      }
    >
      {children}
      {!isCompact && banner}
      {Boolean(links) && <View>{links}</View>}
      {isCompact && secondaryButton}
    </Screen>
  );
}
