import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

type Props = { title: string; children: ReactNode };

export function FormHeading({ title, children }: Props): ReactElement {
  const { isLargeText, isNarrow } = useLayout();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant={isLargeText || isNarrow ? 'subtitle' : 'title'}>
        {title}
      </Text>
      <Text>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xxs, paddingBottom: SPACING.xxs },
});
