import { LANGUAGES } from '@steadykin/domain';
import { isPlainObject, type RecordValues } from '@steadykin/domain/admin';
import { z } from 'zod';

const MIN_MULTILINE_LENGTH = 280;
const URL_WITHOUT_SCHEME = /^[\w-]+(\.[\w-]+)+([/?#]|$)/;

type FieldShape =
  | { kind: 'text' | 'multiline' | 'url'; maxLength?: number }
  | { kind: 'number'; isInteger: boolean }
  | { kind: 'boolean' | 'date' | 'instant' }
  | { kind: 'select'; options: string[] }
  | { kind: 'list'; item: Field; minCount: number; maxCount: number }
  | { kind: 'group'; fields: Field[] }
  | { kind: 'localized'; item: Field };

/** What a form needs to know about one key of a schema. */
export type Field = FieldShape & {
  name: string;
  /** Set when a blank field stands for an absent value. */
  absence?: { value: null | undefined };
  defaultValue?: unknown;
  isRequired: boolean;
};

function describeString(schema: z.ZodString): FieldShape {
  const maxLength = schema.maxLength ?? undefined;
  const isMultiline =
    (maxLength ?? 0) >= MIN_MULTILINE_LENGTH && schema.safeParse('first line\nsecond line').success;
  return { kind: isMultiline ? 'multiline' : 'text', maxLength };
}

function describeShape(name: string, schema: z.ZodType): FieldShape {
  if (schema instanceof z.ZodURL) return { kind: 'url' };
  if (schema instanceof z.ZodISODate) return { kind: 'date' };
  if (schema instanceof z.ZodISODateTime) return { kind: 'instant' };
  if (schema instanceof z.ZodString) return describeString(schema);
  if (schema instanceof z.ZodNumber)
    return { kind: 'number', isInteger: z.toJSONSchema(schema).type === 'integer' };
  if (schema instanceof z.ZodBoolean) return { kind: 'boolean' };
  if (schema instanceof z.ZodEnum) return { kind: 'select', options: schema.options.map(String) };
  if (schema instanceof z.ZodArray) {
    const { minItems = 0, maxItems = Infinity } = z.toJSONSchema(schema, { io: 'input' });
    return {
      kind: 'list',
      item: describeField(name, schema.element as z.ZodType),
      minCount: minItems,
      maxCount: maxItems,
    };
  }
  if (schema instanceof z.ZodObject) {
    const isLocalized = LANGUAGES.every(language => language in schema.shape);
    return isLocalized
      ? { kind: 'localized', item: describeField(name, schema.shape.en) }
      : { kind: 'group', fields: describeFields(schema) };
  }
  throw new Error(`Field ${name} has no control for schema type ${schema.type}`);
}

function describeField(name: string, schema: z.ZodType): Field {
  if (schema instanceof z.ZodDefault)
    return {
      ...describeField(name, schema.unwrap() as z.ZodType),
      defaultValue: schema.parse(undefined),
      isRequired: false,
    };
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
    const absence = { value: schema instanceof z.ZodNullable ? null : undefined };
    return { ...describeField(name, schema.unwrap() as z.ZodType), absence, isRequired: false };
  }
  const shape = describeShape(name, schema);
  return { ...shape, name, isRequired: !schema.safeParse(shape.kind === 'list' ? [] : '').success };
}

export function describeFields(schema: z.ZodObject): Field[] {
  return Object.entries(schema.shape).map(([name, fieldSchema]) =>
    describeField(name, fieldSchema)
  );
}

export function createBlankValues(fields: Field[]): RecordValues {
  return Object.fromEntries(fields.map(field => [field.name, createBlankValue(field)]));
}

export function createBlankValue(field: Field): unknown {
  if (field.defaultValue !== undefined) return field.defaultValue;
  if (field.absence) return null;
  switch (field.kind) {
    case 'number':
    case 'select':
      return null;
    case 'boolean':
      return false;
    case 'instant':
      return new Date().toISOString();
    case 'list':
      return Array.from({ length: field.minCount }, () => createBlankValue(field.item));
    case 'group':
      return createBlankValues(field.fields);
    case 'localized':
      return { en: createBlankValue(field.item) };
    default:
      return '';
  }
}

export function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  if (typeof value === 'object' && value !== null) return Object.values(value).every(isBlank);
  return value === null || value === undefined;
}

function normalizeUrl(text: string): string {
  const url = text.trim();
  return URL_WITHOUT_SCHEME.test(url) ? `https://${url}` : url;
}

function normalizeValue(field: Field, value: unknown): unknown {
  if (field.absence && isBlank(value)) return field.absence.value;
  if (field.kind === 'url' && typeof value === 'string') return normalizeUrl(value);
  if (field.kind === 'list' && Array.isArray(value)) {
    const items =
      field.minCount === 0 && field.item.kind === 'text'
        ? value.filter(item => !isBlank(item))
        : value;
    return items.map(item => normalizeValue(field.item, item));
  }
  if (!isPlainObject(value)) return value;
  if (field.kind === 'group') return normalizeValues(field.fields, value);
  if (field.kind !== 'localized') return value;
  const languages = LANGUAGES.filter(language => language === 'en' || !isBlank(value[language]));
  return Object.fromEntries(
    languages.map(language => [language, normalizeValue(field.item, value[language])])
  );
}

/** Converts a draft to schema input: blank optional fields, translations and lines are left out. */
export function normalizeValues(fields: Field[], draft: RecordValues): RecordValues {
  return Object.fromEntries(
    fields.map(field => [field.name, normalizeValue(field, draft[field.name])])
  );
}
