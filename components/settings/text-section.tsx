import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';

type Props = { title: string; paragraphs: readonly string[] };

export function TextSection({ title, paragraphs }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.xs } });
