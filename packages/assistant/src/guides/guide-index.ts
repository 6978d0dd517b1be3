import type { Language } from '@steadykin/domain';
import type { GuideRecord } from '@steadykin/domain/guides';
import type { Classifier } from '@steadykin/text-classifier';
import { toTokenString } from '../phrase-matching';
import { createEstimator } from './match-probabilities';
import { createPassageSearch, type PassageSearch } from './passage-search';
import { createTextSearch, type TextSearch } from './text-search';
import { OUT_OF_SCOPE_LABEL } from './training';
import { createLanguageIdentifier, type LanguageIdentifier } from './vocabulary-language';

/** At or above this probability the best guide answers. */
export const CONFIDENT_MATCH_PROBABILITY = 0.6;
/** At or above this probability the reply asks which of the best guides was meant. */
export const PLAUSIBLE_MATCH_PROBABILITY = 0.15;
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

  // The classifier can still hold the label of a deleted guide.
  const labels = [
    ...new Set([...guidesBySlug.keys(), OUT_OF_SCOPE_LABEL, ...(classifier?.labels ?? [])]),
  ];
  const estimateProbabilities = createEstimator(labels, classifier);

  /** The first elements correspond to `guides`. */
  function computeProbabilities(text: string, language: Language): number[] {
    const exampleSlug = slugsByExample.get(toTokenString(text));
    if (exampleSlug) return labels.map(label => (label === exampleSlug ? 1 : 0));
    const searchText = (searchByLanguage[language] ??= createTextSearch(guides, language));
    return estimateProbabilities(searchText(text), text);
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
        .map((guide, index) => ({ guide, probability: probabilities[index]! }))
        .sort((left, right) => right.probability - left.probability)
        .slice(0, MATCH_COUNT);
    },
  };
}
