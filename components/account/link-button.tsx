import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES } from '@/constants/design-tokens';

type Props = { label: string; onPress: () => void };

/** A text button without side padding, so that its label aligns with the fields above it. */
export function LinkButton({ label, onPress }: Props): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="label" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZES.target,
  },
});
