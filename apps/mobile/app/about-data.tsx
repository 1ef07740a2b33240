import { AboutDataScreen } from '../src/components/settings/documents/AboutDataScreen';

export default function AboutDataRoute() {
  return <AboutDataScreen />;
}
