import type { Reading, ReadingKind } from '@catkin/core/ai';

import { useReadingOrigin } from '../../hooks/premium/use-reading-origin';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { AiBadge } from './AiBadge';
import { Disclosure } from './Disclosure';

const KIND_LABELS: Record<ReadingKind, string> = {
  ai_morning: 'AI reading',
  decoder: 'Explanation',
};

export function EarlierReading({ reading }: { reading: Reading }) {
  const origin = useReadingOrigin(reading);
  return (
    <Disclosure label={`${KIND_LABELS[reading.kind]} from ${origin}`} testID="earlier-reading">
      <Column gap="sm">
        <AppText>{reading.text}</AppText>
        <Row>
          <AiBadge />
        </Row>
      </Column>
    </Disclosure>
  );
}
