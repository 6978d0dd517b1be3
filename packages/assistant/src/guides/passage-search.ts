import { selectLocalized, type Language } from '@steadykin/domain';
import type { GuideRecord, GuideText } from '@steadykin/domain/guides';
import { extractSearchTerms } from '../search-terms';

// A term that more guides than this contain does not identify a passage.
const MAX_GUIDE_SHARE = 0.12;

/** Returns, as Markdown, the passage of `guide` that shares the most rare terms with `query`. */
export type PassageSearch = (guide: GuideRecord, query: string) => string | undefined;

function listPassages(text: GuideText): string[] {
  const steps = [...text.steps, ...text.alternativeSteps];
  return [
    text.overview,
    ...steps.map(step => `**${step.title}** ${step.text}`),
    text.whenToGetHelp,
  ];
}

export function createPassageSearch(guides: GuideRecord[], language: Language): PassageSearch {
  const guideCountByTerm = new Map<string, number>();
  for (const { content } of guides) {
    const body = listPassages(selectLocalized(content, language)).join('\n');
    for (const term of new Set(extractSearchTerms(body)))
      guideCountByTerm.set(term, (guideCountByTerm.get(term) ?? 0) + 1);
  }

  return (guide, query) => {
    const text = selectLocalized(guide.content, language);
    const titleTerms = extractSearchTerms(text.title);
    const rareTerms = extractSearchTerms(query).filter(
      term =>
        !titleTerms.includes(term) &&
        (guideCountByTerm.get(term) ?? 0) <= MAX_GUIDE_SHARE * guides.length
    );
    const [best] = listPassages(text)
      .map(passage => {
        const passageTerms = new Set(extractSearchTerms(passage));
        return { passage, matchCount: rareTerms.filter(term => passageTerms.has(term)).length };
      })
      .sort((left, right) => right.matchCount - left.matchCount);
    return best?.matchCount ? best.passage : undefined;
  };
}
