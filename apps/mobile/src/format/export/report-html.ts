import type { Report } from '@catkin/core/export';

import type { FormatPreferences } from '../format-preferences';
import { formatAllergens } from '../snapshot-text';
import { joinWords } from '../text';
import { html } from './html';
import { renderTimelineSection } from './report-chart';
import { renderDaysSection } from './report-days';
import { REPORT_STYLES } from './report-styles';
import {
  renderCountsSection,
  renderPollenLevelsSection,
  renderRoutineSection,
  renderSymptomsSection,
} from './report-summary';
import { formatExportRange, REPORT_NOTICE } from './report-text';

const METHOD_NOTE =
  'Feelings, symptoms and routine are self-reported. Pollen is the Universal Pollen Index, 0 to 5, for the area; estimated days are left out of the charts. AQI is on the US scale. The grade, A+ to F, combines pollen, air and weather.';

/** "Selected allergens: grass and oak · Austin" */
function formatContext({ days }: Report): string {
  const snapshots = days.flatMap((day) => day.snapshot ?? []);
  if (snapshots.length === 0) return 'No conditions were recorded in this period.';
  const allergens = new Set(snapshots.flatMap((snapshot) => snapshot.allergens));
  const locationLabels = new Set(snapshots.map((snapshot) => snapshot.locationLabel));
  return `Selected allergens: ${formatAllergens([...allergens])} · ${joinWords([...locationLabels])}`;
}

/** The PDF's source: a one-page summary, then the days. It loads no script, font or image. */
export function formatReportHtml(report: Report, preferences: FormatPreferences): string {
  const { days } = report;
  const period = formatExportRange(report);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=720" />
        <title>Allergy journal, ${period}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <div>
            <h1>Allergy journal</h1>
            <p class="period">${period}</p>
            <p class="secondary">${formatContext(report)}</p>
          </div>
          <p class="brand">Catkin</p>
        </header>
        ${renderCountsSection(days)} ${renderTimelineSection(days)}
        <div class="columns">${renderPollenLevelsSection(days)} ${renderSymptomsSection(days)}</div>
        ${renderRoutineSection(days)}
        <section class="notice secondary">
          <p>${METHOD_NOTE}</p>
          <p>${REPORT_NOTICE}</p>
        </section>
        ${renderDaysSection(days, preferences)}
      </body>
    </html>`.markup;
}
