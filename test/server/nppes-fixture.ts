const COLUMN_COUNT = 330;
const TAXONOMY_COLUMN_COUNT = 15;
const PRACTICE = 'Business Practice Location Address';

const NAMED_COLUMNS = [
  'NPI',
  'Entity Type Code',
  'Provider Organization Name (Legal Business Name)',
  `Provider First Line ${PRACTICE}`,
  `Provider ${PRACTICE} City Name`,
  `Provider ${PRACTICE} State Name`,
  `Provider ${PRACTICE} Postal Code`,
  `Provider ${PRACTICE} Country Code (If outside U.S.)`,
  `Provider ${PRACTICE} Telephone Number`,
  'NPI Deactivation Date',
  'NPI Reactivation Date',
  ...Array.from(
    { length: TAXONOMY_COLUMN_COUNT },
    (_, index) => `Healthcare Provider Taxonomy Code_${index + 1}`
  ),
];

/** As wide as the real file, with the columns that the importer reads. */
export const NPPES_HEADER = Array.from(
  { length: COLUMN_COUNT },
  (_, index) => NAMED_COLUMNS[index] ?? `Other Provider Identifier_${index}`
);

export function createNppesRow({
  entityType = '2',
  name = 'EXAMPLE THERAPY LLC',
  postcode = '276071234',
  taxonomies = ['235Z00000X'],
  deactivationDate = '',
  reactivationDate = '',
} = {}): string[] {
  const cells = [
    '1000000004',
    entityType,
    name,
    '1 ELM ST',
    'RALEIGH',
    'NC',
    postcode,
    'US',
    '9195550100',
    deactivationDate,
    reactivationDate,
    ...taxonomies,
  ];
  return NPPES_HEADER.map((_, index) => cells[index] ?? '');
}
