import type { Language } from '@steadykin/domain';
import type { GuideRecord } from '@steadykin/domain/guides';
import { rankLabels, type Classifier } from '@steadykin/text-classifier';
import { toTokenString } from '../phrase-matching';
import { createPassageSearch, type PassageSearch } from './passage-search';
import { createTextSearch, type TextSearch } from './text-search';
import { OUT_OF_SCOPE_LABEL } from './training';
import { createLanguageIdentifier, type LanguageIdentifier } from './vocabulary-language';

// Both signals are added as log-odds and normalized. The weights come from held-out examples.
const CLASSIFIER_WEIGHT = 0.8;
const SEARCH_WEIGHT = 0.1;
const SEARCH_ONLY_WEIGHT = 0.4;
// The search score that a guide must beat to be likelier than no guide.
const OUT_OF_SCOPE_SEARCH_SCORE = 9;
/** At or above this probability the best guide answers. */
export const CONFIDENT_MATCH_PROBABILITY = 0.6;
/** At or above this probability the reply asks which of the best guides was meant. */
export const PLAUSIBLE_MATCH_PROBABILITY = 0.15;
const MIN_PROBABILITY = 1e-9;
const MATCH_COUNT = 3;

export interface GuideMatch {
  guide: GuideRecord;
  probability: number;
}

export interface GuideIndex {
  guides: GuideRecord[];
  findGuide(slug: string): GuideRecord | undefined;
  /** Returns the three best guides. Their probabilities sum to less than 1. */
  matchGuides(text: string, language: Language): GuideMatch[];
  /** Returns the Markdown passage of `guide` that is closest to `text`, if any is close. */
  findPassage(guide: GuideRecord, text: string, language: Language): string | undefined;
  identifyLanguage: LanguageIdentifier;
}

function convertToProbabilities(scores: Map<string, number>): Map<string, number> {
  const maxScore = Math.max(...scores.values());
  const total = [...scores.values()].reduce((sum, score) => sum + Math.exp(score - maxScore), 0);
  return new Map([...scores].map(([label, score]) => [label, Math.exp(score - maxScore) / total]));
}

export function createGuideIndex(guides: GuideRecord[], classifier?: Classifier): GuideIndex {
  const guidesBySlug = new Map(guides.map(guide => [guide.slug, guide]));
  // A message that repeats a title or an example needs no estimate.
  const slugsByExample = new Map(
    guides.flatMap(({ slug, content }) =>
      Object.values(content).flatMap(text =>
        [text.title, ...text.examples].map(example => [toTokenString(example), slug] as const)
      )
    )
  );
  const searchByLanguage: Partial<Record<Language, TextSearch>> = {};
  const passageSearchByLanguage: Partial<Record<Language, PassageSearch>> = {};

  function computeProbabilities(text: string, language: Language): Map<string, number> {
    const exampleSlug = slugsByExample.get(toTokenString(text));
    if (exampleSlug) return new Map([[exampleSlug, 1]]);

    const searchScores = (searchByLanguage[language] ??= createTextSearch(guides, language))(text);
    const searchProbabilities = convertToProbabilities(
      new Map(
        [...searchScores, [OUT_OF_SCOPE_LABEL, OUT_OF_SCOPE_SEARCH_SCORE] as const].map(
          ([label, score]) => [label, SEARCH_ONLY_WEIGHT * score]
        )
      )
    );
    if (!classifier) return searchProbabilities;

    const combinedProbabilities = convertToProbabilities(
      new Map(
        rankLabels(classifier, { text }).map(({ label, probability }) => {
          const searchScore =
            label === OUT_OF_SCOPE_LABEL
              ? OUT_OF_SCOPE_SEARCH_SCORE
              : (searchScores.get(label) ?? 0);
          return [
            label,
            CLASSIFIER_WEIGHT * Math.log(probability + MIN_PROBABILITY) +
              SEARCH_WEIGHT * searchScore,
          ];
        })
      )
    );
    // Guides that the classifier does not know keep their share from text search.
    const untrained = [...searchProbabilities].filter(
      ([label]) => !combinedProbabilities.has(label)
    );
    const trainedShare = 1 - untrained.reduce((sum, [, probability]) => sum + probability, 0);
    return new Map([
      ...untrained,
      ...[...combinedProbabilities].map(
        ([label, probability]) => [label, probability * trainedShare] as const
      ),
    ]);
  }

  return {
    guides,
    findGuide: slug => guidesBySlug.get(slug),
    findPassage: (guide, text, language) =>
      (passageSearchByLanguage[language] ??= createPassageSearch(guides, language))(guide, text),
    identifyLanguage: createLanguageIdentifier(guides),
    matchGuides(text, language) {
      const probabilities = computeProbabilities(text, language);
      return guides
        .map(guide => ({ guide, probability: probabilities.get(guide.slug) ?? 0 }))
        .sort((left, right) => right.probability - left.probability)
        .slice(0, MATCH_COUNT);
    },
  };
}
