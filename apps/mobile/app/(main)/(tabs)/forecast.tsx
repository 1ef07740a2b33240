import { Screen } from '../../../src/components/ui/screen/Screen';
import { TabHeader } from '../../../src/components/ui/screen/TabHeader';

export default function ForecastRoute() {
  return (
    <Screen>
      <TabHeader title="Forecast" />
    </Screen>
  );
}
