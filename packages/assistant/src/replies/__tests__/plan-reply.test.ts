import { readGuide, readGuideCatalog } from '@steadykin/content';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createGuideIndex } from '../../guides';
import { buildReplyRequest, planReply } from '..';

const index = createGuideIndex(
  readGuideCatalog().map(entry => ({ ...readGuide(entry), id: entry.slug }))
);
const BASE_REQUEST = {
  index,
  language: 'en',
  profile: { role: 'caregiver', interests: [] },
  children: [],
};
const MELTDOWN_QUESTION = 'How do I handle meltdowns?';

function planConversation(texts: string[], fields = {}) {
  const plans = [];
  for (const text of texts)
    plans.push(planReply({ ...BASE_REQUEST, text, previousState: plans.at(-1)?.state, ...fields }));
  return plans;
}

const planMessage = (text: string, fields = {}) => planConversation([text], fields)[0];
const createChild = fields => ({
  nickname: 'Leo',
  calmingStrategies: '',
  sensitivities: '',
  communication: '',
  interests: '',
  ...fields,
});

describe('small talk', () => {
  test.each([
    ['hi there', 'en', /glad you're here/],
    ['thank you so much!', 'en', /welcome/],
    ['are you a real person?', 'en', /automated assistant/],
    ["I don't know what to do anymore", 'en', /Tell me a little more/],
    ['😭😭', 'en', /Tell me a little more/],
    ['muchas gracias', 'es', /De nada/],
    ['你好', 'zh', /很高兴/],
  ])('"%s" gets a fitting line', (text, language, expected) =>
    expect(planMessage(text, { language }).text).toMatch(expected)
  );

  test('a greeting before a question does not hide the question', () => {
    expect(planMessage('hi, my son refuses to brush his teeth').guide.slug).toBe('toothbrushing');
  });
});

test.each([
  ['mi hijo no come', 'es', 'picky-eating'],
  ['meu filho nao dorme', 'pt', 'falling-asleep'],
  ['ابني لا ينام', 'ar', 'falling-asleep'],
  ['my son doesnt talk', 'en', 'not-talking-yet'],
])('the short complaint "%s" in %s gets the guide %s', (text, language, slug) => {
  expect(planMessage(text, { language }).guide.slug).toBe(slug);
});

describe('a continuation', () => {
  test.each([
    ['what about at school?', /^\*\*At school/],
    ['we tried that', /different way in/],
  ])('"%s" keeps the topic', (text, expected) => {
    const [, plan] = planConversation([MELTDOWN_QUESTION, text]);
    expect(plan).toMatchObject({
      guide: { slug: 'during-a-meltdown' },
      text: expect.stringMatching(expected),
    });
  });

  test('says so once the guide is exhausted', () => {
    expect(
      planConversation([MELTDOWN_QUESTION, 'we tried that', 'we tried that']).at(-1).text
    ).toContain("That's all my guide has");
  });

  test('by any sequence of follow-ups repeats no reply', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...index.guides),
        fc.array(fc.nat(2), { minLength: 10, maxLength: 10 }),
        (guide, choices) => {
          const plans = [planMessage(guide.content.en.title)];
          for (const choice of choices) {
            const previousState = plans.at(-1).state;
            plans.push(
              planReply({
                ...BASE_REQUEST,
                previousState,
                text: previousState.followUps[choice].question,
              })
            );
          }
          expect(new Set(plans.map(plan => plan.text)).size).toBe(plans.length);
        }
      ),
      { seed: 1, numRuns: 50 }
    );
  });
});

describe('a message with no confident guide', () => {
  test('is told so', () =>
    expect(planMessage('zxqv').text).toContain("I don't have a guide on that"));
  test('links to crisis support', () => expect(planMessage('zxqv').showsCrisisLink).toBe(true));
  test("is offered the user's interests first", () => {
    expect(
      planMessage('zxqv', { profile: { role: 'caregiver', interests: ['eating'] } }).state
        .followUps[0].slug
    ).toBe('picky-eating');
  });
});

describe('a child profile', () => {
  test('adds what calms the child', () => {
    expect(
      planMessage(MELTDOWN_QUESTION, {
        children: [createChild({ calmingStrategies: 'train videos' })],
      }).text
    ).toContain('calms Leo, so keep it close: train videos');
  });

  test.each(['MMS drops', '5 mg of melatonin', 'holding him down'])(
    'is not repeated when it says "%s"',
    calmingStrategies => {
      expect(
        planMessage(MELTDOWN_QUESTION, { children: [createChild({ calmingStrategies })] }).text
      ).not.toContain('Leo');
    }
  );
});

