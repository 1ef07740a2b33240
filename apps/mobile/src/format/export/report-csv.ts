import type { DailySnapshot } from '@catkin/core/conditions';
import { getLocalTime } from '@catkin/core/dates';
import {
  computeRoutineTotals,
  countFeelings,
  isLoggedDay,
  type Report,
  type ReportDay,
  type ReportDose,
} from '@catkin/core/export';
import { getSelectedUpi, isPlant } from '@catkin/core/pollen';
import { unparse } from 'papaparse';

import { ALLERGEN_LABELS, FEELING_LABELS } from '../labels';
import {
  formatDayShare,
  formatDose,
  formatRoutineTotal,
  formatSymptoms,
  REPORT_NOTICE,
} from './report-text';

/** Null and undefined give an empty cell. */
type Cell = string | number | null | undefined;

const BYTE_ORDER_MARK = '\uFEFF';

/** Replaces the library's default pattern, which misses text that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatPlants({ pollen }: DailySnapshot): string {
  return pollen
    .flatMap(({ plant, upi }) =>
      isPlant(plant) && upi !== null ? `${ALLERGEN_LABELS[plant]} ${upi}` : [],
    )
    .join('; ');
}

function formatDoses(doses: ReportDose[], timezone: string): string {
  return doses
    .map((dose) => `${formatDose(dose)} at ${getLocalTime(Date.parse(dose.at), timezone)}`)
    .join('; ');
}

function buildRow(day: ReportDay, timezone: string): Record<string, Cell> {
  const { localDate, checkIn, snapshot, doses } = day;
  return {
    Date: localDate,
    Feeling: checkIn && FEELING_LABELS[checkIn.feeling],
    Symptoms: checkIn && formatSymptoms(checkIn.symptoms),
    Note: checkIn?.note,
    Routine: formatDoses(doses, timezone),
    Doses: isLoggedDay(day) ? doses.length : null,
    Location: snapshot?.locationLabel,
    Grade: snapshot?.grade,
    'Score (0-100)': snapshot?.score,
    'My allergens': snapshot?.allergens.map((allergen) => ALLERGEN_LABELS[allergen]).join(', '),
    'My pollen (0-5)': snapshot && getSelectedUpi(snapshot, snapshot.allergens),
    'Tree (0-5)': snapshot?.byType.tree,
    'Grass (0-5)': snapshot?.byType.grass,
    'Weed (0-5)': snapshot?.byType.weed,
    'Plants (0-5)': snapshot && formatPlants(snapshot),
    'Pollen estimated': snapshot && (snapshot.estimated ? 'Yes' : 'No'),
    'US AQI': snapshot?.aqi.overall,
    'PM2.5 (µg/m³)': snapshot?.aqi.pm25,
    'Ozone (µg/m³)': snapshot?.aqi.o3,
    'NO2 (µg/m³)': snapshot?.aqi.no2,
    'SO2 (µg/m³)': snapshot?.aqi.so2,
    'CO (µg/m³)': snapshot?.aqi.co,
    'Temperature (°C)': snapshot?.weather.tempC,
    'Humidity (%)': snapshot?.weather.humidity,
    'Wind (km/h)': snapshot?.weather.windKph,
    'Pressure (hPa)': snapshot?.weather.pressureHpa,
    'Rain (mm/h)': snapshot?.weather.precipMm,
    'Storm chance (%)': snapshot?.weather.stormProb,
  };
}

function formatSummary({ days }: Report, timezone: string): string {
  return [
    `Checked in on ${formatDayShare(countFeelings(days).total, days.length)}.`,
    ...computeRoutineTotals(days).map(
      (total) => `${total.name}: ${formatRoutineTotal(total, days.length)}.`,
    ),
    `Times are in ${timezone}.`,
    REPORT_NOTICE,
  ].join(' ');
}

/**
 * One header row and one row per day. Totals and credits are in the last cell of the first logged
 * day, since extra rows would break sorting and import. Dose times are in `timezone`.
 */
export function formatReportCsv(report: Report, timezone: string): string {
  const summaryIndex = Math.max(0, report.days.findIndex(isLoggedDay));
  const rows = report.days.map((day, index) => ({
    ...buildRow(day, timezone),
    'About this export': index === summaryIndex ? formatSummary(report, timezone) : null,
  }));
  return BYTE_ORDER_MARK + unparse(rows, { newline: '\r\n', escapeFormulae: FORMULA_PATTERN });
}
