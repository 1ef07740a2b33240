import { formatLocalDate } from '@catkin/core/dates';
import { buildTimeline, type ReportDay, type TimelineBucket } from '@catkin/core/export';
import type { Feeling } from '@catkin/core/journal';
import { MAX_UPI } from '@catkin/core/pollen';

import { FEELING_TONES, getUpiTone } from '../../constants/tones';
import { FEELING_LABELS, formatUpi } from '../labels';
import { html, type Html } from './html';

const WIDTH = 720;
const PLOT_LEFT = 72;
const UPI_HEIGHT = 24;
const BASELINE_Y = 8 + MAX_UPI * UPI_HEIGHT;
const ZERO_BAR_HEIGHT = 2;
const LANE_HEIGHT = 20;
const MAX_MARK_SIZE = 13;
const MAX_BAR_WIDTH = 28;
const DATE_LABEL_COUNT = 6;

/** Top to bottom. Position tells the feelings apart on a black-and-white print. */
const LANES: Feeling[] = ['rough', 'okay', 'good'];
const HEIGHT = getLaneY(LANES.length) + 8;

function getLaneY(laneIndex: number): number {
  return BASELINE_Y + 24 + laneIndex * LANE_HEIGHT;
}

function renderGridLine(y: number, label: string): Html {
  return html`<line x1="${PLOT_LEFT}" x2="${WIDTH}" y1="${y}" y2="${y}" />
    <text y="${y + 4}">${label}</text>`;
}

function renderBar({ meanUpi }: TimelineBucket, width: number): Html | null {
  if (meanUpi === null) return null;
  const height = Math.max(ZERO_BAR_HEIGHT, meanUpi * UPI_HEIGHT);
  const tone = getUpiTone(Math.round(meanUpi));
  return html`<rect
    class="${tone}"
    x="${-width / 2}"
    y="${BASELINE_Y - height}"
    width="${width}"
    height="${height}"
    rx="2"
  />`;
}

/** A mark's height is its feeling's share of the bucket's days. */
function renderMarks({ feelingCounts }: TimelineBucket, width: number, daysPerBucket: number) {
  return LANES.map((feeling, laneIndex) => {
    if (feelingCounts[feeling] === 0) return null;
    const height = (MAX_MARK_SIZE * feelingCounts[feeling]) / daysPerBucket;
    const y = getLaneY(laneIndex) - height / 2;
    const radius = daysPerBucket === 1 ? width / 2 : 1;
    return html`<rect
      class="${FEELING_TONES[feeling]}"
      x="${-width / 2}"
      y="${y}"
      width="${width}"
      height="${height}"
      rx="${radius}"
    />`;
  });
}

/** Pollen as bars over one lane of marks per feeling, on a shared time axis. */
export function renderTimelineSection(days: ReportDay[]): Html {
  const { buckets, daysPerBucket } = buildTimeline(days);
  const isDaily = daysPerBucket === 1;
  const step = (WIDTH - PLOT_LEFT) / buckets.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, step * 0.72);
  const labelInterval = Math.ceil(buckets.length / DATE_LABEL_COUNT);
  const labelIndex = Math.floor(labelInterval / 2);

  const columns = buckets.map((bucket, index) => {
    const label = formatLocalDate(bucket.startDate, isDaily ? 'MMM D' : 'MMM YYYY');
    const hasLabel = index % labelInterval === labelIndex && step * (buckets.length - index) > 36;
    return html`<g transform="translate(${PLOT_LEFT + (index + 0.5) * step})">
      ${renderBar(bucket, barWidth)}
      ${renderMarks(bucket, Math.min(barWidth, MAX_MARK_SIZE), daysPerBucket)}
      ${hasLabel ? html`<text y="${HEIGHT - 4}" text-anchor="middle">${label}</text>` : null}
    </g>`;
  });
  const upiLines = Array.from({ length: MAX_UPI + 1 }, (_, upi) =>
    renderGridLine(BASELINE_Y - upi * UPI_HEIGHT, formatUpi(upi)),
  );
  const caption = isDaily
    ? 'Bars show the highest of the selected allergens on each logged day. Marks show the check-in.'
    : `Each bar is the average of the logged days in a ${daysPerBucket}-day span. A taller mark means more days with that feeling.`;

  return html`<section>
    <h2>Feeling against pollen</h2>
    <p class="secondary">${caption}</p>
    <svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="${caption}">
      ${upiLines}
      ${LANES.map((feeling, index) => renderGridLine(getLaneY(index), FEELING_LABELS[feeling]))}
      ${columns}
    </svg>
  </section>`;
}
