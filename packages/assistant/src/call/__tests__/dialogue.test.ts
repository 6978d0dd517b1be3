import { LANGUAGES, type Language } from '@steadykin/domain';
import {
  dialogueStateSchema,
  SITUATIONS,
  type CallerInput,
  type Choice,
  type DialogueContext,
} from '@steadykin/domain/voice-call';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { advanceDialogue, createCallSummary, formatLine, listChoices, OPENING_TURN } from '..';

const ENGLISH: DialogueContext = { language: 'en' };

const createTap = (choice: Choice): CallerInput => ({ source: 'tap', choice });
const createSpeech = (text: string): CallerInput => ({ source: 'speech', text });

function runDialogue(inputs: CallerInput[], context = ENGLISH) {
  return inputs.reduce((turn, input) => advanceDialogue(turn.state, input, context), OPENING_TURN);
}

const TO_SITUATION = [createTap('safe'), createTap('ready')];
const TO_FIRST_STEP = [...TO_SITUATION, createTap('meltdown_home'), createTap('no_pain')];

describe('the safety question', () => {
  test('repeats a spoken confirmation back', () => {
    expect(runDialogue([createSpeech('yes')]).lineKeys).toEqual(['heardSafe', 'ask.steady']);
  });

  test('accepts a correction of a misheard confirmation', () => {
    expect(runDialogue([createSpeech('yes'), createSpeech('no')]).state.phase).toBe('emergency');
  });

  test.each([
    'no',
    "we're not safe",
    "yes but he's bleeding",
    "no he's not okay",
    "she isn't safe",
  ])('treats "%s" as an emergency', text =>
    expect(runDialogue([createSpeech(text)]).state.phase).toBe('emergency')
  );

  test.each(['yes but', 'I guess', "I don't know", 'hello'])('asks again after "%s"', text => {
    expect(runDialogue([createSpeech(text)]).lineKeys.at(-1)).toBe('ask.safety');
  });

  test('reads "no one is hurt" as safe', () => {
    expect(runDialogue([createSpeech('no one is hurt')]).state.phase).toBe('steady');
  });

  test('does not leave an emergency on "okay"', () => {
    expect(runDialogue([createTap('unsafe'), createSpeech('okay')]).state.phase).toBe('emergency');
  });

  test('returns when the caller says that it is worse', () => {
    expect(runDialogue([...TO_FIRST_STEP, createSpeech("it's worse")]).state.phase).toBe('safety');
  });
});

describe('the guide', () => {
  test('does not ask for a situation that was described earlier', () => {
    const inputs = [createSpeech('he is screaming in the store'), ...TO_SITUATION];
    expect(runDialogue(inputs).state).toMatchObject({
      phase: 'pain',
      situation: 'meltdown_public',
    });
  });

  test('uses the general steps when the caller cannot say what is happening', () => {
    const { state } = runDialogue([...TO_SITUATION, createSpeech("I don't know")]);
    expect(state).toMatchObject({ phase: 'pain', situation: 'other' });
  });

  test('asks again when the description is unclear', () => {
    expect(runDialogue([...TO_SITUATION, createSpeech("it's bad")]).lineKeys).toEqual([
      'notUnderstood',
      'ask.situation',
    ]);
  });

  test('stops replying to speech that stays unclear', () => {
    const aside = createSpeech('sweetie');
    expect(runDialogue([...TO_FIRST_STEP, aside, aside, aside]).lineKeys).toEqual([]);
  });

  test('tells a driver to pull over before asking about pain', () => {
    expect(runDialogue([...TO_SITUATION, createTap('meltdown_car')]).lineKeys[0]).toBe(
      'step.pullOver'
    );
  });

  test('reads "not helping" as no improvement', () => {
    expect(runDialogue([...TO_FIRST_STEP, createSpeech("it's not helping")]).state).toMatchObject({
      givenStepCount: 2,
      helpfulStepIndex: null,
    });
  });

  test('offers what calms this child', () => {
    const context = { ...ENGLISH, calmingAid: 'her blue blanket' };
    const { lineKeys } = runDialogue(
      [...TO_FIRST_STEP, createTap('same'), createTap('same')],
      context
    );
    expect(formatLine(lineKeys[0]!, context)).toContain('her blue blanket');
  });

  test('passes a turn in the middle of the steps through the crisis detector', () => {
    const { state } = runDialogue([
      ...TO_FIRST_STEP,
      createSpeech('better, but she swallowed a button battery'),
    ]);
    expect(state).toMatchObject({ phase: 'emergency', crisis: { kind: 'poisoning' } });
  });

  test('summarizes the step that helped', () => {
    const { state } = runDialogue([...TO_FIRST_STEP, createTap('same'), createTap('better')]);
    expect(createCallSummary(state, ENGLISH).sections[1]!.text).toBe(
      formatLine('step.lowerInput', ENGLISH)
    );
  });
});

