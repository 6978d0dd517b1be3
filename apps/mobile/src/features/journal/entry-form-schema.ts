import { journalEntryInputSchema, type JournalEntryInput } from '@steadykin/domain/journal';
import { z } from 'zod';
import { getCurrentLocalDateTime } from './journal-entry';

export type EntryFormValues = Omit<z.input<typeof journalEntryInputSchema>, 'durationMin'> & {
  durationMin: string;
};

const ARABIC_INDIC_ZERO = 0x0660;

/** An Arabic keypad types Arabic-Indic digits, which `Number` does not read. */
function parseMinutes(text: string): number | null {
  const asciiText = text.replace(/[٠-٩]/g, digit =>
    String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO)
  );
  return asciiText.trim() === '' ? null : Number(asciiText);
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
