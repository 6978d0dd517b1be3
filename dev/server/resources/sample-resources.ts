import {
  getDistanceKm,
  KM_PER_LATITUDE_DEGREE,
  type ResourceType,
} from '@steadykin/domain/resources';
import { listCities, type City } from '@steadykin/geocoder';
import { resources } from '@steadykin/server/src/features/resources/tables';
import type { Database } from '@steadykin/server/src/platform/database/connection';
import { claimUnseededItems } from '@steadykin/server/src/platform/database/seeding';
import { sql } from 'drizzle-orm';

const MIN_POPULATION = 1_500_000;
/** The countries that have government programmes get samples in smaller cities too. */
const PROGRAMME_COUNTRIES = ['US', 'GB', 'CA', 'AU'];
const MIN_POPULATION_IN_PROGRAMME_COUNTRIES = 150_000;
/** A district or suburb closer than this shares the larger city's samples. */
const MIN_CITY_SEPARATION_KM = 20;
const SAMPLE_DESCRIPTION = 'This is a sample listing for development. It is not a real provider.';
/** From the range that North America reserves for fiction. */
const SAMPLE_PHONE = '+1 202 555 0100';

interface SampleProvider {
  name: string;
  type: ResourceType;
  street: string;
  northKm: number;
  eastKm: number;
  isApproximate?: boolean;
}

const SAMPLE_PROVIDERS: SampleProvider[] = [
  {
    name: 'Sample Speech Clinic',
    type: 'service',
    street: '12 Example Street',
    northKm: 0.9,
    eastKm: -0.7,
  },
  {
    name: 'Sample Behavior Center',
    type: 'aba_agency',
    street: '340 Example Avenue',
    northKm: -2.6,
    eastKm: 3.1,
    isApproximate: true,
  },
  {
    name: 'Sample Parent Support Group',
    type: 'service',
    street: '88 Example Court',
    northKm: -2.6,
    eastKm: 3.1,
    isApproximate: true,
  },
  {
    name: 'Sample Elementary School',
    type: 'school',
    street: '5 Example Road',
    northKm: 5.2,
    eastKm: 4.3,
  },
  {
    name: 'Sample Early Support Office',
    type: 'government_programme',
    street: '1 Example Plaza',
    northKm: -5.1,
    eastKm: -4.8,
  },
  {
    name: 'Sample Occupational Therapy',
    type: 'service',
    street: '77 Example Lane',
    northKm: 4.4,
    eastKm: -6.2,
  },
  {
    name: 'Sample Exam Center',
    type: 'certification',
    street: '900 Example Parkway',
    northKm: -8.3,
    eastKm: 1.2,
  },
  {
    name: 'Sample Home ABA Team',
    type: 'aba_agency',
    street: '21 Example Way',
    northKm: 13,
    eastKm: -9,
  },
  {
    name: 'Sample Inclusive Preschool',
    type: 'school',
    street: '64 Example Drive',
    northKm: -11,
    eastKm: -17,
  },
  {
    name: 'Sample Respite House',
    type: 'service',
    street: '3 Example Trail',
    northKm: 27,
    eastKm: 19,
  },
];

function listSampleCities(): City[] {
  const cities = listCities(MIN_POPULATION_IN_PROGRAMME_COUNTRIES).filter(
    city => city.population >= MIN_POPULATION || PROGRAMME_COUNTRIES.includes(city.country)
  );
  return cities.filter((city, index) =>
    cities
      .slice(0, index)
      .every(largerCity => getDistanceKm(city, largerCity) > MIN_CITY_SEPARATION_KM)
  );
}

/** Places the sample providers around each large city, once per database. */
export async function seedSampleResources(transaction: Database): Promise<void> {
  const [claim] = await claimUnseededItems(transaction, 'sample_resources', [{ key: 'cities' }]);
  if (!claim) return;
  const cities = listSampleCities();
  // PostgreSQL forms the thousands of rows much faster than the query builder would.
  await transaction.execute(sql`
    insert into ${resources} (name, type, lat, lng, is_approximate, address_text, phone, website, description)
    select provider.name, provider.type,
      city.lat + "northKm" / ${KM_PER_LATITUDE_DEGREE},
      city.lng + "eastKm" / (${KM_PER_LATITUDE_DEGREE} * cos(radians(city.lat))),
      coalesce("isApproximate", false), street || ', ' || city.name, ${SAMPLE_PHONE}, 'https://example.com/', ${SAMPLE_DESCRIPTION}
    from json_to_recordset(${JSON.stringify(cities)}) as city(name text, lat float8, lng float8),
      json_to_recordset(${JSON.stringify(SAMPLE_PROVIDERS)})
        as provider(name text, type text, street text, "northKm" float8, "eastKm" float8, "isApproximate" boolean)`);
}
