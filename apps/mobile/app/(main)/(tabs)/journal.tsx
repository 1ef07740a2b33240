import { Screen } from '../../../src/components/ui/screen/Screen';
import { TabHeader } from '../../../src/components/ui/screen/TabHeader';

export default function JournalRoute() {
  return (
    <Screen>
      <TabHeader title="Journal" />
    </Screen>
  );
}
