import {
  computeRoutineTotals,
  countFeelings,
  countFeelingsByUpi,
  countSymptoms,
  type ReportDay,
} from '@catkin/core/export';
import { FEELINGS } from '@catkin/core/journal';

import type { Tone } from '../../constants/colors';
import { FEELING_TONES } from '../../constants/tones';
import { FEELING_LABELS, formatUpi, SYMPTOM_LABELS } from '../labels';
import { formatCount } from '../text';
import { formatPercent } from '../units';
import { html, type Html } from './html';
import { formatDayShare, formatRoutineTotal } from './report-text';

interface BarSegment {
  tone: Tone;
  count: number;
}

function renderTile(tone: Tone, value: string, label: string): Html {
  return html`<div class="tile ${tone}"><b>${value}</b>${label}</div>`;
}

function renderBarRow(label: string, segments: BarSegment[], total: number, text: string): Html {
  const bars = segments
    .filter(({ count }) => count > 0)
    .map(
      ({ tone, count }) => html`<i class="${tone}" style="width:${(100 * count) / total}%"></i>`,
    );
  return html`<tr>
    <th>${label}</th>
    <td><div class="bar">${bars}</div></td>
    <td>${text}</td>
  </tr>`;
}

function renderTableSection(title: string, caption: string, className: string, rows: Html[]): Html {
  return html`<section>
    <h2>${title}</h2>
    <p class="secondary">${caption}</p>
    <table class="${className}">
      ${rows}
    </table>
  </section>`;
}

export function renderCountsSection(days: ReportDay[]): Html {
  const counts = countFeelings(days);
  const feelingTiles = FEELINGS.map((feeling) => {
    const share =
      counts.total > 0 ? ` · ${formatPercent((100 * counts[feeling]) / counts.total)}` : '';
    const value = formatCount(counts[feeling], 'day');
    return renderTile(FEELING_TONES[feeling], value, FEELING_LABELS[feeling] + share);
  });
  return html`<section class="tiles">
    ${renderTile('none', `${counts.total} of ${days.length}`, 'Days with a check-in')}
    ${feelingTiles}
  </section>`;
}

export function renderPollenLevelsSection(days: ReportDay[]): Html {
  const rows = countFeelingsByUpi(days).map((counts, upi) => {
    const segments = [...FEELINGS]
      .reverse()
      .map((feeling) => ({ tone: FEELING_TONES[feeling], count: counts[feeling] }));
    const text = counts.total > 0 ? `${counts.rough} of ${counts.total} rough` : 'No check-ins';
    return renderBarRow(formatUpi(upi), segments, counts.total, text);
  });
  const caption = 'Rough, okay and good days, from the left.';
  return renderTableSection('By pollen level', caption, 'bars', rows);
}

export function renderSymptomsSection(days: ReportDay[]): Html {
  const { total } = countFeelings(days);
  const rows = countSymptoms(days).map(({ symptom, dayCount }) =>
    renderBarRow(
      SYMPTOM_LABELS[symptom],
      [{ tone: 'accent', count: dayCount }],
      total,
      formatDayShare(dayCount, total),
    ),
  );
  return renderTableSection('Symptoms', 'Marking them at a check-in is optional.', 'bars', rows);
}

export function renderRoutineSection(days: ReportDay[]): Html {
  const rows = computeRoutineTotals(days).map(
    (total) =>
      html`<tr>
        <th>${total.name}</th>
        <td>${formatRoutineTotal(total, days.length)}</td>
      </tr>`,
  );
  const caption =
    rows.length > 0
      ? 'Days on which each item was logged, and total doses.'
      : 'Nothing was logged in this period.';
  return renderTableSection('Routine', caption, 'rows totals', rows);
}
