import { COLUMN_INDEXES, readCityDump } from './city-dump';

export interface City {
  name: string;
  country: string;
  lat: number;
  lng: number;
  population: number;
}

/** The population is followed by the elevation, the terrain height, the time zone and a date. */
const POPULATION_PATTERN = /\t(\d{4,})\t-?\d*\t-?\d*\t[^\t\n]*\t\d{4}-\d\d-\d\d/g;
const MIN_SUPPORTED_POPULATION = 1000;

function parseCity(line: string): City {
  const fields = line.split('\t');
  return {
    name: fields[COLUMN_INDEXES.name] ?? '',
    country: fields[COLUMN_INDEXES.countryCode] ?? '',
    lat: Number(fields[COLUMN_INDEXES.latitude]),
    lng: Number(fields[COLUMN_INDEXES.longitude]),
    population: Number(fields[COLUMN_INDEXES.population]),
  };
}

/** Returns cities largest first. It scans the dataset, so it does not wait for the index to build. */
export function listCities(minPopulation: number): City[] {
  if (!(minPopulation >= MIN_SUPPORTED_POPULATION)) {
    throw new RangeError(
      `minPopulation must be at least ${MIN_SUPPORTED_POPULATION}; received ${minPopulation}`
    );
  }
  const dump = readCityDump();
  const cities: City[] = [];
  // Latin-1 keeps string indexes equal to byte offsets, so only matching lines are decoded as UTF-8.
  for (const match of dump.toString('latin1').matchAll(POPULATION_PATTERN)) {
    if (Number(match[1]) < minPopulation) continue;
    cities.push(
      parseCity(
        dump.toString(
          'utf8',
          dump.lastIndexOf('\n', match.index) + 1,
          match.index + match[0].length
        )
      )
    );
  }
  return cities.sort((left, right) => right.population - left.population);
}
