import { LANGUAGES } from '@steadykin/domain';
import type { RecordValues, SheetType } from '@steadykin/domain/admin';
import {
  normalizeTypedValue,
  OPTION_LETTERS,
  parseBoolean,
  parseKeyword,
  parseNumber,
  parseOptionIndex,
} from './cells';

export interface SheetColumn {
  name: string;
  /** The location of the column's value in a record. Defaults to `[name]`. */
  path?: (string | number)[];
  aliases?: string[];
  isRequired?: boolean;
  /** Receives '' for an empty cell. A result of undefined leaves the value unset. */
  parse?(cell: string, cells: SheetCells): unknown;
  format?(value: unknown): string;
}

export type SheetCells = Record<string, string>;

const LANGUAGE_HEADERS = {
  es: ['spanish', 'español'],
  pt: ['portuguese', 'português'],
  fr: ['french', 'français'],
  ar: ['arabic', 'العربية'],
  zh: ['chinese', '简体中文'],
};

const parseOptionalText = (cell: string): string | undefined => cell || undefined;

/** Also accepts the plural, which is how the app names an audience. */
function parseAudience(cell: string): string {
  const keyword = parseKeyword(cell);
  return ['', 'everyone'].includes(keyword) ? 'all' : keyword.replace(/s$/, '');
}

const TASK_CODE_COLUMN: SheetColumn = {
  name: 'taskCode',
  aliases: ['task', 'exam task', 'code'],
  isRequired: true,
  parse: cell =>
    normalizeTypedValue(cell)
      .toUpperCase()
      .replace(/^([A-Z])[-. ]?0?(\d+)$/, '$1.$2'),
};

export const SHEET_COLUMNS: Record<SheetType, SheetColumn[]> = {
  tips: [
    {
      name: 'text',
      path: ['text', 'en'],
      aliases: ['text en', 'tip', 'english'],
      isRequired: true,
    },
    { name: 'audience', parse: parseAudience },
    { name: 'date', parse: cell => cell || null },
    ...LANGUAGES.filter(language => language !== 'en').map(language => ({
      name: `text_${language}`,
      path: ['text', language],
      aliases: [language, ...LANGUAGE_HEADERS[language]],
      parse: parseOptionalText,
    })),
  ],
  flashcards: [
    TASK_CODE_COLUMN,
    { name: 'front', aliases: ['term', 'question'], isRequired: true },
    { name: 'back', aliases: ['definition', 'answer'], isRequired: true },
  ],
  questions: [
    TASK_CODE_COLUMN,
    { name: 'stem', aliases: ['question'], isRequired: true },
    ...OPTION_LETTERS.map((letter, index) => ({
      name: `option_${letter}`,
      path: ['options', index],
      aliases: [letter, `answer ${letter}`, `choice ${letter}`, `option ${index + 1}`],
      isRequired: true,
    })),
    {
      name: 'correct',
      path: ['correctIndex'],
      aliases: ['correct answer', 'answer', 'key'],
      isRequired: true,
      parse: (cell, cells) =>
        parseOptionIndex(
          cell,
          OPTION_LETTERS.map(letter => cells[`option_${letter}`] ?? '')
        ),
      format: index => OPTION_LETTERS[Number(index)] ?? '',
    },
    ...OPTION_LETTERS.map((letter, index) => ({
      name: `explanation_${letter}`,
      path: ['optionExplanations', index],
      aliases: [`rationale ${letter}`, `explanation ${index + 1}`],
      isRequired: true,
    })),
    {
      name: 'pool',
      aliases: ['mode'],
      parse: cell => parseKeyword(cell).replace(/_exam$/, '') || 'practice',
    },
    { name: 'premium', parse: parseBoolean },
    { name: 'xLabel', path: ['graph', 'xLabel'], parse: parseOptionalText },
    { name: 'yLabel', path: ['graph', 'yLabel'], parse: parseOptionalText },
    {
      name: 'values',
      path: ['graph', 'values'],
      parse: cell => (cell ? cell.split(';').map(part => parseNumber(part.trim())) : undefined),
      format: values => [values].flat().join('; '),
    },
    { name: 'maxValue', path: ['graph', 'maxValue'], parse: parseNumber },
    { name: 'phaseChangeAfter', path: ['graph', 'phaseChangeAfter'], parse: parseNumber },
  ],
  resources: [
    { name: 'name', isRequired: true },
    { name: 'type', isRequired: true, parse: parseKeyword },
    { name: 'lat', isRequired: true, parse: parseNumber },
    { name: 'lng', isRequired: true, parse: parseNumber },
    { name: 'isApproximate', parse: parseBoolean },
    { name: 'addressText' },
    { name: 'phone', parse: parseOptionalText },
    { name: 'website', parse: parseOptionalText },
    { name: 'description' },
  ],
};

export function getColumnPath({ name, path }: SheetColumn): (string | number)[] {
  return path ?? [name];
}

export function formatCells(type: SheetType, values: RecordValues): SheetCells {
  const entries = SHEET_COLUMNS[type].map(column => {
    const value = getColumnPath(column).reduce<unknown>(
      (parent, key) => (parent as RecordValues | null)?.[key],
      values
    );
    return [
      column.name,
      value === null || value === undefined ? '' : (column.format ?? String)(value),
    ];
  });
  return Object.fromEntries(entries) as SheetCells;
}

export function parseCells(type: SheetType, cells: SheetCells): RecordValues {
  const values: RecordValues = {};
  for (const column of SHEET_COLUMNS[type]) {
    const cell = cells[column.name] ?? '';
    const value = column.parse ? column.parse(cell, cells) : cell;
    if (value === undefined) continue;
    const [field = column.name, childKey] = getColumnPath(column);
    if (childKey === undefined) values[field] = value;
    else
      ((values[field] ??= typeof childKey === 'number' ? [] : {}) as RecordValues)[childKey] =
        value;
  }
  return values;
}
