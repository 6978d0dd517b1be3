import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import type { ResourceType } from '@steadykin/domain/resources';
import { parse } from 'csv-parse/sync';
import { DateTime } from 'luxon';
import {
  cleanCell,
  createSpreadsheetError,
  matchColumns,
  type SpreadsheetSource,
} from '../../../platform/spreadsheet';
import type { SourceRecord, SourceValues } from './source-record';

const TAXONOMIES = new Map<string, { type: ResourceType; label: string }>([
  ['103K00000X', { type: 'aba_agency', label: 'Behavior analysis' }],
  ['106E00000X', { type: 'aba_agency', label: 'Behavior analysis' }],
  ['106S00000X', { type: 'aba_agency', label: 'Behavior analysis' }],
  ['235Z00000X', { type: 'service', label: 'Speech and language therapy' }],
  ['261QH0700X', { type: 'service', label: 'Hearing and speech clinic' }],
  ['225X00000X', { type: 'service', label: 'Occupational therapy' }],
  ['225XP0200X', { type: 'service', label: 'Occupational therapy for children' }],
  ['252Y00000X', { type: 'service', label: 'Early intervention' }],
  ['222Q00000X', { type: 'service', label: 'Developmental therapy' }],
  ['2080P0006X', { type: 'service', label: 'Developmental-behavioral pediatrics' }],
  ['2080P0008X', { type: 'service', label: 'Neurodevelopmental pediatrics' }],
  ['103TC2200X', { type: 'service', label: 'Child and adolescent psychology' }],
  ['261QD1600X', { type: 'service', label: 'Developmental disabilities clinic' }],
  ['385HR2060X', { type: 'service', label: 'Respite care for children' }],
]);
const TAXONOMY_PATTERN = new RegExp([...TAXONOMIES.keys()].join('|'));
/** A line that starts with an NPI and the entity type of a person. */
const INDIVIDUAL_LINE_PATTERN = /^"\d{10}","1",/;
/** Every cell is quoted and needs no escape, as in nearly every line that CMS writes. */
const PLAIN_LINE_PATTERN = /^"[^"\\\p{Cc}]*"(?:,"[^"\\\p{Cc}]*")*$/u;
const TAXONOMY_HEADER_PATTERN = /^Healthcare Provider Taxonomy Code_\d+$/i;
const ORGANIZATION_ENTITY_TYPE = '2';
const DOING_BUSINESS_AS_NAME_TYPE = '3';
/** Stands for a value that CMS withholds. */
const WITHHELD_VALUE = '<UNAVAIL>';

const PRACTICE = 'Business Practice Location Address';
const NPPES_ALIASES = {
  entityType: ['Entity Type Code'],
  legalName: ['Provider Organization Name (Legal Business Name)'],
  otherName: ['Provider Other Organization Name'],
  otherNameType: ['Provider Other Organization Name Type Code'],
  address: [`Provider First Line ${PRACTICE}`],
  addressLine2: [`Provider Second Line ${PRACTICE}`],
  city: [`Provider ${PRACTICE} City Name`],
  region: [`Provider ${PRACTICE} State Name`],
  postcode: [`Provider ${PRACTICE} Postal Code`],
  country: [`Provider ${PRACTICE} Country Code (If outside U.S.)`],
  phone: [`Provider ${PRACTICE} Telephone Number`],
  deactivationDate: ['NPI Deactivation Date'],
  reactivationDate: ['NPI Reactivation Date'],
};
type NppesColumn = keyof typeof NPPES_ALIASES;

export function isNppesHeader(firstLine: string): boolean {
  return /Entity Type Code.*Healthcare Provider Taxonomy Code_1/i.test(firstLine);
}

function parseLine(line: string): string[] | undefined {
  // A plain line is also the content of a JSON array, which parses many times faster.
  if (PLAIN_LINE_PATTERN.test(line)) return JSON.parse(`[${line}]`) as string[];
  return parse(line, { bom: true, relax_quotes: true, skip_records_with_error: true })[0];
}

function isActive(
  deactivationDate: string | undefined,
  reactivationDate: string | undefined
): boolean {
  if (!deactivationDate) return true;
  const [deactivatedAt, reactivatedAt] = [deactivationDate, reactivationDate].map(date =>
    DateTime.fromFormat(date ?? '', 'M/d/yyyy').toMillis()
  );
  return Number(reactivatedAt) >= Number(deactivatedAt);
}

/** The returned function gives undefined for a row that is not an active, relevant organisation. */
function createRowMapper(header: string[]): (cells: string[]) => SourceValues | undefined {
  const indexes = matchColumns(header, NPPES_ALIASES);
  if (!indexes.has('legalName'))
    throw createSpreadsheetError(
      `The NPPES file has no name column, "${NPPES_ALIASES.legalName[0]}"`
    );
  const taxonomyIndexes = header.flatMap((name, index) =>
    TAXONOMY_HEADER_PATTERN.test(name) ? index : []
  );

  return cells => {
    function readCell(column: NppesColumn): string | undefined {
      const text = cleanCell(cells[indexes.get(column) ?? -1] ?? '');
      return text && text !== WITHHELD_VALUE ? text : undefined;
    }
    if (
      readCell('entityType') !== ORGANIZATION_ENTITY_TYPE ||
      !isActive(readCell('deactivationDate'), readCell('reactivationDate'))
    )
      return undefined;
    const taxonomies = taxonomyIndexes.flatMap(index => TAXONOMIES.get(cells[index] ?? '') ?? []);
    if (taxonomies.length === 0) return undefined;
    const tradingName =
      readCell('otherNameType') === DOING_BUSINESS_AS_NAME_TYPE ? readCell('otherName') : undefined;
    return {
      name: tradingName ?? readCell('legalName'),
      type: taxonomies.some(({ type }) => type === 'aba_agency') ? 'aba_agency' : 'service',
      address: readCell('address'),
      addressLine2: readCell('addressLine2'),
      city: readCell('city'),
      region: readCell('region'),
      postcode: readCell('postcode')?.replace(/^(\d{5})(\d{4})$/, '$1-$2'),
      country: readCell('country') ?? 'US',
      phone: readCell('phone'),
      description: [...new Set(taxonomies.map(({ label }) => label))].join('\n'),
    };
  };
}

/**
 * Streams the US provider file and calls `onFilteredRow` for each row that it leaves out. A record
 * is one line, so only organisations that mention a relevant taxonomy have their 330 columns parsed.
 */
export async function* readNppesRecords(
  source: SpreadsheetSource,
  onFilteredRow: () => void
): AsyncGenerator<SourceRecord> {
  const input = typeof source === 'string' ? createReadStream(source) : Readable.from(source);
  let mapRow: ReturnType<typeof createRowMapper> | undefined;
  let rowNumber = 0;

  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    rowNumber++;
    if (!mapRow) {
      mapRow = createRowMapper(parseLine(line) ?? []);
    } else if (!INDIVIDUAL_LINE_PATTERN.test(line) && TAXONOMY_PATTERN.test(line)) {
      const cells = parseLine(line);
      const values = cells && mapRow(cells);
      if (!cells) yield { rowNumber, values: {}, problem: 'the row is not valid CSV' };
      else if (values) yield { rowNumber, values };
      else onFilteredRow();
    } else if (line) {
      onFilteredRow();
    }
  }
}
