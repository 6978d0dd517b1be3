import { isHanCharacter, tokenizeText } from '@steadykin/text-classifier';
import { stemmer } from 'stemmer';

/** Word stems. Han text has no spaces, so each pair of characters counts as a word. */
export function extractSearchTerms(text: string): string[] {
  return tokenizeText(text).map((token, index, tokens) =>
    isHanCharacter(token) ? token + (tokens[index + 1] ?? '') : stemmer(token)
  );
}
