import { Screen } from '../../../src/components/ui/screen/Screen';
import { TabHeader } from '../../../src/components/ui/screen/TabHeader';

export default function TodayRoute() {
  return (
    <Screen>
      <TabHeader title="Today" />
    </Screen>
  );
}
