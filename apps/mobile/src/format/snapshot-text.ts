import { isUnhealthyAqi } from '@catkin/core/air';
import {
  getScoreInputs,
  type ConditionsSnapshot,
  type DailySnapshot,
} from '@catkin/core/conditions';
import {
  listWeatherFactors,
  SCORE_PARTS,
  type Grade,
  type ScorePartKind,
} from '@catkin/core/grade';
import {
  findTopAllergen,
  getAllergenLevel,
  getPollenType,
  type Allergen,
} from '@catkin/core/pollen';

import { formatWeekday } from './dates';
import { ALLERGEN_LABELS, formatUpi, getShortAqiLabel, getUpiLabel } from './labels';
import { capitalize, joinWords } from './text';

const MIN_NOTABLE_UPI = 3;

/** "grass and oak" */
export function formatAllergens(allergens: readonly Allergen[]): string {
  return joinWords(allergens.map((allergen) => ALLERGEN_LABELS[allergen].toLowerCase()));
}

/** "a D", "an A+". */
export function formatGradeWithArticle(grade: Grade): string {
  return `${grade.startsWith('A') || grade === 'F' ? 'an' : 'a'} ${grade}`;
}

/** "Grass 4 High" */
export function formatTopPollen(snapshot: DailySnapshot): string {
  const top = findTopAllergen(snapshot, snapshot.allergens);
  if (!top) return 'No pollen data';
  const text =
    top.upi === 0
      ? 'None of your pollens'
      : `${ALLERGEN_LABELS[top.allergen]} ${formatUpi(top.upi)}`;
  return snapshot.estimated ? `${text} (estimate)` : text;
}

/** "AQI 62 · Moderate" */
export function formatAqi(aqi: number | null): string {
  return aqi === null ? 'No air data' : `AQI ${aqi} · ${getShortAqiLabel(aqi)}`;
}

export function listMissingParts(snapshot: DailySnapshot): ScorePartKind[] {
  const inputs = getScoreInputs(snapshot);
  return SCORE_PARTS.filter((kind) => inputs[kind] === null);
}

/** Sentences that say where the pollen behind the grade is not a direct reading. */
export function listPollenCaveats(snapshot: DailySnapshot): string[] {
  const caveats = snapshot.estimated ? ["This day's pollen is an estimate."] : [];
  const unreported = snapshot.allergens.filter(
    (allergen) => getAllergenLevel(snapshot, allergen)?.usesTypeValue,
  );
  if (unreported.length === 0) return caveats;

  const types = formatAllergens([...new Set(unreported.map(getPollenType))]);
  const verb = unreported.length === 1 ? "isn't" : "aren't";
  return [
    ...caveats,
    `${capitalize(formatAllergens(unreported))} ${verb} reported here, so the ${types} level is used.`,
  ];
}

function formatStaleHeadline({ topAllergen, localDate }: ConditionsSnapshot): string {
  const weekday = formatWeekday(localDate);
  if (!topAllergen || topAllergen.upi === 0) return `Last reading from ${weekday}`;
  const level = getUpiLabel(topAllergen.upi).toLowerCase();
  return `${ALLERGEN_LABELS[topAllergen.allergen]} was ${level} on ${weekday}`;
}

/** The day in a few words. Never calls a day good when the air is unhealthy or data is missing. */
export function formatHeadline(snapshot: ConditionsSnapshot): string {
  const { stale, topAllergen, grade, aqi, weather } = snapshot;
  if (stale) return formatStaleHeadline(snapshot);
  if (isUnhealthyAqi(aqi.overall))
    return `The air is ${getShortAqiLabel(aqi.overall).toLowerCase()}`;
  if (snapshot.sources.pollen.status === 'not_covered') return 'No pollen data here';
  if (!grade || !topAllergen) return 'No grade right now';
  if (topAllergen.upi === 0) return 'None of your pollens today';

  const hasWeatherPenalty = listWeatherFactors(weather).some(({ penalty }) => penalty > 0);
  if (topAllergen.upi < MIN_NOTABLE_UPI && grade.startsWith('A') && !hasWeatherPenalty) {
    return 'An easy day to be outside';
  }
  return `${ALLERGEN_LABELS[topAllergen.allergen]} is ${getUpiLabel(topAllergen.upi).toLowerCase()} today`;
}
