import { AlertsScreen } from '../src/components/alerts/AlertsScreen';

export default function AlertsRoute() {
  return <AlertsScreen />;
}
