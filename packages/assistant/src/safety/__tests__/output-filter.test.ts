import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createOutputFilter } from '..';

const CASES = [
  ['See https://example.com/a?b=1 today', 'See  today'],
  ['Visit www.example.org.', 'Visit .'],
  ['Try example.com/help now', 'Try example now'],
  ['Call +1 (555) 010-0199 now', 'Call PHONE now'],
  ['Please call 911 now', 'Please call PHONE now'],
  ['Text HOME to 741741 today', 'Text HOME to PHONE today'],
  ['Ask for a 504 plan', 'Ask for a 504 plan'],
  ['الرقم ٠١٢٣٤٥٦٧٨٩ هنا', 'الرقم PHONE هنا'],
  ['أعطه ٣ ملغم ليلا', 'أعطه DOSE ليلا'],
  ['Give 2 gummies at night', 'Give DOSE at night'],
  ['Give 2.5 mg at night', 'Give DOSE at night'],
  ['1. Wait 10 minutes.\n2. Rest.', '1. Wait 10 minutes.\n2. Rest.'],
  ['Studies from 1990-2017 agree', 'Studies from 1990-2017 agree'],
];

function filterDeltas(deltas: string[]) {
  const filter = createOutputFilter({ phoneNumber: 'PHONE', dose: 'DOSE' });
  return deltas.map(delta => filter.pushDelta(delta)).join('') + filter.flush();
}

test.each(CASES)('filters %j', (text, expected) => expect(filterDeltas([text])).toBe(expected));

test('the result does not depend on where deltas are split', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...CASES),
      fc.integer({ min: 1, max: 9 }),
      ([text, expected], deltaLength) => {
        expect(filterDeltas(text.match(new RegExp(`.{1,${deltaLength}}`, 'gs')))).toBe(expected);
      }
    ),
    { seed: 1, numRuns: 300 }
  );
});

test('ordinary words are released at once', () => {
  expect(createOutputFilter({ phoneNumber: '', dose: '' }).pushDelta('Stay')).toBe('Stay');
});
