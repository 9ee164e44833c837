import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  DURATIONS_MS,
  RADII,
  SHORT_LAYOUT_HEIGHT,
  SIZES,
  SPACING,
} from '@/constants/design-tokens';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { useLayout } from '@/hooks/use-layout';
import { useSamePointGuard } from '@/hooks/use-repeat-guard';
import { createStylesHook } from '@/hooks/use-theme';

import { ActionFailureBanner } from './action-failure-banner';
import type { IconGlyph } from './icon';
import { IconTile, type IconTileTone } from './icon-tile';
import { Text } from './text';

type Props = {
  title: string;
  /** Called for a tap on the scrim and for Android's Back. */
  onClose: () => void;
  message?: ReactNode;
  icon?: IconGlyph;
  tone?: IconTileTone;
  /** These or `footer` must include a visible control that closes the sheet. */
  children: ReactNode;
  /** Fixed below `children`, for a sheet that is long enough to scroll. */
  footer?: ReactNode;
};

const SLIDE_DISTANCE = 96;

function OpenSheet({ title, onClose, message, icon, tone, children, footer }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, isLargeText } = useLayout();
  const isShort = height < SHORT_LAYOUT_HEIGHT;
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  const scrollViewRef = useRef<ScrollView>(null);
  // A new `title` means new content, which starts at offset 0.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [title]);
  const handleScrimPress = useSamePointGuard(onClose);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}>
        <Animated.View style={[styles.scrim, scrimStyle]} />
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleScrimPress}
          style={styles.scrimTarget}
        />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
          <ScrollView
            ref={scrollViewRef}
            bounces={false}
            contentContainerStyle={[
              styles.content,
              isShort && styles.shortContent,
              { paddingBottom: footer ? SPACING.xs : paddingBottom },
            ]}
          >
            <View style={styles.header}>
              {icon && !isLargeText && !isShort && <IconTile large icon={icon} tone={tone} />}
              <Text role="heading" variant={isLargeText ? 'heading' : 'title'} centered>
                {title}
              </Text>
              {message !== undefined && (
                <Text centered style={styles.message}>
                  {message}
                </Text>
              )}
            </View>
            {children}
          </ScrollView>
          {Boolean(footer) && (
            <View
              style={[
                styles.footer,
                (isShort || isLargeText) && styles.separatedFooter,
                { paddingBottom },
              ]}
            >
              {footer}
            </View>
          )}
        </Animated.View>
        <ActionFailureBanner />
      </View>
    </Modal>
  );
}

/**
 * Open while it is mounted and its screen is focused. iOS presents one modal at a time: to change
 * sheets, change the content.
 */
export function Sheet(props: Props): ReactElement | null {
  return useIsScreenFocused() ? <OpenSheet {...props} /> : null;
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  scrimTarget: { position: 'absolute', inset: 0 },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.formWidth,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxl },
  shortContent: { paddingTop: SPACING.lg },
  separatedFooter: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  message: { maxWidth: '100%' },
  header: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
}));
