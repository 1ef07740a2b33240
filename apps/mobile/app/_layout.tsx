import { Stack } from 'expo-router';

import { AlertTapHandler } from '../src/components/alerts/AlertTapHandler';
import { UpgradeSheetHost } from '../src/components/premium/UpgradeSheetHost';
import { Snackbar } from '../src/components/ui/feedback/Snackbar';
import { useSetting } from '../src/hooks/use-settings';
import { useColors } from '../src/hooks/use-theme';

export default function RootLayout() {
  const isOnboarded = useSetting('onboarded');
  const backgroundColor = useColors().page;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <AlertTapHandler />
      <UpgradeSheetHost />
      <Snackbar />
    </>
  );
}
