import { describe, expect, test } from 'vitest';

import type { Feeling } from '../journal';
import type { Allergen } from '../pollen';
import { buildForecastDay } from '../testing';
import { computeInsights, type CheckInDay } from './insights';
import { getRoughShare } from './rough-counts';

type DayUpi = Partial<Record<Allergen, number>> | null;

/** `dayCount` days with the same pollen, of which `roughDayCount` are Rough. */
function buildDays(
  upi: DayUpi,
  roughDayCount: number,
  dayCount: number,
  otherFeeling: Feeling = 'good',
): CheckInDay[] {
  return Array.from({ length: dayCount }, (_, index) => ({
    feeling: index < roughDayCount ? 'rough' : otherFeeling,
    levels: buildForecastDay('2027-04-01', upi),
  }));
}

const GOOD_DAYS = buildDays({ grass: 0 }, 0, 14);

function computeLimitUpi(days: CheckInDay[], allergens: Allergen[] = ['grass']) {
  return computeInsights(days, allergens).limit?.upi ?? null;
}

describe('personal limit', () => {
  test('is 2 for 0/4, 2/4, 1/3 and 3/3 Rough at levels 1 to 4', () => {
    const days = [
      ...buildDays({ grass: 1 }, 0, 4),
      ...buildDays({ grass: 2 }, 2, 4),
      ...buildDays({ grass: 3 }, 1, 3),
      ...buildDays({ grass: 4 }, 3, 3),
    ];

    expect(computeInsights(days, ['grass']).limit).toEqual({
      upi: 2,
      roughDayCount: 2,
      dayCount: 4,
    });
  });

  test('can be 0', () => {
    expect(computeLimitUpi(buildDays({ grass: 0 }, 7, 14))).toBe(0);
  });

  test('is null with 13 check-ins', () => {
    expect(computeInsights(buildDays({ grass: 4 }, 13, 13), ['grass'])).toMatchObject({
      hasEnoughData: false,
      limit: null,
      sample: { dayCount: 13 },
    });
  });

  test('does not count Okay as Rough', () => {
    expect(computeLimitUpi(buildDays({ grass: 4 }, 6, 14, 'okay'))).toBeNull();
  });

  test('needs three days at the exact level', () => {
    const days = [...GOOD_DAYS, ...buildDays({ grass: 3 }, 2, 2), ...buildDays({ grass: 4 }, 2, 2)];

    expect(computeInsights(days, ['grass'])).toMatchObject({ hasEnoughData: true, limit: null });
  });

  test.each<[Allergen[], number]>([
    [['birch'], 1],
    [['tree'], 5],
    [['birch', 'grass'], 2],
    [['elm'], 5],
  ])('for %j on days of birch 1, oak 5 and grass 2 is %i', (allergens, expectedUpi) => {
    const days = buildDays({ birch: 1, oak: 5, grass: 2 }, 14, 14);

    expect(computeLimitUpi(days, allergens)).toBe(expectedUpi);
  });

  test('reports counts for all six levels', () => {
    const { levels } = computeInsights(buildDays({ grass: 5 }, 1, 2), ['grass']);

    expect(levels.map(({ dayCount }) => dayCount)).toEqual([0, 0, 0, 0, 0, 2]);
  });
});

describe('sample', () => {
  test.each([
    ['no snapshot', null],
    ['no pollen value', buildForecastDay('2027-04-01', null)],
    ['estimated pollen', buildForecastDay('2027-04-01', { grass: 4 }, { estimated: true })],
  ])('excludes a check-in with %s', (_description, levels) => {
    const days: CheckInDay[] = [...GOOD_DAYS.slice(1), { feeling: 'rough', levels }];

    expect(computeInsights(days, ['grass'])).toMatchObject({
      sample: { dayCount: 13, roughDayCount: 0 },
      excludedCount: 1,
      hasEnoughData: false,
    });
  });
});

describe('patterns', () => {
  const listPatterns = (days: CheckInDay[]) =>
    computeInsights([...GOOD_DAYS, ...days], ['grass']).patterns;

  test('need 14 check-ins', () => {
    expect(computeInsights(buildDays({ grass: 4 }, 13, 13), ['grass']).patterns).toEqual([]);
  });

  test('count the days at UPI 3 or more', () => {
    const days = [
      ...buildDays({ grass: 2 }, 4, 4),
      ...buildDays({ grass: 3 }, 1, 2),
      ...buildDays({ grass: 5 }, 2, 2),
    ];

    expect(listPatterns(days)).toEqual([{ allergen: 'grass', roughDayCount: 3, dayCount: 4 }]);
  });

  test('include unselected allergens, and no plant that the region does not report', () => {
    const patterns = listPatterns(buildDays({ oak: 4 }, 3, 4));

    expect(patterns.map(({ allergen }) => allergen)).toEqual(['tree', 'oak']);
  });

  test('are ordered by share, with those that have too few days last', () => {
    const days = [
      ...buildDays({ tree: 3 }, 2, 2),
      ...buildDays({ grass: 3 }, 0, 5),
      ...buildDays({ weed: 3 }, 2, 3),
    ];

    expect(listPatterns(days).map(({ allergen }) => allergen)).toEqual(['weed', 'grass', 'tree']);
  });

  test.each([
    [2, null],
    [3, 2 / 3],
  ])('give 2 Rough of %i days the share %s', (dayCount, expectedShare) => {
    expect(getRoughShare({ roughDayCount: 2, dayCount })).toBe(expectedShare);
  });
});
