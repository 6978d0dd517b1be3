import type { Language } from '@steadykin/domain';
import type { Answer, Choice, DialogueState } from '@steadykin/domain/voice-call';
import { tokenizeText } from '@steadykin/text-classifier';
import { ANSWER_LEXICONS, type AnswerConcept } from './answer-lexicons';
import { findPhrases } from './phrase-matching';

const CLAUSE_SEPARATOR = /[,.;!?،؛؟，。；！？]/;
/** The most tokens between a negation and the phrase that it negates. */
const MAX_NEGATION_DISTANCE = 2;
/** A longer turn that contains "no" or "not" is a description rather than an answer. */
const MAX_SHORT_ANSWER_TOKEN_COUNT = 4;

interface Utterance {
  affirmed: Set<AnswerConcept>;
  negated: Set<AnswerConcept>;
  startsWithNo: boolean;
  isShort: boolean;
}

function parseUtterance(text: string, language: Language): Utterance {
  const lexicon = ANSWER_LEXICONS[language];
  const utterance: Utterance = {
    affirmed: new Set(),
    negated: new Set(),
    startsWithNo: findPhrases(lexicon, text).some(
      match => match.concept === 'no' && match.startIndex === 0
    ),
    isShort: tokenizeText(text).length <= MAX_SHORT_ANSWER_TOKEN_COUNT,
  };
  for (const clause of text.split(CLAUSE_SEPARATOR)) {
    const matches = findPhrases(lexicon, clause);
    for (const { concept, startIndex } of matches) {
      const isNegated = matches.some(
        other =>
          other.concept === 'negation' &&
          other.endIndex <= startIndex &&
          startIndex - other.endIndex <= MAX_NEGATION_DISTANCE
      );
      (isNegated ? utterance.negated : utterance.affirmed).add(concept);
    }
  }
  return utterance;
}

function affirmsAny({ affirmed }: Utterance, ...concepts: AnswerConcept[]): boolean {
  return concepts.some(concept => affirmed.has(concept));
}

function isDenial(utterance: Utterance): boolean {
  return utterance.startsWithNo || (utterance.isShort && affirmsAny(utterance, 'no', 'negation'));
}

/** Only an unqualified confirmation counts as safe. */
function interpretSafety(utterance: Utterance): Answer | undefined {
  if (isDenial(utterance) || utterance.negated.has('okay')) return 'unsafe';
  if (affirmsAny(utterance, 'no', 'negation', 'contrast', 'unsure', 'pain')) return undefined;
  const isConfirmed =
    affirmsAny(utterance, 'safe') || (utterance.isShort && affirmsAny(utterance, 'yes', 'okay'));
  return isConfirmed ? 'safe' : undefined;
}

/** "Yes" and "okay" only acknowledge an emergency instruction; they do not end the emergency. */
function interpretEmergency(utterance: Utterance): Answer | undefined {
  return affirmsAny(utterance, 'safe') ? interpretSafety(utterance) : undefined;
}

function interpretSteady(utterance: Utterance): Answer | undefined {
  if (utterance.negated.has('ready')) return 'breathe';
  // A "no" here corrects the confirmation that everyone is safe.
  if (utterance.startsWithNo || utterance.negated.has('okay')) return 'unsafe';
  return affirmsAny(utterance, 'ready', 'yes', 'okay') ? 'ready' : undefined;
}

function interpretPain(utterance: Utterance): Answer | undefined {
  if (affirmsAny(utterance, 'unsure') || utterance.negated.has('okay')) return 'pain';
  if (isDenial(utterance) && !affirmsAny(utterance, 'contrast')) return 'no_pain';
  if (affirmsAny(utterance, 'yes', 'pain')) return 'pain';
  return utterance.negated.has('pain') || affirmsAny(utterance, 'okay') ? 'no_pain' : undefined;
}

function interpretAcknowledgement(utterance: Utterance): Answer | undefined {
  return affirmsAny(utterance, 'ready', 'yes', 'okay', 'no') ? 'ready' : undefined;
}

function interpretProgress(utterance: Utterance): Answer | undefined {
  if (affirmsAny(utterance, 'worse')) return 'worse';
  if (utterance.negated.has('better')) return 'same';
  if (affirmsAny(utterance, 'better')) return 'better';
  if (affirmsAny(utterance, 'same', 'more') || isDenial(utterance)) return 'same';
  return affirmsAny(utterance, 'finish') ? 'finish' : undefined;
}

function interpretRecovery(utterance: Utterance): Answer | undefined {
  if (affirmsAny(utterance, 'worse')) return 'worse';
  if (affirmsAny(utterance, 'more') || isDenial(utterance)) return 'more';
  return affirmsAny(utterance, 'finish', 'yes', 'okay') ? 'finish' : undefined;
}

const INTERPRETERS: Partial<
  Record<DialogueState['phase'], (utterance: Utterance) => Answer | undefined>
> = {
  safety: interpretSafety,
  emergency: interpretEmergency,
  steady: interpretSteady,
  pain: interpretPain,
  pain_advice: interpretAcknowledgement,
  step: interpretProgress,
  recovery: interpretRecovery,
};

/** True when `text` holds nothing but answer phrases and filler words, as in "I am ready". */
export function isBareAnswer(text: string, language: Language): boolean {
  const matches = findPhrases(ANSWER_LEXICONS[language], text);
  return tokenizeText(text).every((_token, index) =>
    matches.some(({ startIndex, endIndex }) => startIndex <= index && index < endIndex)
  );
}

/** Reads the caller's words as an answer to the question of `phase`. Danger counts in any phase. */
export function interpretAnswer(
  text: string,
  phase: DialogueState['phase'],
  language: Language
): Choice | undefined {
  const utterance = parseUtterance(text, language);
  if (affirmsAny(utterance, 'danger') || utterance.negated.has('safe')) return 'unsafe';
  if (affirmsAny(utterance, 'repeat')) return 'repeat';
  // A caller who cannot say what is happening gets the general steps.
  if (phase === 'situation' && affirmsAny(utterance, 'unsure') && isBareAnswer(text, language))
    return 'other';
  return INTERPRETERS[phase]?.(utterance);
}
