import type { City, CityIndex, KeyTable, Region } from './city-index';
import { buildNameKey, splitWords } from './search-key';

export interface CityRecord extends City {
  stateName: string | null;
  /** Other names of the city, such as `NYC`. */
  nameAliases: readonly string[];
  /** Other names of the country, such as `USA`. */
  countryAliases: readonly string[];
}

/** Builds the searchable index. The order of `records` breaks ties between search results. */
export function createCityIndex(records: readonly CityRecord[]): CityIndex {
  const regions = new Map(records.map((record) => [getRegionId(record), createRegion(record)]));
  const regionIds = [...regions.keys()];
  return {
    names: records.map((record) => record.name),
    lats: records.map((record) => record.lat),
    lons: records.map((record) => record.lon),
    regionIndexes: records.map((record) => regionIds.indexOf(getRegionId(record))),
    regions: [...regions.values()],
    nameTable: createKeyTable(records.map(listNameKeys)),
    suffixTable: createKeyTable(records.map(listSuffixKeys)),
  };
}

function getRegionId({ countryCode, stateCode, timezone }: CityRecord): string {
  return [countryCode, stateCode, timezone].join();
}

function createRegion(record: CityRecord): Region {
  const { stateCode, stateName, countryCode, countryName, countryAliases, timezone } = record;
  const stateTerms = [stateCode, stateName].filter((term) => term !== null);
  const countryTerms = [countryCode, countryName, ...countryAliases];
  const combinedTerms = stateTerms.flatMap((state) => countryTerms.map((term) => state + term));
  const keys = [...stateTerms, ...countryTerms, ...combinedTerms].map((term) =>
    splitWords(term).join(''),
  );
  return { stateCode, countryCode, countryName, timezone, keys };
}

function listNameKeys({ name, nameAliases }: CityRecord): string[] {
  return [name, ...nameAliases].map((text) => buildNameKey(splitWords(text)));
}

function listSuffixKeys({ name }: CityRecord): string[] {
  const laterWords = splitWords(name).slice(1);
  return laterWords.map((_, start) => buildNameKey(laterWords.slice(start)));
}

function createKeyTable(keysByRow: readonly string[][]): KeyTable {
  const entries = keysByRow
    .flatMap((keys, rowIndex) => keys.map((key) => ({ key, rowIndex })))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key));
  return {
    keys: entries.map((entry) => entry.key),
    rowIndexes: entries.map((entry) => entry.rowIndex),
  };
}
