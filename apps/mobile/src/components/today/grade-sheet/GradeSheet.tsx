import { getScoreInputs, type ConditionsSnapshot } from '@catkin/core/conditions';
import { listScoreParts } from '@catkin/core/grade';

import { listMissingParts } from '../../../format/snapshot-text';
import { joinWords } from '../../../format/text';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { Sheet } from '../../ui/sheets/Sheet';
import { GradeScale } from './GradeScale';
import { ScorePartCard } from './ScorePartCard';

interface GradeSheetProps {
  title: string;
  snapshot: ConditionsSnapshot;
  onClose: () => void;
}

export function GradeSheet({ title, snapshot, onClose }: GradeSheetProps) {
  const { score } = snapshot;
  return (
    <Sheet title={title} onClose={onClose} testID="grade-sheet">
      <AppText color="secondaryText">
        {score === null
          ? `A grade needs pollen, air and weather. Without ${joinWords(listMissingParts(snapshot))} data, the day could look better than it is.`
          : `This day keeps ${score} of its 100 points.`}
      </AppText>
      {score !== null && <GradeScale score={score} isStale={snapshot.stale} />}
      <Column gap="sm">
        {listScoreParts(getScoreInputs(snapshot)).map((part) => (
          <ScorePartCard key={part.kind} part={part} snapshot={snapshot} />
        ))}
      </Column>
    </Sheet>
  );
}
