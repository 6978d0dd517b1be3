import { httpUrlSchema } from '@steadykin/domain';
import { RESOURCE_TYPES, type ResourceType } from '@steadykin/domain/resources';
import { isCountryName } from '@steadykin/geocoder';
import { getCountries, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { normalizeHeader } from '../../../platform/spreadsheet';
import { RowError } from './source-record';

const TYPE_ALIASES: Record<ResourceType, string[]> = {
  service: ['service', 'services', 'localservice'],
  aba_agency: ['abaagency', 'abaagencies', 'aba', 'abaprovider', 'abatherapy'],
  school: ['school', 'schools'],
  certification: ['certification'],
  government_programme: ['governmentprogramme', 'governmentprogram', 'government'],
};

export function parseType(text: string): ResourceType | undefined {
  const key = normalizeHeader(text);
  return RESOURCE_TYPES.find(type => TYPE_ALIASES[type].includes(key));
}

const UK_NATION_PATTERN = /^(england|scotland|wales|northern ireland)$/i;

/** Returns the ISO 3166-1 alpha-2 code that `text` is or names. */
export function parseCountry(text: string): string | undefined {
  const code = UK_NATION_PATTERN.test(text) ? 'GB' : text.toUpperCase();
  return isSupportedCountry(code)
    ? code
    : getCountries().find(country => isCountryName(text, country));
}

/** Returns the first number in `text`, in international format. */
export function parsePhone(text: string, country: string | undefined): string | undefined {
  // A short code such as 211 has no international form.
  if (/^\d{3}$/.test(text)) return text;
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  const number = [text, ...text.split(/[,;/\n]|\bor\b/i)]
    .map(candidate =>
      parsePhoneNumberFromString(candidate.replace(/\bex\b\.?/i, 'ext.'), defaultCountry)
    )
    .find(candidate => candidate?.isPossible());
  return number?.formatInternational();
}

const UNSAFE_SCHEME_PATTERN =
  /^(javascript|vbscript|data|file|blob):|^(?!https?:)[a-z][a-z\d+-]*:\/\//i;
const URL_PATTERN = /^(https?:\/\/\S+|([\p{L}\d-]+\.)+\p{L}{2,}([:/?#]\S*)?)$/iu;

/** Returns the first URL in `text`, adding `https://` to a bare domain. */
export function parseWebsite(text: string): string | undefined {
  // Browsers ignore whitespace inside a scheme.
  if (UNSAFE_SCHEME_PATTERN.test(text.replace(/\s/g, '')))
    throw new RowError(`website must be an http or https URL; received "${text}"`);
  const word = text
    .split(/\s+/)
    .map(candidate => candidate.replace(/[,;]$/, ''))
    .find(candidate => URL_PATTERN.test(candidate));
  if (!word) return undefined;
  const url = /^https?:/i.test(word) ? word : `https://${word}`;
  return httpUrlSchema.safeParse(url).success ? new URL(url).href : undefined;
}
