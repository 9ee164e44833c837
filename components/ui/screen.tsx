import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHORT_LAYOUT_HEIGHT, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';

type Props = {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Scrolls with the content at full width, under the status bar: it applies the top inset. */
  hero?: ReactNode;
  /** The main actions, fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** A tab's screen: wider, and clear of the tab bar instead of the home indicator. */
  isTab?: boolean;
  /** False when `children` holds its own list. */
  scrolls?: boolean;
  maxWidth?: number;
};

/** Below these window heights, the footer scrolls with the content, except on a tab. */
const FIXED_FOOTER_MIN_HEIGHT = { regularText: 480, largeText: SHORT_LAYOUT_HEIGHT };

export function Screen({
  children,
  header,
  hero,
  footer,
  isTab = false,
  scrolls = true,
  maxWidth = isTab ? SIZES.contentWidth : SIZES.formWidth,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, isLargeText, isWide } = useLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isHeroScrolled, setIsHeroScrolled] = useState(false);

  const bottomInset = isTab && !isWide ? 0 : insets.bottom;
  const paddingBottom = Math.max(bottomInset, SPACING.sm);
  const canFixFooter = height >= FIXED_FOOTER_MIN_HEIGHT[isLargeText ? 'largeText' : 'regularText'];
  const isFooterFixed = Boolean(footer) && (isTab || canFixFooter || !scrolls);
  // A tab's content overflows only in a short window or with large text.
  const isFooterSeparated = !isTab || isLargeText || height < SHORT_LAYOUT_HEIGHT;
  const columnStyle = [styles.column, { maxWidth }];
  const actions = <View style={[columnStyle, styles.actions, { paddingBottom }]}>{footer}</View>;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: hero ? 0 : insets.top,
          paddingLeft: isTab && isWide ? 0 : insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {scrolls ? (
        <KeyboardAwareScrollView
          bottomOffset={(isFooterFixed ? footerHeight : 0) + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
          onScroll={
            hero
              ? ({ nativeEvent }) => setIsHeroScrolled(nativeEvent.contentOffset.y > 0)
              : undefined
          }
        >
          {hero}
          <View
            style={[
              columnStyle,
              styles.content,
              !footer && { paddingBottom: bottomInset + SPACING.lg },
            ]}
          >
            {children}
          </View>
          {Boolean(footer) && !isFooterFixed && actions}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.listContent, { maxWidth }]}>{children}</View>
      )}
      {isHeroScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
      {isFooterFixed && (
        <KeyboardStickyView offset={{ opened: paddingBottom - SPACING.sm }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={isFooterSeparated && styles.footer}
          >
            {actions}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
  scrollContent: { flexGrow: 1 },
  column: { alignSelf: 'center', width: '100%', paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.sm, paddingTop: SPACING.xxs, paddingBottom: SPACING.sm },
  listContent: { flex: 1, alignSelf: 'center', width: '100%' },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  actions: { gap: SPACING.xs, paddingTop: SPACING.sm },
}));
