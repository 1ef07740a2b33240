import type { DailySnapshot } from '@catkin/core/conditions';
import { formatLocalDate } from '@catkin/core/dates';
import { isLoggedDay, type ReportDay } from '@catkin/core/export';
import { POLLEN_TYPES } from '@catkin/core/pollen';

import { FEELING_TONES } from '../../constants/tones';
import type { FormatPreferences } from '../format-preferences';
import { ALLERGEN_LABELS, FEELING_LABELS, NO_VALUE } from '../labels';
import { formatTopPollen } from '../snapshot-text';
import { formatPercent, formatWind } from '../units';
import { html, type Html } from './html';
import { formatDose, formatSymptoms } from './report-text';

const COLUMN_TITLES = [
  'Date',
  'Feeling',
  'Pollen, 0 to 5',
  'AQI',
  'Humidity, wind',
  'Grade',
  'Symptoms, routine and note',
];

function renderLine(className: string, text: string | undefined): Html | null {
  return text ? html`<p class="${className}" dir="auto">${text}</p>` : null;
}

function formatWeather({ weather }: DailySnapshot, preferences: FormatPreferences): string {
  const humidity = weather.humidity === null ? NO_VALUE : formatPercent(weather.humidity);
  const wind = weather.windKph === null ? NO_VALUE : formatWind(weather.windKph, preferences);
  return `${humidity}, ${wind}`;
}

function renderConditionCells(snapshot: DailySnapshot | null, preferences: FormatPreferences) {
  if (!snapshot) return html`<td colspan="4" class="secondary">No conditions recorded</td>`;
  const typeLevels = POLLEN_TYPES.map(
    (type) => `${ALLERGEN_LABELS[type]} ${snapshot.byType[type] ?? NO_VALUE}`,
  );
  return html`<td>
      ${formatTopPollen(snapshot)} ${renderLine('secondary', typeLevels.join(' · '))}
    </td>
    <td>${snapshot.aqi.overall ?? NO_VALUE}</td>
    <td>${formatWeather(snapshot, preferences)}</td>
    <td><b>${snapshot.grade ?? NO_VALUE}</b></td>`;
}

function renderLoggedCells(
  { checkIn, snapshot, doses }: ReportDay,
  preferences: FormatPreferences,
) {
  const badge =
    checkIn &&
    html`<span class="badge ${FEELING_TONES[checkIn.feeling]}"
      >${FEELING_LABELS[checkIn.feeling]}</span
    >`;
  return html`<td>${badge}</td>
    ${renderConditionCells(snapshot, preferences)}
    <td>
      ${renderLine('symptoms', formatSymptoms(checkIn?.symptoms ?? []))}
      ${renderLine('secondary', doses.map(formatDose).join(' · '))}
      ${renderLine('note', checkIn?.note)}
    </td>`;
}

export function renderDaysSection(days: ReportDay[], preferences: FormatPreferences): Html {
  const spansYears = days[0]?.localDate.slice(0, 4) !== days.at(-1)?.localDate.slice(0, 4);
  const datePattern = spansYears ? 'MMM D, YYYY' : 'ddd, MMM D';
  const blankCells = html`<td colspan="${COLUMN_TITLES.length - 1}"></td>`;
  const rows = days.map(
    (day) =>
      html`<tr>
        <th>${formatLocalDate(day.localDate, datePattern)}</th>
        ${isLoggedDay(day) ? renderLoggedCells(day, preferences) : blankCells}
      </tr>`,
  );
  return html`<section class="days">
    <h2>Day by day</h2>
    <p class="secondary">A blank day has nothing logged. A dash is a value that was unavailable.</p>
    <table class="rows">
      <thead>
        <tr>
          ${COLUMN_TITLES.map((title) => html`<th>${title}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </section>`;
}
