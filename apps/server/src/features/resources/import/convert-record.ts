import {
  MAX_RESOURCE_DESCRIPTION_LENGTH,
  resourceInputSchema,
  type ResourceInput,
  type ResourceType,
} from '@steadykin/domain/resources';
import { normalizeName, type BulkGeocoder } from '@steadykin/geocoder';
import { htmlToText } from 'html-to-text';
import { v5 as createNameBasedId } from 'uuid';
import { createValidationError } from '../../../platform/api-error';
import { cleanCell } from '../../../platform/spreadsheet';
import { locateRecord } from './locate-record';
import { parseCountry, parsePhone, parseType, parseWebsite } from './parse-fields';
import { RowError, type SourceValues } from './source-record';

export interface ImportDefaults {
  /** ISO 3166-1 alpha-2 code for rows that name no country. */
  country?: string;
  /** For rows that name no known type. */
  type?: ResourceType;
}

export type ImportedResource = ResourceInput & { id: string };

/** Changing this, or `createResourceId`, makes the next import duplicate every resource. */
const RESOURCE_ID_NAMESPACE = '6f1d5c0e-8a47-4b6b-9c53-2e7a41d90b18';
const EMPTY_VALUE_PATTERN = /^(#?n\/a|#[a-z/0]+[!?]|nan|none|null|unknown|tbd|[-–—?†.]+)$/i;
const TOTAL_ROW_PATTERN = /^(grand |sub-?)?totals?:?$/i;
/** Exports from websites leave tags and entities in their text. */
const HTML_PATTERN = /<\/?(a|b|br|div|em|i|li|p|span|strong|ul)\b[^>]*>|&(amp|nbsp|quot|#\d+);/i;
const ADDRESS_ABBREVIATIONS = new Map(
  Object.entries({
    street: 'st',
    road: 'rd',
    avenue: 'ave',
    drive: 'dr',
    boulevard: 'blvd',
    lane: 'ln',
    suite: 'ste',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
  })
);

function normalizeValue(column: string, rawText: string): string {
  const text = HTML_PATTERN.test(rawText)
    ? cleanCell(htmlToText(rawText, { wordwrap: false }))
    : rawText;
  if (column === 'description') return text;
  return text.replace(/,?\s*\n\s*/g, column === 'name' ? ' ' : ', ').replace(/ +/g, ' ');
}

function normalizeValues(values: SourceValues): SourceValues {
  const entries = Object.entries(values)
    .map(([column, text]) => [column, normalizeValue(column, text ?? '')] as const)
    .filter(([, text]) => text && !EMPTY_VALUE_PATTERN.test(text));
  return Object.fromEntries(entries);
}

function resolveCountry(
  text: string | undefined,
  defaultCountry: string | undefined
): string | undefined {
  if (!text) return defaultCountry;
  const country = parseCountry(text);
  if (!country)
    throw new RowError(
      `country must be an ISO 3166-1 code or a country's name; received "${text}"`
    );
  return country;
}

function formatAddress(
  { address, addressLine2, city, region, postcode }: SourceValues,
  country: string | undefined
): string {
  // Spreadsheets store ZIP codes as numbers, which drops leading zeros.
  const fullPostcode =
    country === 'US' && postcode && /^\d{3,4}$/.test(postcode)
      ? postcode.padStart(5, '0')
      : postcode;
  const isCompleteAddress =
    address && city && fullPostcode && address.includes(city) && address.includes(fullPostcode);
  if (isCompleteAddress) return address;
  return [address, addressLine2, city, [region, fullPostcode].filter(Boolean).join(' ')]
    .filter(Boolean)
    .join(', ');
}

/** The same name at the same address gives the same id, so repeats and later imports merge. */
function createResourceId({ name, addressText, lat, lng }: ResourceInput): string {
  const addressKey = normalizeName(addressText.replace(/(\d{5})-\d{4}\b/, '$1'))
    .split(' ')
    .map(word => ADDRESS_ABBREVIATIONS.get(word) ?? word)
    .join('');
  return createNameBasedId(
    `${normalizeName(name)}|${addressKey || `${lat.toFixed(4)},${lng.toFixed(4)}`}`,
    RESOURCE_ID_NAMESPACE
  );
}

/** Throws `RowError` for a row that cannot be imported. */
export function convertRecord(
  sourceValues: SourceValues,
  defaults: ImportDefaults,
  geocoder: BulkGeocoder
): { resource: ImportedResource; warnings: string[] } {
  const values = normalizeValues(sourceValues);
  if (!values.name) throw new RowError('name is empty');
  if (TOTAL_ROW_PATTERN.test(values.name)) throw new RowError('the row is a total, not a provider');
  const country = values.ncesSchoolId ? 'US' : resolveCountry(values.country, defaults.country);
  const defaultType = values.ncesSchoolId ? 'school' : (defaults.type ?? 'service');
  const addressText = formatAddress(values, country);
  const type = values.type && parseType(values.type);
  const phone = values.phone && parsePhone(values.phone, country);
  const website = values.website && parseWebsite(values.website);

  const result = resourceInputSchema.safeParse({
    name: values.name,
    type: type ?? defaultType,
    ...locateRecord(values, addressText, country, geocoder),
    addressText,
    phone,
    website,
    description: values.description?.slice(0, MAX_RESOURCE_DESCRIPTION_LENGTH).toWellFormed(),
  });
  if (!result.success) throw new RowError(createValidationError(result.error).message);

  const warnings: string[] = [];
  if (values.type && !type)
    warnings.push(`type "${values.type}" is not known; imported as ${defaultType}`);
  if (values.phone && !phone)
    warnings.push(`phone "${values.phone}" is not a phone number; left out`);
  if (values.website && !website)
    warnings.push(`website "${values.website}" is not a URL; left out`);
  if ((values.description?.length ?? 0) > MAX_RESOURCE_DESCRIPTION_LENGTH)
    warnings.push(`description was cut to ${MAX_RESOURCE_DESCRIPTION_LENGTH} characters`);
  return { resource: { ...result.data, id: createResourceId(result.data) }, warnings };
}
