import { Screen } from '../../../src/components/ui/screen/Screen';
import { TabHeader } from '../../../src/components/ui/screen/TabHeader';

export default function InsightsRoute() {
  return (
    <Screen>
      <TabHeader title="Insights" />
    </Screen>
  );
}
