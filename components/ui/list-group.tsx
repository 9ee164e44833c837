import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';

import { Card } from './card';
import { Text } from './text';

type Props = { title?: string; children: ReactNode };

/** A card of rows with a separator between them. */
export function ListGroup({ title, children }: Props): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="footnoteStrong" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card flush>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separated}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.xs },
  title: { paddingHorizontal: SPACING.xxs, paddingTop: SPACING.xxs },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
