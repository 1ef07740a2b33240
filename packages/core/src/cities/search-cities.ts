import { readCell, readCity, type City, type CityIndex, type KeyTable } from './city-index';
import { buildNameKey, splitWords } from './search-key';

/** Longer than any city name followed by its state and country. */
const MAX_QUERY_WORD_COUNT = 12;

/** A match's rank is the sum of its name rank and its region rank; the lowest comes first. */
const NAME_RANK = { exact: 0, prefix: 3, suffix: 6 };
const REGION_RANK = { omitted: 0, exact: 1, prefix: 2 };

/** One way to read a query: a city name, then a state or country. `regionKey` can be empty. */
interface Interpretation {
  nameKey: string;
  regionKey: string;
}

/**
 * Returns up to `limit` cities for a query such as `st louis` or `Portland, ME`: exact names first,
 * then prefixes, then matches on a later word, each in descending order of population.
 */
export function searchCities(index: CityIndex, query: string, limit: number): City[] {
  let rowIndexes = findRowIndexes(index, query, limit);
  if (rowIndexes.length === 0 && query.includes(',')) {
    // The index has no subdivisions outside the US, as in `Toronto, Ontario`.
    rowIndexes = findRowIndexes(index, query.slice(0, query.indexOf(',')), limit);
  }
  return rowIndexes.map((rowIndex) => readCity(index, rowIndex));
}

function findRowIndexes(index: CityIndex, query: string, limit: number): number[] {
  const sortKeys = listInterpretations(splitWords(query)).flatMap((interpretation) =>
    findSortKeys(index, interpretation),
  );
  const rowIndexes = new Set<number>();
  for (const sortKey of new Int32Array(sortKeys).sort()) {
    if (rowIndexes.size >= limit) break;
    rowIndexes.add(sortKey % index.names.length);
  }
  return [...rowIndexes];
}

function listInterpretations(words: readonly string[]): Interpretation[] {
  const lastWord = words.at(-1);
  if (lastWord === undefined || words.length > MAX_QUERY_WORD_COUNT) return [];

  const interpretations = words.map((_, wordIndex) => ({
    nameKey: buildNameKey(words.slice(0, wordIndex + 1)),
    regionKey: words.slice(wordIndex + 1).join(''),
  }));
  // The last word can be incomplete: `st` starts Stockton as well as St. Louis.
  const literalKey = buildNameKey(words.slice(0, -1)) + lastWord;
  if (literalKey !== buildNameKey(words)) {
    interpretations.push({ nameKey: literalKey, regionKey: '' });
  }
  return interpretations;
}

/** Encodes each match as `rank * rowCount + rowIndex`, so that a numeric sort orders them. */
function findSortKeys(index: CityIndex, { nameKey, regionKey }: Interpretation): number[] {
  const regionRanks = index.regions.map((region) => getRegionRank(region.keys, regionKey));
  const sortKeys: number[] = [];

  function addMatch(rowIndex: number, nameRank: number): void {
    const regionRank = readCell(regionRanks, readCell(index.regionIndexes, rowIndex));
    if (regionRank !== null) sortKeys.push((nameRank + regionRank) * index.names.length + rowIndex);
  }

  visitPrefixMatches(index.nameTable, nameKey, (rowIndex, key) => {
    addMatch(rowIndex, key === nameKey ? NAME_RANK.exact : NAME_RANK.prefix);
  });
  visitPrefixMatches(index.suffixTable, nameKey, (rowIndex) => {
    addMatch(rowIndex, NAME_RANK.suffix);
  });
  return sortKeys;
}

function getRegionRank(keys: readonly string[], regionKey: string): number | null {
  if (regionKey === '') return REGION_RANK.omitted;
  if (keys.includes(regionKey)) return REGION_RANK.exact;
  return keys.some((key) => key.startsWith(regionKey)) ? REGION_RANK.prefix : null;
}

function visitPrefixMatches(
  { keys, rowIndexes }: KeyTable,
  prefix: string,
  visitMatch: (rowIndex: number, key: string) => void,
): void {
  for (let keyIndex = findLowerBound(keys, prefix); keyIndex < keys.length; keyIndex += 1) {
    const key = readCell(keys, keyIndex);
    if (!key.startsWith(prefix)) return;
    visitMatch(readCell(rowIndexes, keyIndex), key);
  }
}

/** Returns the index of the first key that is not less than `target`. */
function findLowerBound(sortedKeys: readonly string[], target: string): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (readCell(sortedKeys, middle) < target) low = middle + 1;
    else high = middle;
  }
  return low;
}
