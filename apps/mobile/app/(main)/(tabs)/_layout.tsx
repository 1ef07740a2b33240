import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../../src/components/ui/Icon';
import { SPACING, TAB_BAR_HEIGHT } from '../../../src/constants/layout';
import { TYPOGRAPHY } from '../../../src/constants/typography';
import { useLayoutMode } from '../../../src/hooks/use-layout';
import { useColors } from '../../../src/hooks/use-theme';

const TABS = [
  { name: 'index', id: 'today', title: 'Today', icon: 'sunny' },
  { name: 'forecast', id: 'forecast', title: 'Forecast', icon: 'partly-sunny' },
  { name: 'journal', id: 'journal', title: 'Journal', icon: 'calendar' },
  { name: 'insights', id: 'insights', title: 'Insights', icon: 'stats-chart' },
  { name: 'settings', id: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export default function TabsLayout() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isGlance = useLayoutMode() === 'glance';
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.page },
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...TYPOGRAPHY.captionStrong,
          marginHorizontal: -SPACING.xs,
          maxWidth: undefined,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      }}
    >
      {TABS.map(({ name, id, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarButtonTestID: `tab-${id}`,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={22}
                color={focused ? 'accent' : 'secondaryText'}
              />
            ),
            ...(isGlance && name === 'index' && { tabBarStyle: { display: 'none' } }),
          }}
        />
      ))}
    </Tabs>
  );
}
