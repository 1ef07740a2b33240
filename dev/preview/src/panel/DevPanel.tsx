import { MeasuredRoot } from '@catkin/mobile/src/components/shell/MeasuredRoot';
import { ThemeRoot } from '@catkin/mobile/src/components/shell/ThemeRoot';
import { IconButton } from '@catkin/mobile/src/components/ui/controls/IconButton';
import { Screen } from '@catkin/mobile/src/components/ui/screen/Screen';
import { TabHeader } from '@catkin/mobile/src/components/ui/screen/TabHeader';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Fakes } from '../fakes/create-fakes';
import { AlertsSection } from './sections/AlertsSection';
import { BillingSection } from './sections/BillingSection';
import { ClockSection } from './sections/ClockSection';
import { HealthSection } from './sections/HealthSection';
import { JournalSection } from './sections/JournalSection';
import { LocationSection } from './sections/LocationSection';
import { NetworkSection } from './sections/NetworkSection';
import { WidgetsSection } from './sections/WidgetsSection';

export function DevPanel({ fakes, onClose }: { fakes: Fakes; onClose: () => void }) {
  return (
    <Modal onRequestClose={onClose}>
      <SafeAreaProvider>
        <ThemeRoot>
          <MeasuredRoot>
            <Screen testID="dev-panel">
              <TabHeader
                title="Dev panel"
                subtitle="Controls the fakes. It is not part of the app."
              >
                <IconButton
                  icon="close"
                  label="Close the dev panel"
                  onPress={onClose}
                  testID="dev-panel-close"
                />
              </TabHeader>
              <NetworkSection fakes={fakes} />
              <ClockSection fakes={fakes} />
              <LocationSection fakes={fakes} />
              <BillingSection fakes={fakes} />
              <HealthSection fakes={fakes} />
              <JournalSection fakes={fakes} />
              <AlertsSection fakes={fakes} />
              <WidgetsSection fakes={fakes} />
            </Screen>
          </MeasuredRoot>
        </ThemeRoot>
      </SafeAreaProvider>
    </Modal>
  );
}
