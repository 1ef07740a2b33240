import { JournalScreen } from '../../src/components/journal/JournalScreen';

export default function JournalRoute() {
  return <JournalScreen />;
}
