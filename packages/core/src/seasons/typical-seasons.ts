import type { LocalDate } from '../dates';
import type { PollenType } from '../pollen';

/** Months are 1 to 12, both included. `startMonth` is the larger when the season crosses New Year. */
export type Season = readonly [startMonth: number, endMonth: number];

interface Region extends Record<PollenType, Season> {
  stateCodes: string[];
}

/** Approximate. Alaska and Hawaii have no row. */
const REGIONS: Record<string, Region> = {
  northeast: {
    stateCodes: [
      'CT',
      'DC',
      'DE',
      'MA',
      'MD',
      'ME',
      'NH',
      'NJ',
      'NY',
      'PA',
      'RI',
      'VA',
      'VT',
      'WV',
    ],
    tree: [3, 5],
    grass: [5, 7],
    weed: [8, 10],
  },
  midwest: {
    stateCodes: ['IA', 'IL', 'IN', 'KS', 'MI', 'MN', 'MO', 'OH', 'WI'],
    tree: [3, 6],
    grass: [5, 7],
    weed: [8, 10],
  },
  northernPlains: { stateCodes: ['ND', 'NE', 'SD'], tree: [3, 5], grass: [5, 7], weed: [7, 10] },
  southeast: {
    stateCodes: ['AL', 'AR', 'GA', 'KY', 'LA', 'MS', 'NC', 'SC', 'TN'],
    tree: [2, 5],
    grass: [4, 9],
    weed: [8, 11],
  },
  florida: { stateCodes: ['FL'], tree: [12, 5], grass: [4, 10], weed: [5, 12] },
  southernPlains: { stateCodes: ['OK', 'TX'], tree: [12, 5], grass: [4, 9], weed: [8, 11] },
  mountain: {
    stateCodes: ['CO', 'ID', 'MT', 'NV', 'UT', 'WY'],
    tree: [3, 5],
    grass: [4, 7],
    weed: [6, 10],
  },
  southwest: { stateCodes: ['AZ', 'NM'], tree: [2, 4], grass: [4, 10], weed: [4, 10] },
  pacific: { stateCodes: ['CA', 'OR', 'WA'], tree: [2, 6], grass: [3, 11], weed: [6, 11] },
};

/** Returns null outside the contiguous US. */
export function findTypicalSeason(stateCode: string | null, type: PollenType): Season | null {
  if (stateCode === null) return null;
  const region = Object.values(REGIONS).find(({ stateCodes }) => stateCodes.includes(stateCode));
  return region?.[type] ?? null;
}

export function getMonth(localDate: LocalDate): number {
  return Number(localDate.slice(5, 7));
}

export function isWithinSeason([startMonth, endMonth]: Season, localDate: LocalDate): boolean {
  const month = getMonth(localDate);
  return startMonth <= endMonth
    ? month >= startMonth && month <= endMonth
    : month >= startMonth || month <= endMonth;
}
