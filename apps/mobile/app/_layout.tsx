import { Stack } from 'expo-router';

import { AlertTapHandler } from '../src/components/alerts/AlertTapHandler';
import { UpgradeSheetHost } from '../src/components/premium/UpgradeSheetHost';
import { Snackbar } from '../src/components/ui/feedback/Snackbar';
import { Deferred } from '../src/components/ui/screen/Deferred';
import { useSetting } from '../src/hooks/use-settings';
import { useColors } from '../src/hooks/use-theme';

/** A screen opened by a link or an alert has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

const ONBOARDED_ROUTE_NAMES = [
  '(tabs)',
  'about-data',
  'air',
  'alerts',
  'allergens',
  'check-in',
  'location',
  'pollen',
  'privacy',
];

export default function RootLayout() {
  const isOnboarded = useSetting('onboarded');
  const backgroundColor = useColors().page;
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}>
        <Stack.Protected guard={isOnboarded}>
          {ONBOARDED_ROUTE_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <Deferred>
        <AlertTapHandler />
        <UpgradeSheetHost />
        <Snackbar />
      </Deferred>
    </>
  );
}
