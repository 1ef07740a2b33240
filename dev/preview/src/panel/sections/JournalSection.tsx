import { Button } from '@catkin/mobile/src/components/ui/controls/Button';
import { Row } from '@catkin/mobile/src/components/ui/Row';
import { useApp } from '@catkin/mobile/src/hooks/use-app';
import { reportFailure } from '@catkin/mobile/src/services/snackbar';
import { useState } from 'react';
import { useStore } from 'zustand';

import { DISK_MODES } from '../../fakes/FakeDisk';
import { seedJournal } from '../../sample-journal/seed-journal';
import { ModePicker, PanelSection, type SectionProps } from '../PanelSection';

const DAY_COUNTS = [10, 20, 90, 365, 3650];

export function JournalSection({ fakes: { disk } }: SectionProps) {
  const diskMode = useStore(disk.state, (state) => state.mode);
  const app = useApp();
  const [pendingDayCount, setPendingDayCount] = useState<number | null>(null);

  async function seedDays(dayCount: number) {
    setPendingDayCount(dayCount);
    await reportFailure(app, seedJournal(app, dayCount), "Couldn't write the sample journal.");
    setPendingDayCount(null);
  }

  return (
    <PanelSection title="Journal" subtitle="A sample overwrites that many days, ending yesterday.">
      <Row canWrap>
        {DAY_COUNTS.map((dayCount) => (
          <Button
            key={dayCount}
            label={`${dayCount} days`}
            variant="secondary"
            isBusy={dayCount === pendingDayCount}
            onPress={() => void seedDays(dayCount)}
            testID={`dev-seed-${dayCount}`}
          />
        ))}
      </Row>
      <ModePicker
        name="disk"
        modes={DISK_MODES}
        value={diskMode}
        onChange={(mode) => disk.state.setState({ mode })}
      />
    </PanelSection>
  );
}
