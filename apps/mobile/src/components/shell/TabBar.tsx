import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { SPACING, TAB_BAR_HEIGHT } from '../../constants/layout';
import { useLayoutMode } from '../../hooks/use-layout';
import { createStylesHook } from '../../hooks/use-theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/controls/Touchable';
import { Icon } from '../ui/Icon';
import { Deferred } from '../ui/screen/Deferred';

export const TABS = [
  { routeName: 'index', title: 'Today', icon: 'sunny' },
  { routeName: 'forecast', title: 'Forecast', icon: 'partly-sunny' },
  { routeName: 'journal', title: 'Journal', icon: 'calendar' },
  { routeName: 'insights', title: 'Insights', icon: 'stats-chart' },
  { routeName: 'settings', title: 'Settings', icon: 'settings' },
] as const;

/** On a cover screen, Today takes the bar's space and only the bottom inset remains. */
export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const activeRouteName = state.routes[state.index]?.name;
  if (useLayoutMode() === 'glance' && activeRouteName === 'index')
    return <View style={{ height: insets.bottom }} />;

  const safeArea = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, safeArea]}>
      <Deferred fallback={<View style={styles.tab} />}>
        {TABS.map(({ routeName, title, icon }) => {
          const route = state.routes.find(({ name }) => name === routeName);
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={title}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => route && navigateToTab(route.key)}
              style={styles.tab}
              testID={`tab-${title.toLowerCase()}`}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
              <AppText
                variant={isActive ? 'captionStrong' : 'caption'}
                color={color}
                allowFontScaling={false}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </Deferred>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
}));
