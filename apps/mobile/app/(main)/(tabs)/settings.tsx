import { Screen } from '../../../src/components/ui/screen/Screen';
import { TabHeader } from '../../../src/components/ui/screen/TabHeader';

export default function SettingsRoute() {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  );
}
