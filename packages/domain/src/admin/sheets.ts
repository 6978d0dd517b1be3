import { z } from 'zod';
import { countrySchema } from '../primitives';
import { resourceTypeSchema } from '../resources';
import { recordTypeSchema, type RecordType } from './records';

export const sheetTypeSchema = recordTypeSchema.extract([
  'resources',
  'questions',
  'flashcards',
  'tips',
]);
export type SheetType = z.infer<typeof sheetTypeSchema>;

export function isSheetType(type: RecordType): type is SheetType {
  return sheetTypeSchema.safeParse(type).success;
}

export const importRequestSchema = z.object({
  uploadKey: z.string().max(100),
  /** The header of each column to read. Without it the columns are matched by name. */
  headerByColumn: z.record(z.string(), z.string().max(500)).optional(),
  /** Defaults for resource rows that name no country or type. */
  country: countrySchema.default('US'),
  resourceType: resourceTypeSchema.default('service'),
  isDryRun: z.boolean(),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

const rowProblemSchema = z.object({
  column: z.string().optional(),
  code: z.enum([
    'required',
    'invalid',
    'invalid_date',
    'too_long',
    'too_short',
    'repeated',
    'unreadable',
    'other',
  ]),
  /** The start of the rejected cell. */
  value: z.string().optional(),
  /** The importer's own description, for the code `other`. */
  detail: z.string().optional(),
});
export type RowProblem = z.infer<typeof rowProblemSchema>;

const rowReportSchema = z.object({
  rowNumber: z.number(),
  sheetName: z.string().optional(),
  title: z.string(),
  isSkipped: z.boolean(),
  problems: z.array(rowProblemSchema),
});
export type RowReport = z.infer<typeof rowReportSchema>;

export const importReportSchema = z.object({
  headers: z.array(z.string()),
  columns: z.array(
    z.object({ name: z.string(), isRequired: z.boolean(), header: z.string().nullable() })
  ),
  createdCount: z.number(),
  updatedCount: z.number(),
  unchangedCount: z.number(),
  skippedCount: z.number(),
  /** The first rows that have problems. */
  rows: z.array(rowReportSchema),
  /** The titles of the first rows that are created or updated. */
  sampleTitles: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;
