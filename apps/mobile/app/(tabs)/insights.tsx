import { InsightsScreen } from '../../src/components/insights/InsightsScreen';

export default function InsightsRoute() {
  return <InsightsScreen />;
}
