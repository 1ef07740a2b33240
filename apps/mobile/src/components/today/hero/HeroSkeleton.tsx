import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Skeleton } from '../../ui/feedback/Skeleton';
import { Row } from '../../ui/Row';
import { RING_SIZES } from './GradeHero';

export function HeroSkeleton() {
  return (
    <Card
      tone="none"
      accessible
      role="progressbar"
      aria-label="Loading today's grade"
      testID="grade-loading"
    >
      <Row gap="lg">
        <Skeleton height={RING_SIZES.regular} width={RING_SIZES.regular} radius="pill" />
        <Column gap="sm" isFlexible>
          <Skeleton height={44} />
          <Skeleton height={14} />
          <Skeleton height={14} />
          <Skeleton height={14} width="60%" />
        </Column>
      </Row>
      <Row>
        <Skeleton height={88} radius="control" />
        <Skeleton height={88} radius="control" />
        <Skeleton height={88} radius="control" />
      </Row>
    </Card>
  );
}
