import type { ConditionsSnapshot } from '@catkin/core/conditions';

import { AirDetails } from '../air/AirDetails';
import { PollenDetails } from '../pollen/PollenDetails';
import { SegmentedControl } from '../ui/controls/SegmentedControl';
import { Screen } from '../ui/screen/Screen';

export type DetailsTopic = 'pollen' | 'air';

const TOPICS = [
  { value: 'pollen', label: 'Pollen' },
  { value: 'air', label: 'Air' },
] as const;

interface DetailsColumnProps {
  snapshot: ConditionsSnapshot;
  topic: DetailsTopic;
  onChangeTopic: (topic: DetailsTopic) => void;
}

/** The right half of an unfolded phone. */
export function DetailsColumn({ snapshot, topic, onChangeTopic }: DetailsColumnProps) {
  return (
    <Screen testID="details-column">
      <SegmentedControl
        label="Details"
        options={TOPICS}
        value={topic}
        onChange={onChangeTopic}
        testID="details"
      />
      {topic === 'pollen' ? (
        <PollenDetails snapshot={snapshot} />
      ) : (
        <AirDetails snapshot={snapshot} />
      )}
    </Screen>
  );
}
