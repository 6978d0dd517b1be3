import type { Guide } from '@steadykin/domain/guides';
import MiniSearch from 'minisearch';
import { extractSearchTerms } from '../search-terms';

/** Returns a search, as the user types, over guides that are already on the device. */
export function createGuideSearch(guides: Guide[]): (query: string) => Guide[] {
  const search = new MiniSearch({
    fields: ['title', 'overview', 'steps'],
    tokenize: extractSearchTerms,
    processTerm: term => term,
  });
  search.addAll(
    guides.map(({ title, overview, steps, alternativeSteps }, id) => ({
      id,
      title,
      overview,
      steps: [...steps, ...alternativeSteps].map(step => `${step.title} ${step.text}`).join(' '),
    }))
  );
  return query =>
    search
      .search(query, {
        boost: { title: 5, overview: 2 },
        prefix: true,
        fuzzy: term => (term.length > 5 ? 1 : false),
      })
      .flatMap(result => guides[result.id as number] ?? []);
}
