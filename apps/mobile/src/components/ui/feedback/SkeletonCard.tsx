import { Card } from '../Card';
import { Skeleton } from './Skeleton';

/** A loading card with a title and `rowCount` rows. */
export function SkeletonCard({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <Card accessible role="progressbar" aria-label="Loading">
      <Skeleton height={22} width="40%" />
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={22} />
      ))}
    </Card>
  );
}
