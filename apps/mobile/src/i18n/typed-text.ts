const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
// Latin accents and Arabic vowel marks.
const DIACRITICS = /[\u0300-\u036f\u064b-\u065f]/g;

/** Converts the Arabic-Indic and full-width digits that some keyboards type, which `Number` does not read. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16));
}

/** Removes case, diacritics and surrounding spaces. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(DIACRITICS, '').toLowerCase().trim();
}
