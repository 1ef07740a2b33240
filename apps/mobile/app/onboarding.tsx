import { Screen } from '../src/components/ui/screen/Screen';
import { TabHeader } from '../src/components/ui/screen/TabHeader';

export default function OnboardingRoute() {
  return (
    <Screen>
      <TabHeader title="Welcome" />
    </Screen>
  );
}
