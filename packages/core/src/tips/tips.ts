import { isUnhealthyAqi } from '../air';
import type { ConditionsSnapshot } from '../conditions';
import { listWeatherFactors } from '../grade';
import { getWindowsVerdict } from '../outdoors';
import { isStormLikely } from '../weather';

export type Tip =
  | 'limitExertion'
  | 'avoidStorms'
  | 'avoidWind'
  | 'closeWindows'
  | 'openWindows'
  | 'rinseOff'
  | 'dryLaundryIndoors'
  | 'wearSunglasses'
  | 'washBedding';

const MAX_TIP_COUNT = 3;
const MAX_LOW_UPI = 2;

/** The tips that fit the day, most important first. Stale data gives only general tips. */
export function selectTips(snapshot: ConditionsSnapshot): Tip[] {
  if (snapshot.stale) return ['rinseOff', 'dryLaundryIndoors', 'wearSunglasses'];

  const { aqi, weather, topAllergen } = snapshot;
  const mayHavePollen = topAllergen?.upi !== 0;
  const hasElevatedPollen = topAllergen !== null && topAllergen.upi > MAX_LOW_UPI;
  const hasUnhealthyAir = isUnhealthyAqi(aqi.overall);
  const isWindy = listWeatherFactors(weather).some(
    ({ kind, penalty }) => kind === 'wind' && penalty > 0,
  );

  const candidates: [Tip, isApplicable: boolean][] = [
    ['limitExertion', hasUnhealthyAir],
    ['avoidStorms', mayHavePollen && isStormLikely(weather.stormProb)],
    ['avoidWind', mayHavePollen && isWindy],
    ['closeWindows', hasElevatedPollen || hasUnhealthyAir],
    ['openWindows', getWindowsVerdict(snapshot).answer === 'yes'],
    ['rinseOff', mayHavePollen],
    ['dryLaundryIndoors', hasElevatedPollen || topAllergen === null],
    ['wearSunglasses', mayHavePollen],
    ['washBedding', !mayHavePollen],
  ];
  return candidates
    .flatMap(([tip, isApplicable]) => (isApplicable ? [tip] : []))
    .slice(0, MAX_TIP_COUNT);
}
