import { ForecastScreen } from '../../src/components/forecast/ForecastScreen';

export default function ForecastRoute() {
  return <ForecastScreen />;
}
