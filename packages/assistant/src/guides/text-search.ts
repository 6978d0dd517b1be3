import { selectLocalized, type Language } from '@steadykin/domain';
import type { GuideRecord } from '@steadykin/domain/guides';
import MiniSearch from 'minisearch';
import { extractSearchTerms } from '../search-terms';
import { listGuidePassages } from './training';

// Bounds the search time for a long message.
const MAX_QUERY_TERM_COUNT = 60;

/** Returns BM25 scores by slug. */
export type TextSearch = (query: string) => Map<string, number>;

export function createTextSearch(guides: GuideRecord[], language: Language): TextSearch {
  const search = new MiniSearch({
    idField: 'slug',
    fields: ['title', 'examples', 'body'],
    tokenize: extractSearchTerms,
    processTerm: term => term,
  });
  search.addAll(
    guides.map(({ slug, content }) => {
      const text = selectLocalized(content, language);
      return {
        slug,
        title: text.title,
        examples: text.examples.join('\n'),
        body: listGuidePassages(text).join('\n'),
      };
    })
  );
  return query => {
    const results = search.search(query, {
      boost: { title: 1, examples: 1, body: 0.5 },
      tokenize: text => [...new Set(extractSearchTerms(text))].slice(0, MAX_QUERY_TERM_COUNT),
    });
    // MiniSearch multiplies by the count of matched terms, which rewards function words.
    return new Map(
      results.map(result => [result.id as string, result.score / result.queryTerms.length])
    );
  };
}
