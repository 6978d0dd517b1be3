import { tokenizeText } from '@steadykin/text-classifier';

/** Normalizes `text` to tokens with a space on both sides of each. */
export function toTokenString(text: string): string {
  return ` ${tokenizeText(text).join(' ')} `;
}

/** Returns a test for whole-word occurrences of any of `phrases`, ignoring case and accents. */
export function createPhraseMatcher(phrases: string[]): (text: string) => boolean {
  const tokenStrings = phrases.map(toTokenString);
  return text => {
    const textTokens = toTokenString(text);
    return tokenStrings.some(phrase => textTokens.includes(phrase));
  };
}
