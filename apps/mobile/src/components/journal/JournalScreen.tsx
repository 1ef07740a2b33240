import { useState } from 'react';

import { ExportButton } from '../export/ExportButton';
import { RoutineLog } from '../routine/RoutineLog';
import { SegmentedControl } from '../ui/controls/SegmentedControl';
import { Screen } from '../ui/screen/Screen';
import { TabHeader } from '../ui/screen/TabHeader';
import { CheckInHistory } from './CheckInHistory';

const VIEWS = [
  { value: 'check-ins', label: 'Check-ins' },
  { value: 'routine', label: 'Routine' },
] as const;

export function JournalScreen() {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('check-ins');
  return (
    <Screen isScrollable={false} testID="journal-screen">
      <TabHeader title="Journal">
        <ExportButton />
      </TabHeader>
      <SegmentedControl
        label="Journal section"
        options={VIEWS}
        value={view}
        onChange={setView}
        testID="journal"
      />
      {view === 'check-ins' ? <CheckInHistory /> : <RoutineLog />}
    </Screen>
  );
}