describe('crisis detection', () => {
  test('does not question a bare answer', () => {
    expect(runDialogue([createTap('safe'), createSpeech('I am ready')]).state.phase).toBe(
      'situation'
    );
  });

  test('does not take a plain description of hitting for an emergency', () => {
    const { state } = runDialogue([...TO_SITUATION, createSpeech("she's attacking her sister")]);
    expect(state.phase).not.toBe('emergency');
  });

  test('asks an overwhelmed caregiver about harm', () => {
    const { lineKeys } = runDialogue([...TO_SITUATION, createSpeech("I'm at the end of my rope")]);
    expect(lineKeys).toEqual(['caregiverCheckIn', 'ask.safety']);
  });

  test.each(["he's lying still and he isn't breathing", "I can't do this anymore, I want to die"])(
    'keeps the alert for "%s", which resembles a situation',
    text => expect(runDialogue([...TO_SITUATION, createSpeech(text)]).state.phase).toBe('emergency')
  );
});

describe('every language', () => {
  const CALLS: Record<Language, string[]> = {
    en: ['we are safe', 'ready', 'he is screaming in the store', 'no', 'a bit better', 'thanks'],
    es: [
      'estamos a salvo',
      'listo',
      'está gritando en el supermercado',
      'no',
      'un poco mejor',
      'gracias',
    ],
    pt: [
      'estamos em segurança',
      'pronto',
      'ele está gritando no shopping',
      'não',
      'melhorou',
      'obrigada',
    ],
    fr: [
      'nous sommes en sécurité',
      'prêt',
      'il hurle dans le magasin',
      'non',
      'un peu mieux',
      'merci',
    ],
    ar: ['نحن بأمان', 'جاهز', 'يصرخ في المتجر', 'لا', 'أفضل', 'شكرا'],
    zh: ['我们安全了', '准备好了', '他在商场里大哭', '不会', '好些了', '谢谢'],
  };

  test.each(LANGUAGES)('completes a spoken call in %s', language => {
    expect(runDialogue(CALLS[language].map(createSpeech), { language }).state).toMatchObject({
      phase: 'closed',
      situation: 'meltdown_public',
      helpfulStepIndex: 0,
    });
  });

  test.each(LANGUAGES)('understands the correction that it suggests in %s', language => {
    const correction = /[“«](.+)[”»]/.exec(formatLine('heardSafe', { language }))![1]!;
    const { state } = runDialogue([createTap('safe'), createSpeech(correction)], { language });
    expect(state.phase).toBe('emergency');
  });
});

describe('any sequence of turns', () => {
  const PROPERTY_OPTIONS = { seed: 21, numRuns: 200 };
  const turnsArbitrary = fc.array(fc.nat(SITUATIONS.length), { maxLength: 40 }).map(indices => {
    const turns = [OPENING_TURN];
    for (const index of indices) {
      const { state } = turns.at(-1)!;
      const choices: Choice[] = [...listChoices(state), 'breathe'];
      turns.push(advanceDialogue(state, createTap(choices[index % choices.length]!), ENGLISH));
    }
    return turns;
  });

  test('replies with one or two sentences', () => {
    fc.assert(
      fc.property(turnsArbitrary, turns =>
        turns.every(turn => [1, 2].includes(turn.lineKeys.length))
      ),
      PROPERTY_OPTIONS
    );
  });

  test('keeps a state that the server accepts', () => {
    fc.assert(
      fc.property(turnsArbitrary, turns =>
        turns.every(turn => dialogueStateSchema.safeParse(turn.state).success)
      ),
      PROPERTY_OPTIONS
    );
  });

  test('never takes silence for an answer', () => {
    fc.assert(
      fc.property(turnsArbitrary, turns => {
        const { state } = turns.at(-1)!;
        expect(advanceDialogue(state, createSpeech(' … '), ENGLISH)).toEqual({
          state,
          lineKeys: [],
        });
      }),
      PROPERTY_OPTIONS
    );
  });
});
