import { getScoreInputs, type DailySnapshot } from '@catkin/core/conditions';
import type { LocalDate } from '@catkin/core/dates';
import { computeScore, getGrade } from '@catkin/core/grade';
import { MAX_UPI, type Allergen } from '@catkin/core/pollen';
import { buildForecastDay } from '@catkin/core/testing';

import { getNoise } from './noise';

export interface SampleDay {
  localDate: LocalDate;
  /** Days before the journal's last date. Values depend only on this, not on the calendar. */
  ageDays: number;
  /** The instant of the day's check-in. */
  loggedAt: string;
}

export interface SampleProfile {
  locationLabel: string;
  allergens: Allergen[];
}

interface Season {
  peakAgeDays: number;
  widthDays: number;
  peakUpi: number;
}

const YEAR_DAYS = 365;
const PM25_PER_AQI_POINT = 0.18;

const SEASONS = {
  grass: { peakAgeDays: 8, widthDays: 62, peakUpi: 3.2 },
  oak: { peakAgeDays: 26, widthDays: 24, peakUpi: 3.6 },
  birch: { peakAgeDays: 44, widthDays: 18, peakUpi: 2.8 },
  juniper: { peakAgeDays: 84, widthDays: 26, peakUpi: 3.6 },
  ragweed: { peakAgeDays: 200, widthDays: 34, peakUpi: 3.8 },
} satisfies Partial<Record<Allergen, Season>>;

/** A yearly bell curve, modulated by a nine-day weather cycle and daily noise. */
function computeUpi(ageDays: number, { peakAgeDays, widthDays, peakUpi }: Season): number {
  const offsetDays = Math.abs((ageDays % YEAR_DAYS) - peakAgeDays);
  const distanceDays = Math.min(offsetDays, YEAR_DAYS - offsetDays);
  const seasonalUpi = peakUpi * Math.exp(-((distanceDays / widthDays) ** 2));
  const weatherFactor = 0.45 * Math.sin(ageDays * 0.7 + peakAgeDays);
  const noiseFactor = 0.4 * (getNoise(ageDays, peakAgeDays) - 0.5);
  return Math.min(MAX_UPI, Math.round(seasonalUpi * (1 + weatherFactor + noiseFactor)));
}

function buildAirAndWeather(ageDays: number): Pick<DailySnapshot, 'aqi' | 'weather'> {
  const getInteger = (channel: number, min: number, max: number) =>
    Math.round(min + getNoise(ageDays, channel) * (max - min));
  const subAqi = { pm25: getInteger(1, 18, 50), o3: getInteger(2, 20, 72), no2: 12, so2: 2, co: 3 };
  const isStormy = getNoise(ageDays, 3) < 0.1;
  const pressureChangeHpa = isStormy ? -7 : getInteger(4, 0, 6) - 3;
  return {
    aqi: {
      overall: Math.max(subAqi.pm25, subAqi.o3),
      pm25: Number((subAqi.pm25 * PM25_PER_AQI_POINT).toFixed(1)),
      o3: subAqi.o3 * 2,
      no2: 24,
      so2: 4,
      co: 290,
      subAqi,
    },
    weather: {
      tempC:
        Math.round(21 - 9 * Math.sin((2 * Math.PI * ageDays) / YEAR_DAYS)) + getInteger(5, -3, 3),
      humidity: isStormy ? 86 : getInteger(6, 40, 76),
      windKph: getInteger(7, 4, 27),
      pressureHpa: 1015 + pressureChangeHpa,
      pressureChange12hHpa: pressureChangeHpa / 2,
      pressureChange24hHpa: pressureChangeHpa,
      precipMm: isStormy ? 1.4 : 0,
      stormProb: isStormy ? 55 : getInteger(9, 0, 15),
    },
  };
}

export function buildSampleSnapshot(
  { localDate, ageDays, loggedAt }: SampleDay,
  { locationLabel, allergens }: SampleProfile,
): DailySnapshot {
  const upi = Object.fromEntries(
    Object.entries(SEASONS).map(([allergen, season]) => [allergen, computeUpi(ageDays, season)]),
  );
  const tree = Math.max(upi.oak ?? 0, upi.birch ?? 0, upi.juniper ?? 0);
  const { pollen, byType } = buildForecastDay(localDate, { ...upi, tree, weed: upi.ragweed });
  const ungraded = {
    id: localDate,
    localDate,
    fetchedAt: loggedAt,
    locationLabel,
    allergens,
    pollen,
    byType,
    estimated: false,
    ...buildAirAndWeather(ageDays),
  };
  const score = computeScore(getScoreInputs(ungraded));
  return { ...ungraded, score, grade: score === null ? null : getGrade(score) };
}
