import { tokenizeText } from '@steadykin/text-classifier';

import { matchConcepts } from './concept-matching';
import { getDistance, type ConceptMatch } from './phrase-index';
import { findMatchingRules, type CrisisRule } from './rules';

export interface PassageAnalysis {
  text: string;
  tokenCount: number;
  rules: CrisisRule[];
  /** Classifier features shared by all languages, so an example in one also trains the others. */
  tags: string[];
}

const MAX_PAIR_DISTANCE = 12;

export function analyzePassage(text: string): PassageAnalysis {
  const tokens = tokenizeText(text);
  const matches = matchConcepts(tokens);
  const rules = findMatchingRules(matches);
  const tags = new Set([
    ...matches.map(({ concept }) => concept),
    ...listConceptPairs(matches),
    ...rules.flatMap(({ name, kind }) => [`rule:${name}`, `kind:${kind}`]),
  ]);
  return { text, tokenCount: tokens.length, rules, tags: Array.from(tags) };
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
