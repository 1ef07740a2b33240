import { POLLUTANTS } from '@catkin/core/air';
import type { ConditionsSnapshot } from '@catkin/core/conditions';

import { ExplainAirCard } from '../ai/ExplainAirCard';
import { MissingSourceState } from '../conditions/MissingSourceState';
import { Deferred } from '../ui/screen/Deferred';
import { AqiHero } from './AqiHero';
import { HourlyAqiCard } from './HourlyAqiCard';
import { PollutantsCard } from './PollutantsCard';

export function AirDetails({ snapshot }: { snapshot: ConditionsSnapshot }) {
  const { aqi, stale } = snapshot;
  const hasPollutantData = POLLUTANTS.some((pollutant) => aqi[pollutant] !== null);
  return (
    <>
      {aqi.overall === null ? (
        <MissingSourceState snapshot={snapshot} source="air" />
      ) : (
        <AqiHero aqi={aqi.overall} snapshot={snapshot} />
      )}
      {hasPollutantData && <PollutantsCard airQuality={aqi} isStale={stale} />}
      <Deferred>
        <HourlyAqiCard snapshot={snapshot} />
        <ExplainAirCard snapshot={snapshot} />
      </Deferred>
    </>
  );
}
