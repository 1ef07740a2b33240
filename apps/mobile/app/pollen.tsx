import { PollenScreen } from '../src/components/pollen/PollenScreen';

export default function PollenRoute() {
  return <PollenScreen />;
}
