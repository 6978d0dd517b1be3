import { tokenizeText } from '@steadykin/text-classifier';
import { createPhraseMatcher, toTokenString } from '../phrase-matching';
import intentPhrases from './intent-phrases.json';

export type ConversationIntent =
  'greeting' | 'thanks' | 'identity' | 'vague' | 'rejection' | 'more' | 'school';

// Han characters are one token each, so this also covers a short Chinese sentence.
const MAX_CONTINUATION_TOKEN_COUNT = 14;

function createTokenSet(phrases: string[]): Set<string> {
  return new Set(phrases.flatMap(tokenizeText));
}

const FILLER_TOKENS = createTokenSet(intentPhrases.filler);
const VAGUE_TOKENS = createTokenSet([...intentPhrases.filler, ...intentPhrases.vague]);

/** Matches a message that has one of `phrases` and at most `maxOtherTokenCount` content words besides. */
function createIntentRule(
  intent: ConversationIntent,
  phrases: string[],
  maxOtherTokenCount: number
) {
  const hasPhrase = createPhraseMatcher(phrases);
  const phraseTokens = createTokenSet(phrases);
  return {
    intent,
    isMatch: (text: string, tokens: string[]): boolean =>
      hasPhrase(text) &&
      tokens.filter(token => !phraseTokens.has(token) && !FILLER_TOKENS.has(token)).length <=
        maxOtherTokenCount,
  };
}

const INTENT_RULES = [
  createIntentRule('school', intentPhrases.school, 0),
  createIntentRule('more', intentPhrases.more, 1),
  createIntentRule('rejection', intentPhrases.rejection, 0),
  createIntentRule('thanks', intentPhrases.thanks, 0),
  createIntentRule('greeting', intentPhrases.greeting, 0),
  createIntentRule('identity', intentPhrases.identity, 0),
];

/** Recognizes a message that names no topic of its own. */
export function detectConversationIntent(text: string): ConversationIntent | undefined {
  const tokens = tokenizeText(text);
  if (tokens.length > MAX_CONTINUATION_TOKEN_COUNT) return undefined;
  const isVague = tokens.every(token => VAGUE_TOKENS.has(token) || /^\d+$/.test(token));
  return (
    INTENT_RULES.find(rule => rule.isMatch(text, tokens))?.intent ?? (isVague ? 'vague' : undefined)
  );
}

const CHOICE_TOKEN_STRINGS = intentPhrases.choices.map(phrases => phrases.map(toTokenString));

/** Returns the index of the offered guide that `text` selects, as in "the second one", or -1. */
export function detectChoiceIndex(text: string): number {
  const tokenString = toTokenString(text);
  return CHOICE_TOKEN_STRINGS.findIndex(phrases => phrases.includes(tokenString));
}
