import { journalEntryInputSchema, type JournalEntryInput } from '@steadykin/domain/journal';
import { z } from 'zod';
import { normalizeDigits } from '../../i18n/typed-text';
import { getCurrentLocalDateTime } from './journal-entry';

export type EntryFormValues = Omit<z.input<typeof journalEntryInputSchema>, 'durationMin'> & {
  durationMin: string;
};

function parseMinutes(text: string): number | null {
  return text.trim() === '' ? null : Number(normalizeDigits(text));
}

/** `savedDateTime` always passes, because after travel westward it can be ahead of the clock. */
export function createEntryFormSchema(
  savedDateTime: string
): z.ZodType<JournalEntryInput, EntryFormValues> {
  const { localDateTime, durationMin } = journalEntryInputSchema.shape;
  return journalEntryInputSchema.extend({
    localDateTime: localDateTime.refine(
      value => value === savedDateTime || value <= getCurrentLocalDateTime(),
      { params: { code: 'entry_in_future' } }
    ),
    durationMin: z.string().transform(parseMinutes).pipe(durationMin.unwrap()),
  });
}
