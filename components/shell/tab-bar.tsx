import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconGlyph } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { LARGE_TEXT_SCALE, RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';
import type { TabParams } from '@/lib/navigation';

const TAB_ICONS: Record<keyof TabParams, IconGlyph> = {
  Today: Sun,
  Exercises: PersonStanding,
  Progress: ChartNoAxesColumn,
  Settings,
};

type TabProps = Pick<BottomTabBarProps, 'navigation'> & {
  name: keyof TabParams;
  isSelected: boolean;
};

/** Memoized, so that a change of tab renders only the two that it affects. */
const Tab = memo(function Tab({ name, isSelected, navigation }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow, isWide } = useLayout();
  const color = isSelected ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      accessibilityRole="tab"
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={isWide ? [styles.sidebarTab, isSelected && styles.selected] : styles.bottomTab}
    >
      <View style={!isWide && [styles.iconPill, isSelected && styles.selected]}>
        <Icon glyph={TAB_ICONS[name]} color={color} />
      </View>
      <Text
        variant={isWide ? 'label' : 'caption'}
        color={color}
        maxFontSizeMultiplier={isNarrow ? 1.1 : LARGE_TEXT_SCALE}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

/** A bottom bar, or a sidebar in the wide layout. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isWide } = useLayout();
  const tabs = state.routes.map(({ key, name }, index) => (
    <Tab
      key={key}
      name={name as keyof TabParams}
      isSelected={index === state.index}
      navigation={navigation}
    />
  ));

  if (isWide) {
    return (
      <View style={[styles.sidebar, { paddingTop: insets.top, marginLeft: insets.left }]}>
        <View style={styles.logo}>
          <Logo />
        </View>
        <View role="tablist" style={styles.sidebarTabs}>
          {tabs}
        </View>
      </View>
    );
  }
  return (
    <View
      role="tablist"
      style={[
        styles.bottomBar,
        {
          paddingBottom: Math.max(insets.bottom - SPACING.xs, SPACING.xxs),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {tabs}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  bottomTab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: SIZES.control,
    paddingTop: SPACING.xs,
  },
  iconPill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.input,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.accentSurface },
  sidebar: {
    width: SIZES.sidebar,
    paddingHorizontal: SPACING.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  logo: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xl },
  sidebarTabs: { gap: SPACING.xxs },
  sidebarTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
  },
}));
