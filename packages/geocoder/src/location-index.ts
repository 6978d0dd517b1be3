import { createStringTable, findStringIndexes, readString, type StringTable } from './string-table';

export type IndexName = 'cities' | 'postcodes';

export interface Location {
  name: string;
  /** Postal abbreviation of the state or province; empty for countries absent from `region-data.ts`. */
  region: string;
  country: string;
  lat: number;
  lng: number;
  population: number;
}

export interface KeyedLocation extends Location {
  primaryKeys: string[];
  /** Translations, former names and nicknames. */
  alternateKeys: string[];
}

export interface LocationCandidate extends Location {
  isAlternateName: boolean;
}

/** Consists only of typed arrays, so it is compact and can be sent between processes. */
export interface LocationIndex {
  /** One tab-separated record per location, in descending order of population. */
  records: StringTable;
  /** Sorted lookup keys. The two arrays below are parallel to it. */
  keys: StringTable;
  recordIndexes: Uint32Array;
  alternateFlags: Uint8Array;
}

function serializeLocation({ name, region, country, lat, lng, population }: Location): string {
  return [name, region, country, lat.toFixed(4), lng.toFixed(4), population].join('\t');
}

export function createLocationIndex(locations: KeyedLocation[]): LocationIndex {
  const sortedLocations = [...locations].sort((a, b) => b.population - a.population);
  const entries = sortedLocations.flatMap(({ primaryKeys, alternateKeys }, recordIndex) =>
    [...new Set([...primaryKeys, ...alternateKeys])]
      .filter(key => key !== '')
      .map(key => ({ key, recordIndex, isAlternate: !primaryKeys.includes(key) }))
  );
  entries.sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  return {
    records: createStringTable(sortedLocations.map(serializeLocation)),
    keys: createStringTable(entries.map(entry => entry.key)),
    recordIndexes: new Uint32Array(entries.map(entry => entry.recordIndex)),
    alternateFlags: new Uint8Array(entries.map(entry => Number(entry.isAlternate))),
  };
}

function readLocation(index: LocationIndex, recordIndex: number): Location {
  const fields = readString(index.records, recordIndex).split('\t');
  const [name = '', region = '', country = '', lat, lng, population] = fields;
  return {
    name,
    region,
    country,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(population),
  };
}

export function findLocations(index: LocationIndex, key: string): LocationCandidate[] {
  return findStringIndexes(index.keys, key).map(keyIndex => ({
    ...readLocation(index, index.recordIndexes[keyIndex]!),
    isAlternateName: index.alternateFlags[keyIndex] === 1,
  }));
}
