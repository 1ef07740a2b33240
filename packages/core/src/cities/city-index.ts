export interface City {
  name: string;
  /** The postal code of a US state; null in every other country. */
  stateCode: string | null;
  countryCode: string;
  countryName: string;
  /** Degrees, rounded to two decimals. */
  lat: number;
  /** Degrees, rounded to two decimals. */
  lon: number;
  timezone: string;
}

/** The fields that the cities of one state or country and one time zone share. */
export interface Region extends Pick<
  City,
  'stateCode' | 'countryCode' | 'countryName' | 'timezone'
> {
  /** The search keys that can follow a city name, such as `tx`, `texas` and `txusa`. */
  keys: string[];
}

/** Parallel arrays, sorted by key, for prefix lookup by binary search. */
export interface KeyTable {
  keys: string[];
  rowIndexes: number[];
}

/**
 * The city list as parallel arrays, in descending order of population. It is plain JSON and is
 * searched as stored, so loading it computes nothing.
 */
export interface CityIndex {
  names: string[];
  lats: number[];
  lons: number[];
  regionIndexes: number[];
  regions: Region[];
  /** Whole names and their aliases. */
  nameTable: KeyTable;
  /** Names from their second or a later word on, such as `vegas`. */
  suffixTable: KeyTable;
}

/** Returns `column[index]`, and throws when the parallel arrays disagree in length. */
export function readCell<Value>(column: readonly Value[], index: number): Value {
  const value = column[index];
  if (value === undefined) {
    throw new RangeError(`index must be in [0, ${column.length}), received ${index}`);
  }
  return value;
}

export function readCity(index: CityIndex, rowIndex: number): City {
  const region = readCell(index.regions, readCell(index.regionIndexes, rowIndex));
  return {
    name: readCell(index.names, rowIndex),
    stateCode: region.stateCode,
    countryCode: region.countryCode,
    countryName: region.countryName,
    lat: readCell(index.lats, rowIndex),
    lon: readCell(index.lons, rowIndex),
    timezone: region.timezone,
  };
}
