import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/app-text';
import { Icon, type IconComponent } from '../components/icon';
import { playHaptic, PressableScale } from '../motion';
import { createStyles, MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../theme';
import { useTabBarOffset } from './tab-bar-metrics';

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconComponent;
}

type FloatingTabBarProps = Pick<BottomTabBarProps, 'state' | 'navigation'> & {
  tabs: TabDefinition[];
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: TabDefinition;
  routeKey: string | undefined;
  isSelected: boolean;
}

const TabButton = memo(function TabButton(props: TabButtonProps): ReactElement {
  const { tab, routeKey, isSelected, navigation } = props;
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';

  function selectTab(): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    playHaptic('selection');
    navigation.navigate(tab.routeName);
  }

  return (
    <PressableScale
      role="tab"
      aria-label={tab.label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      onPress={selectTab}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon icon={tab.icon} size={22} color={color} />
      <AppText variant="micro" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {tab.label}
      </AppText>
    </PressableScale>
  );
});

export function FloatingTabBar({ state, navigation, tabs }: FloatingTabBarProps): ReactElement {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  return (
    <>
      <View style={[styles.backdrop, { height: bottom + sizes.tabBar / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {tabs.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            routeKey={state.routes.find((route) => route.name === tab.routeName)?.key}
            isSelected={state.routes[state.index]?.name === tab.routeName}
            navigation={navigation}
          />
        ))}
      </View>
    </>
  );
}

const BAR_RADIUS = 28;
const BAR_PADDING = 6;

const useStyles = createStyles(({ colors, shadows }) => ({
  // Fades out the content that scrolls behind the bar, so that no cut line of text shows under it.
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
    boxShadow: `0 0 16px 16px ${colors.background}`,
    pointerEvents: 'none',
  },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    padding: BAR_PADDING,
    flexDirection: 'row',
    borderRadius: BAR_RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: BAR_RADIUS - BAR_PADDING,
  },
  selectedTab: { backgroundColor: colors.primary },
}));
