import { mentionsUnsafeTreatment } from '@steadykin/assistant/safety';
import { normalizeText } from '@steadykin/text-classifier';
import terms from './treatment-terms.json';

// Arabic attaches prefixes to a word and Chinese has no spaces, so their terms match anywhere.
const UNBOUNDED_SCRIPT = /[\p{Script=Arabic}\p{Script=Han}]/u;

/** Returns the words between single spaces, with one at each end. */
function normalizeWords(text: string): string {
  const words = normalizeText(text)
    .replace(/['’]/g, '')
    .match(/[a-z0-9]+|[\p{Script=Arabic}\p{Script=Han}]+/gu);
  return ` ${words?.join(' ') ?? ''} `;
}

function createTermMatcher(termList: string[]): (normalizedText: string) => boolean {
  const needles = termList.map(term =>
    UNBOUNDED_SCRIPT.test(term) ? normalizeWords(term).trim() : normalizeWords(term)
  );
  return normalizedText => needles.some(needle => normalizedText.includes(needle));
}

const hasEverydaySubstance = createTermMatcher(terms.everydaySubstances);
const hasCureClaim = createTermMatcher(terms.cureClaims);
const hasEndorsement = createTermMatcher(terms.endorsements);
const hasWarning = createTermMatcher(terms.warnings);

/** Favors recall: a match only puts the text in the staff queue, and leaves it published. */
export function mayPromoteDangerousTreatment(text: string): boolean {
  const words = normalizeWords(text);
  if (mentionsUnsafeTreatment(text))
    return !hasWarning(words) || hasCureClaim(words) || hasEndorsement(words);
  return hasEverydaySubstance(words) && hasCureClaim(words);
}
