import { DateTime } from 'luxon';
import { z } from 'zod';
import { createTextSchema, idSchema, pageQuerySchema } from '../primitives';

export const JOURNAL_KINDS = ['meltdown', 'shutdown', 'bad_night', 'meal', 'win'] as const;
export type JournalKind = (typeof JOURNAL_KINDS)[number];

export const JOURNAL_TRIGGERS = [
  'noise',
  'crowd',
  'transition',
  'change_of_plan',
  'demand',
  'denied_request',
  'waiting',
  'communication',
  'hunger',
  'tiredness',
  'pain',
  'touch_or_texture',
] as const;
export type JournalTrigger = (typeof JOURNAL_TRIGGERS)[number];

export const JOURNAL_SUPPORTS = [
  'quiet_space',
  'time',
  'closeness',
  'headphones',
  'comfort_item',
  'movement',
  'food_or_drink',
  'pictures',
  'choice',
  'music',
] as const;
export type JournalSupport = (typeof JOURNAL_SUPPORTS)[number];

export const JOURNAL_LOCATIONS = [
  'home',
  'school',
  'vehicle',
  'store',
  'outdoors',
  'other',
] as const;
export type JournalLocation = (typeof JOURNAL_LOCATIONS)[number];

export const JOURNAL_INTENSITIES = ['mild', 'medium', 'strong'] as const;
export type JournalIntensity = (typeof JOURNAL_INTENSITIES)[number];

const MAX_JOURNAL_NOTE_LENGTH = 1000;
const MAX_JOURNAL_DURATION_MIN = 24 * 60;
export const JOURNAL_PAGE_SIZE = 200;

/**
 * The wall-clock time at which an entry happened, as YYYY-MM-DDTHH:mm:ss. It has no offset, so no
 * later change of time zone or daylight saving time can move it.
 */
export const localDateTimeSchema = z.iso
  .datetime({ local: true, precision: 0 })
  .regex(/^20.{17}$/, 'must be in the years 2000 to 2099 and have no UTC offset');

export function getLocalDateTime(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone })
    .startOf('second')
    .toISO({ includeOffset: false, suppressMilliseconds: true }) as string;
}

function createTagListSchema<Tag extends string>(tags: readonly [Tag, ...Tag[]]) {
  return z
    .array(z.enum(tags))
    .max(tags.length)
    .overwrite(values => [...new Set(values)])
    .default([]);
}

export const journalEntryInputSchema = z.object({
  kind: z.enum(JOURNAL_KINDS),
  localDateTime: localDateTimeSchema,
  triggers: createTagListSchema(JOURNAL_TRIGGERS),
  supports: createTagListSchema(JOURNAL_SUPPORTS),
  location: z.enum(JOURNAL_LOCATIONS).nullable().default(null),
  durationMin: z.number().int().min(0).max(MAX_JOURNAL_DURATION_MIN).nullable().default(null),
  intensity: z.enum(JOURNAL_INTENSITIES).nullable().default(null),
  note: createTextSchema(0, MAX_JOURNAL_NOTE_LENGTH).default(''),
});
export type JournalEntryInput = z.infer<typeof journalEntryInputSchema>;

export const createJournalEntryRequestSchema = journalEntryInputSchema.extend({
  id: idSchema.optional(),
  localDateTime: localDateTimeSchema.optional(),
});

export const journalEntrySchema = journalEntryInputSchema.extend({
  id: idSchema,
  childId: idSchema,
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

export const journalPageQuerySchema = pageQuerySchema.extend({
  limit: z.coerce.number().int().min(1).max(JOURNAL_PAGE_SIZE).default(50),
});

export function getEntryDate(entry: Pick<JournalEntry, 'localDateTime'>): string {
  return entry.localDateTime.slice(0, 10);
}
