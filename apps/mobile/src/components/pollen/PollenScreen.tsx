import { DetailScreen } from '../conditions/DetailScreen';
import { SkeletonCard } from '../ui/feedback/SkeletonCard';
import { PollenDetails } from './PollenDetails';

export function PollenScreen() {
  const skeleton = (
    <>
      <SkeletonCard rowCount={7} />
      <SkeletonCard rowCount={5} />
    </>
  );
  return (
    <DetailScreen title="Pollen" skeleton={skeleton} testID="pollen-screen">
      {(snapshot) => <PollenDetails snapshot={snapshot} />}
    </DetailScreen>
  );
}
