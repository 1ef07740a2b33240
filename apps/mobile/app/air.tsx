import { AirScreen } from '../src/components/air/AirScreen';

export default function AirRoute() {
  return <AirScreen />;
}
