import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from '../../src/components/shell/TabBar';
import { useColors } from '../../src/hooks/use-theme';

export default function TabsLayout() {
  const backgroundColor = useColors().page;
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
