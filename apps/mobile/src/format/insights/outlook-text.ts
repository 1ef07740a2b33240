import { formatLocalDate, type LocalDate } from '@catkin/core/dates';
import {
  getLimitRelation,
  type Insights,
  type LimitRelation,
  type OutlookDay,
} from '@catkin/core/insights';

import { formatWeekday } from '../dates';
import { formatUpi } from '../labels';
import { capitalize, joinWords } from '../text';
import { formatSampleProgress, NO_LIMIT_REASON, NOT_ENOUGH_DATA } from './insights-text';

export const RELATION_LABELS: Record<LimitRelation, string> = {
  below: 'Below your limit',
  at: 'At your limit',
  above: 'Above your limit',
};

/** "Today", "Wed". */
export function formatAxisDay(localDate: LocalDate, today: LocalDate): string {
  return localDate === today ? 'Today' : formatLocalDate(localDate, 'ddd');
}

/** "today and Wednesday" */
export function joinDayNames(days: readonly OutlookDay[], today: LocalDate): string {
  return joinWords(
    days.map(({ localDate }) => (localDate === today ? 'today' : formatWeekday(localDate))),
  );
}

/** "Sunday and Monday are estimates." */
export function describeEstimates(days: readonly OutlookDay[], today: LocalDate): string {
  const predicate = days.length === 1 ? 'is an estimate' : 'are estimates';
  return `${capitalize(joinDayNames(days, today))} ${predicate}.`;
}

export function describeMissingLimit(insights: Insights): string {
  return insights.hasEnoughData
    ? `${NOT_ENOUGH_DATA} for your limit. ${NO_LIMIT_REASON}`
    : `${NOT_ENOUGH_DATA} for your limit: ${formatSampleProgress(insights)}.`;
}

/** The chart's spoken summary. */
export function describeOutlook(
  days: readonly OutlookDay[],
  limitUpi: number | null,
  today: LocalDate,
): string {
  const entries = days.map((day) => {
    const relation = getLimitRelation(day.upi, limitUpi);
    const facts = [
      formatUpi(day.upi),
      day.estimated && 'estimated',
      relation && RELATION_LABELS[relation].toLowerCase(),
    ];
    return `${capitalize(joinDayNames([day], today))}: ${facts.filter(Boolean).join(', ')}.`;
  });
  const limitText = limitUpi === null ? '' : ` Your limit is ${formatUpi(limitUpi)}.`;
  return `Your pollen over 7 days.${limitText} ${entries.join(' ')}`;
}
