import { Stack } from 'expo-router';

import { useColors } from '../../src/hooks/use-theme';

/** A screen opened by a link or an alert has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  const backgroundColor = useColors().page;
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
}
