import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/design-tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';

type Props = {
  icon: IconGlyph;
  message: string;
  title?: string;
  /** `warning` is for permissions, connectivity and failures, and is announced. */
  tone?: 'warning' | 'info';
  /** Actions, below the text. */
  children?: ReactNode;
};

export function Banner({ icon, message, title, tone = 'warning', children }: Props): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const isWarning = tone === 'warning';
  useAnnouncement(isWarning ? (title ?? message) : undefined);
  return (
    <View style={[styles.banner, styles[tone]]}>
      <View accessible role={isWarning ? 'alert' : undefined} style={styles.row}>
        {!isLargeText && <Icon glyph={icon} color={isWarning ? 'warningText' : 'accentText'} />}
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="label" color={isWarning ? 'warningText' : 'textPrimary'}>
              {title}
            </Text>
          )}
          <Text
            variant={isWarning ? 'body' : 'footnote'}
            color={isWarning ? 'warningText' : 'textBody'}
          >
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.button, borderWidth: 1 },
  warning: { borderColor: colors.warningBorder, backgroundColor: colors.warningSurface },
  info: { borderColor: colors.figureBackground, backgroundColor: colors.figureBackground },
  row: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
}));
