import { tokenizeText } from '@steadykin/text-classifier';

import { matchConcepts } from './concept-matching';
import type { Concept } from './lexicons';
import { getDistance, type ConceptMatch } from './phrase-index';
import { findMatchingRules, type CrisisRule } from './rules';

export interface PassageAnalysis {
  text: string;
  tokenCount: number;
  conceptCount: number;
  rules: CrisisRule[];
  /** Classifier features shared by all languages, so an example in one also trains the others. */
  tags: string[];
}

const MAX_PAIR_DISTANCE = 12;
const MAX_SHORT_PASSAGE_TOKENS = 10;
const NEUTRAL_CONCEPTS: ReadonlySet<Concept> = new Set([
  'child',
  'adult',
  'dailyLiving',
  'routine',
  'food',
  'belonging',
  'adviceRequest',
  'enjoyment',
]);

export function analyzePassage(text: string): PassageAnalysis {
  const tokens = tokenizeText(text);
  const matches = matchConcepts(tokens);
  const rules = findMatchingRules(matches);
  const tags = new Set([
    ...matches.map(({ concept }) => concept),
    ...listConceptPairs(matches),
    ...rules.flatMap(({ name, kind }) => [`rule:${name}`, `kind:${kind}`]),
  ]);
  if (isShortAndNeutral(tokens.length, matches)) tags.add('shortAndNeutral');
  return {
    text,
    tokenCount: tokens.length,
    conceptCount: matches.length,
    rules,
    tags: Array.from(tags),
  };
}

/**
 * Most crisis examples are short, so "my son" and "not" alone would raise the risk of a short
 * passage. Tagging those with no risk concept lets the classifier learn their lower base rate.
 */
function isShortAndNeutral(tokenCount: number, matches: readonly ConceptMatch[]): boolean {
  return (
    tokenCount <= MAX_SHORT_PASSAGE_TOKENS &&
    matches.every(({ concept }) => NEUTRAL_CONCEPTS.has(concept))
  );
}

/** Lists nearby pairs of different concepts, each in alphabetical order, such as "head+impact". */
function listConceptPairs(matches: readonly ConceptMatch[]): string[] {
  return matches.flatMap(left =>
    matches
      .filter(
        right => left.concept < right.concept && getDistance(left, right) <= MAX_PAIR_DISTANCE
      )
      .map(right => `${left.concept}+${right.concept}`)
  );
}
