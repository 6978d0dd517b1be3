// Child process entry point: builds the index named by the first argument and writes it out.
import { writeFileSync } from 'node:fs';
import { serialize } from 'node:v8';
import { createLocationIndex, type KeyedLocation } from '../location-index';

/** The file that `buildIndex` passes after the three standard streams. */
const OUTPUT_FILE_DESCRIPTOR = 3;

/** Imports are dynamic so that building one index does not parse the other's datasets. */
async function readLocations(indexName: string | undefined): Promise<KeyedLocation[]> {
  if (indexName === 'cities') return (await import('./read-cities')).readCities();
  if (indexName === 'postcodes') return (await import('./read-postcodes')).readPostcodes();
  throw new Error(`indexName must be one of cities, postcodes; received ${indexName}`);
}

const index = createLocationIndex(await readLocations(process.argv[2]));
writeFileSync(OUTPUT_FILE_DESCRIPTOR, serialize(index));
