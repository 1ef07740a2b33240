import { summarizeAllergens } from '../../format/forecast/outlook-text';
import { usePlaceAndTime } from '../../hooks/forecast/use-place-and-time';
import { useApp } from '../../hooks/use-app';
import { usePullToRefresh } from '../../hooks/use-conditions';
import { useSetting } from '../../hooks/use-settings';
import { refreshPollenMaps } from '../../services/pollen-map/pollen-maps';
import { ConditionsGate } from '../conditions/ConditionsGate';
import { WeekOutlookCard } from '../insights/WeekOutlookCard';
import { SkeletonCard } from '../ui/feedback/SkeletonCard';
import { Deferred } from '../ui/screen/Deferred';
import { Screen } from '../ui/screen/Screen';
import { TabHeader } from '../ui/screen/TabHeader';
import { PollenMapCard } from './map/PollenMapCard';
import { OutlookCard } from './outlook/OutlookCard';

export function ForecastScreen() {
  const app = useApp();
  const subtitle = usePlaceAndTime(summarizeAllergens(useSetting('allergens')));
  const { isRefreshing, onRefresh } = usePullToRefresh();

  function refreshAll() {
    onRefresh();
    void refreshPollenMaps(app, 'retry');
  }

  const cardSkeleton = <SkeletonCard rowCount={5} />;
  return (
    <Screen refresh={{ isRefreshing, onRefresh: refreshAll }} testID="forecast-screen">
      <TabHeader title="Forecast" subtitle={subtitle} />
      <ConditionsGate skeleton={cardSkeleton}>
        {(snapshot) => (
          <>
            <OutlookCard snapshot={snapshot} />
            <Deferred fallback={cardSkeleton}>
              <WeekOutlookCard snapshot={snapshot} />
            </Deferred>
          </>
        )}
      </ConditionsGate>
      <Deferred fallback={cardSkeleton}>
        <PollenMapCard />
      </Deferred>
    </Screen>
  );
}
