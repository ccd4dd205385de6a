import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { MAX_CONTENT_WIDTH, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TABS = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'rooms', label: 'Rooms', icon: 'bed' },
  { routeName: 'learn', label: 'Learn', icon: 'book' },
  { routeName: 'relax', label: 'Relax', icon: 'headset' },
  { routeName: 'community', label: 'Community', icon: 'people' },
] as const;

export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedRouteKey = state.routes[state.index]?.key;

  function selectTab(routeKey: string): void {
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (routeKey !== selectedRouteKey && !event.defaultPrevented) {
      navigateToTab(routeKey);
    }
  }

  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <View role="tablist" style={styles.tabList}>
        {TABS.map(({ routeName, label, icon }, tabIndex) => {
          const route = state.routes.find(({ name }) => name === routeName);
          if (!route) return null;
          const isSelected = route.key === selectedRouteKey;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              // iOS has no trait for the tab role.
              accessibilityHint={`Tab ${tabIndex + 1} of ${TABS.length}`}
              // The label's size is capped, so iOS enlarges it on a long press instead.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(route.key)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon
                  name={isSelected ? icon : `${icon}-outline`}
                  color={isSelected ? 'onPastel' : 'onTabBar'}
                />
              </View>
              <AppText
                variant="small"
                color="onTabBar"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.tabBar,
  },
  tabList: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 3 },
  indicator: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
