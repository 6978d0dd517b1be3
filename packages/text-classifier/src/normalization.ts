// Explicit ranges are used because older Hermes releases lack Unicode property escapes.
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const ARABIC_DIACRITICS_AND_TATWEEL = /[\u0610-\u061a\u064b-\u065f\u0670\u0640]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const VARIANT_LETTERS = /[ٱىیةکœæß]/g;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const REPEATED_LETTER = /([a-z\u0621-\u064a])\1\1/;

// Decomposition has already reduced the hamza forms of alef, waw and yeh to their base letters.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
};

const APOSTROPHES = /['‘’ʼ`]/g;
const FRENCH_ELISION = /\b(qu|[cdjlmnst])['‘’ʼ`](?=[aeiouhy])/g;
const TOKEN =
  /[a-z0-9]+|[\u0621-\u064a\u0671-\u06d3]+|[\u0370-\u05ff]+|[\u3040-\u9fff\uac00-\ud7af]/g;

/** Removes differences of case, accent, character width and Arabic spelling. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_DIACRITICS, '')
    .replace(ARABIC_DIACRITICS_AND_TATWEEL, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16))
    .replace(VARIANT_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter);
}

/**
 * Splits text into normalized words. Each Han character is one token. A French elision becomes two
 * tokens ("j'ai" is "j", "ai") and an English contraction one ("can't" is "cant").
 */
export function tokenizeText(text: string): string[] {
  const normalized = normalizeText(text).replace(FRENCH_ELISION, '$1 ').replace(APOSTROPHES, '');
  return (normalized.match(TOKEN) ?? []).map(shortenRepeatedLetters);
}

export function isHanCharacter(token: string): boolean {
  const codePoint = token.charCodeAt(0);
  return codePoint >= 0x3400 && codePoint <= 0x9fff;
}

/** Limits a run of one letter to two, so that "heeeelp" and "heeelp" are the same token. */
function shortenRepeatedLetters(token: string): string {
  if (!REPEATED_LETTER.test(token)) return token;
  return token.replace(/(.)\1{2,}/g, '$1$1');
}
