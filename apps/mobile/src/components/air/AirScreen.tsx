import { DetailScreen } from '../conditions/DetailScreen';
import { Skeleton } from '../ui/feedback/Skeleton';
import { SkeletonCard } from '../ui/feedback/SkeletonCard';
import { AirDetails } from './AirDetails';

export function AirScreen() {
  const skeleton = (
    <>
      <Skeleton height={150} radius="hero" />
      <SkeletonCard rowCount={7} />
      <SkeletonCard rowCount={4} />
    </>
  );
  return (
    <DetailScreen title="Air" skeleton={skeleton} testID="air-screen">
      {(snapshot) => <AirDetails snapshot={snapshot} />}
    </DetailScreen>
  );
}
