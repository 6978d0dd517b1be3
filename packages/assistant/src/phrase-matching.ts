import { tokenizeText } from '@steadykin/text-classifier';

/** Normalizes `text` to tokens with a space on both sides of each. */
export function toTokenString(text: string): string {
  return ` ${tokenizeText(text).join(' ')} `;
}

/** Returns a test for whole-word occurrences of any of `phrases`, ignoring case and accents. */
export function createPhraseMatcher(phrases: string[]): (text: string) => boolean {
  const tokenStrings = phrases.map(toTokenString);
  const firstTokens = new Set(phrases.map(phrase => tokenizeText(phrase)[0]));
  return text => {
    const tokens = tokenizeText(text);
    // Streamed replies call this for every delta, and most have no candidate word.
    if (!tokens.some(token => firstTokens.has(token))) return false;
    const textTokens = ` ${tokens.join(' ')} `;
    return tokenStrings.some(phrase => textTokens.includes(phrase));
  };
}
