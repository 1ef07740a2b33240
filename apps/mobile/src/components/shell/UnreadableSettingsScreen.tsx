import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useApp } from '../../hooks/use-app';
import { loadApp, resetSettings } from '../../services/lifecycle/load-app';
import { Button } from '../ui/controls/Button';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Screen } from '../ui/screen/Screen';

export function UnreadableSettingsScreen() {
  const app = useApp();
  return (
    <SafeAreaProvider>
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title="Your settings can't be read"
          text="They may come from a newer version of Catkin. Your journal is stored separately and stays as it is, even if you set Catkin up again."
          action={{ label: 'Retry', onPress: () => void loadApp(app) }}
        />
        <Button label="Set up again" variant="plain" onPress={() => void resetSettings(app)} />
      </Screen>
    </SafeAreaProvider>
  );
}
