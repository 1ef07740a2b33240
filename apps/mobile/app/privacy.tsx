import { PrivacyScreen } from '../src/components/settings/documents/PrivacyScreen';

export default function PrivacyRoute() {
  return <PrivacyScreen />;
}
