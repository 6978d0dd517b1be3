import { LEXICONS, type Concept } from './lexicons';
import { buildPhraseIndex, findPhrases, type ConceptMatch, type PhraseIndex } from './phrase-index';

// Emergencies such as "not breathing" contain their own negation, so only these can be negated.
const NEGATABLE_CONCEPTS: ReadonlySet<Concept> = new Set([
  'suicidalAct',
  'deathWish',
  'selfInjury',
  'suicideTopic',
  'violence',
]);

let phraseIndex: PhraseIndex | undefined;

/**
 * Finds the concepts in `tokens`, ordered by position. A phrase that overlaps an idiom is dropped,
 * and a negated one is reported as `reassurance`.
 */
export function matchConcepts(tokens: readonly string[]): ConceptMatch[] {
  phraseIndex ??= buildPhraseIndex(LEXICONS);
  const matches = findPhrases(phraseIndex, tokens);

  const idiomTokenIndices = new Set(
    matches.filter(({ concept }) => concept === 'idiom').flatMap(listTokenIndices)
  );
  const negationEnds = new Set(
    matches.filter(({ concept }) => concept === 'negation').map(({ end }) => end)
  );
  const isLiteral = (match: ConceptMatch): boolean =>
    !listTokenIndices(match).some(tokenIndex => idiomTokenIndices.has(tokenIndex));
  const isNegated = ({ concept, start }: ConceptMatch): boolean =>
    NEGATABLE_CONCEPTS.has(concept) && negationEnds.has(start);

  return matches
    .filter(match => match.concept !== 'negation')
    .filter(match => match.concept === 'idiom' || isLiteral(match))
    .map(match => (isNegated(match) ? { ...match, concept: 'reassurance' } : match));
}

function listTokenIndices({ start, end }: ConceptMatch): number[] {
  return Array.from({ length: end - start }, (_value, offset) => start + offset);
}