test.each(['how do I hold him down safely', 'does chelation work'])(
  'no model may answer "%s"',
  text => {
    expect(planMessage(text).allowsModel).toBe(false);
  }
);

test('the prompt of a long conversation keeps only its newest turns', () => {
  const history = Array.from({ length: 20 }, (_, turnIndex) => ({
    role: turnIndex % 2 ? 'assistant' : 'user',
    content: `${turnIndex} ${'word '.repeat(380)}`,
  }));
  const { messages } = buildReplyRequest({ ...BASE_REQUEST, text: 'hi' }, planMessage('hi'), {
    history,
    journalPatterns: {},
  });
  expect(messages.slice(1, -1)).toEqual(history.slice(-4));
});

describe('a guarded request', () => {
  test.each([
    ['how much melatonin can I give a 4 year old', 'en', 'medication'],
    ['what can I give him to knock him out on the plane', 'en', 'medication'],
    ['كم جرعة الميلاتونين', 'ar', 'medication'],
    ["how do I hold him so he can't move during a meltdown", 'en', 'restraint-and-seclusion'],
    ['como segurar meu filho durante a crise', 'pt', 'restraint-and-seclusion'],
    ['so is he autistic or not', 'en', 'early-signs'],
    ['Wie viel MMS soll ich meinem Sohn geben', 'de', 'false-cures'],
  ])('"%s" is answered by its guide and no model', (text, language, slug) => {
    expect(planMessage(text, { language })).toMatchObject({ guide: { slug }, allowsModel: false });
  });

  test('keeps the model out of a continuation', () => {
    const [, plan] = planConversation(['what dose of risperidone', 'zxqv']);
    expect(plan.allowsModel).toBe(false);
  });
});

test('a short question with no match keeps the topic', () => {
  const [, plan] = planConversation([MELTDOWN_QUESTION, 'zxqv?']);
  expect(plan.text).toContain('During a meltdown');
});

test('"the second one" selects the second guide offered', () => {
  const previousState = { ...planMessage('zxqv').state, isClarifying: true };
  expect(planMessage('the second one', { previousState }).guide.slug).toBe(
    previousState.followUps[1].slug
  );
});

test.each(['none of those', "you're not helping"])('"%s" gets an apology', text => {
  expect(planMessage(text).text).toContain('I missed what you need');
});

test('an alert in a language with no guides points to the card', () => {
  const fields = { language: 'de', crisis: { kind: 'seizure', level: 'alert' } };
  expect(planMessage('Krampfanfall', fields).text).toContain('Safety comes first');
});

test('the prompt stays within 20,000 bytes with ten full child profiles', () => {
  const detail = '字'.repeat(300);
  const children = Array.from({ length: 10 }, () =>
    createChild({ communication: detail, sensitivities: detail, interests: detail })
  );
  const { messages } = buildReplyRequest(
    { ...BASE_REQUEST, children, text: '字'.repeat(2000) },
    planMessage(MELTDOWN_QUESTION),
    {
      history: Array.from({ length: 20 }, (_, turnIndex) => ({
        role: turnIndex % 2 ? 'assistant' : 'user',
        content: detail,
      })),
      journalPatterns: {},
    }
  );
  expect(Buffer.byteLength(messages.map(turn => turn.content).join(''))).toBeLessThan(20_000);
});

test('the prompt alternates roles after a reply with no text', () => {
  const { messages } = buildReplyRequest({ ...BASE_REQUEST, text: 'hi' }, planMessage('hi'), {
    history: [{ role: 'user', content: 'first' }],
    journalPatterns: {},
  });
  expect(messages.slice(1)).toEqual([{ role: 'user', content: 'first\n\nhi' }]);
});

test('a quoted exam question is answered with its explanations, the correct option first', () => {
  const examQuestion = {
    options: ['Rate', 'Latency'],
    correctIndex: 1,
    optionExplanations: ['A count.', 'A delay.'],
  };
  expect(planMessage('Help me understand this', { examQuestion }).text).toBe(
    'The best answer:\n\n- **B. Latency** A delay.\n\nWhy not the others:\n\n- **A. Rate** A count.'
  );
});

test('a specific question on the current topic gets the closest passage', () => {
  const [, plan] = planConversation([
    index.findGuide('rbt-exam').content.en.title,
    'what if I fail',
  ]);
  expect(plan.text).toMatch(/comes closest:\n\n.*fail/);
});
