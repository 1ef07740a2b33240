import { SettingsScreen } from '../../src/components/settings/SettingsScreen';

export default function SettingsRoute() {
  return <SettingsScreen />;
}
