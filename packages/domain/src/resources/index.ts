import { z } from 'zod';
import { createLocalizedSchema, languageTagSchema } from '../languages';
import {
  countrySchema,
  createSingleLineSchema,
  createTextSchema,
  httpUrlSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../primitives';

export * from './distance';

export const RESOURCE_TYPES = [
  'service',
  'aba_agency',
  'school',
  'certification',
  'government_programme',
] as const;
export const resourceTypeSchema = z.enum(RESOURCE_TYPES);
export type ResourceType = z.infer<typeof resourceTypeSchema>;

export const RADIUS_OPTIONS_KM = [5, 10, 25, 50] as const;
export type RadiusKm = (typeof RADIUS_OPTIONS_KM)[number];
export const DEFAULT_RADIUS_KM: RadiusKm = 10;

/** The largest page of a search, which the map requests. */
export const MAX_RESOURCE_PAGE_SIZE = 300;
export const MAX_SAVED_RESOURCE_COUNT = 200;
export const MAX_RESOURCE_DESCRIPTION_LENGTH = 2000;

const phoneSchema = createSingleLineSchema(3, 40).regex(/\d{3}/, 'must be a phone number');

export const resourceInputSchema = z.object({
  name: createSingleLineSchema(1, 200),
  type: resourceTypeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  /** True when the coordinates are those of a postcode or town, not of the building. */
  isApproximate: z.boolean().default(false),
  addressText: createSingleLineSchema(0, 400).default(''),
  phone: phoneSchema.nullable().default(null),
  website: httpUrlSchema.nullable().default(null),
  description: createTextSchema(0, MAX_RESOURCE_DESCRIPTION_LENGTH).default(''),
});
export type ResourceInput = z.infer<typeof resourceInputSchema>;

export const resourceSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: resourceTypeSchema,
  lat: z.number(),
  lng: z.number(),
  isApproximate: z.boolean(),
  addressText: z.string(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  description: z.string(),
});
export type Resource = z.infer<typeof resourceSchema>;

export const nearbyResourceSchema = resourceSchema.extend({ distanceKm: z.number() });
export type NearbyResource = z.infer<typeof nearbyResourceSchema>;

/** Unlike `z.coerce`, this does not read an empty parameter as 0. */
function createCoordinateParameter(schema: z.ZodNumber) {
  return z.string().trim().min(1).transform(Number).pipe(schema);
}

export const resourceSearchSchema = z.object({
  lat: createCoordinateParameter(latitudeSchema),
  lng: createCoordinateParameter(longitudeSchema),
  radiusKm: z.coerce
    .number()
    .refine(value => RADIUS_OPTIONS_KM.some(option => option === value), {
      error: issue =>
        `radiusKm must be one of ${RADIUS_OPTIONS_KM.join(', ')}; received ${String(issue.input)}`,
    })
    .default(DEFAULT_RADIUS_KM),
  type: resourceTypeSchema.optional(),
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_RESOURCE_PAGE_SIZE).default(20),
});
export type ResourceSearch = z.infer<typeof resourceSearchSchema>;

export const programmeTypeSchema = resourceTypeSchema.extract([
  'government_programme',
  'certification',
]);
export type ProgrammeType = z.infer<typeof programmeTypeSchema>;

/** A government programme or certification. It applies to a country and has no coordinates. */
export const programmeInputSchema = z.object({
  type: programmeTypeSchema,
  /** Null shows the record in every country. */
  country: countrySchema.nullable(),
  sortOrder: z.number().int().min(0).max(10_000).default(0),
  name: createLocalizedSchema(createSingleLineSchema(1, 200)),
  summary: createLocalizedSchema(createTextSchema(1, 500)),
  eligibility: createLocalizedSchema(createTextSchema(1, 1000)),
  howToApply: createLocalizedSchema(createTextSchema(1, 1000)),
  website: httpUrlSchema,
  phone: phoneSchema.nullable().default(null),
});

export const programmeSchema = z.object({
  id: idSchema,
  type: programmeTypeSchema,
  country: z.string().nullable(),
  name: z.string(),
  summary: z.string(),
  eligibility: z.string(),
  howToApply: z.string(),
  website: z.string(),
  phone: z.string().nullable(),
});
export type Programme = z.infer<typeof programmeSchema>;

export const programmeQuerySchema = z.object({
  country: countrySchema.optional(),
  language: languageTagSchema.optional(),
});
export type ProgrammeQuery = z.infer<typeof programmeQuerySchema>;

export interface ResourceImportIssue {
  rowNumber: number;
  sheetName?: string;
  name: string;
  reason: string;
}

export interface ResourceImportReport {
  rowCount: number;
  createdCount: number;
  /** Resources that existed before the import. */
  updatedCount: number;
  /** Rows that repeat an earlier row of the file. */
  mergedCount: number;
  /** NPPES rows that are not active organisations in a relevant taxonomy. */
  filteredCount: number;
  approximateCount: number;
  skippedRows: ResourceImportIssue[];
  /** Rows that were imported without one of their values. */
  warnings: ResourceImportIssue[];
}
