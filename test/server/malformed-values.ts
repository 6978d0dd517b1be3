import fc from 'fast-check';

const toCursor = value => Buffer.from(JSON.stringify(value)).toString('base64url');
const createNested = depth => (depth === 0 ? [] : [createNested(depth - 1)]);

const malformedValue = fc.constantFrom(
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    "'; drop table users; --",
    '%_\\',
    '"a" & (b | !c):*',
    '<script>',
    '../../etc/passwd',
    '😭'.repeat(300),
    'x'.repeat(6000),
  ],
  ...[
    'not-an-id',
    '00000000-0000-0000-0000-000000000000',
    '0000-00-00',
    '9999-12-31T23:59:59.999Z',
    '0000-01-01T00:00:00.000Z',
    '0000-01-01',
    'NaN',
    '__proto__',
    'constructor',
  ],
  ...[
    toCursor([]),
    toCursor([1e300]),
    toCursor(['\0', '\0']),
    toCursor({ a: 1 }),
    toCursor([2 ** 53 - 1, crypto.randomUUID()]),
  ],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308],
  ...[null, true, [], {}, [null], createNested(40)]
);

const FORMAT_EXAMPLES = {
  date: '2027-01-10',
  'date-time': '2027-01-10T10:00:00.000Z',
  uri: 'https://example.com/',
  email: 'sam@example.com',
};

function createValidValue(schema, ids: string[]): fc.Arbitrary<unknown> {
  const alternatives = schema.oneOf ?? schema.anyOf;
  if (alternatives)
    return fc.oneof(...alternatives.map(alternative => createValidValue(alternative, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.constantFrom(crypto.randomUUID(), ...ids);
  switch ([schema.type].flat()[0]) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([name, child]) => [
            name,
            createValidValue(child, ids),
          ])
        ),
        { requiredKeys: schema.required ?? [], noNullPrototype: true }
      );
    case 'array':
      return fc.array(createValidValue(schema.items ?? {}, ids), {
        minLength: schema.minItems ?? 0,
        maxLength: Math.max(schema.minItems ?? 0, 2),
      });
    case 'integer':
    case 'number':
      return fc.constant(Math.max(schema.minimum ?? 1, 1));
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(
        FORMAT_EXAMPLES[schema.format] ?? (schema.pattern?.includes('[A-Z]{2}') ? 'US' : 'text')
      );
  }
}

/** A value that fits the JSON Schema except at one position, so that it gets past the other checks. */
export function createMalformedValue(schema, ids: string[]): fc.Arbitrary<unknown> {
  const properties = Object.entries(schema.properties ?? {});
  if (schema.items)
    return fc.oneof(
      malformedValue,
      createMalformedValue(schema.items, ids).map(item => [item])
    );
  if (properties.length === 0) return malformedValue;
  const malformedProperty = fc.oneof(
    ...properties.map(([name, child]) =>
      createMalformedValue(child, ids).map(value => ({ [name]: value }))
    )
  );
  const malformedObject = fc
    .tuple(createValidValue(schema, ids), malformedProperty)
    .map(([valid, malformed]) => ({ ...valid, ...malformed }));
  return fc.oneof(
    { arbitrary: malformedObject, weight: 9 },
    { arbitrary: malformedValue, weight: 1 }
  );
}
