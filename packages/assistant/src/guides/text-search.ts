import { selectLocalized, type Language } from '@steadykin/domain';
import type { GuideRecord } from '@steadykin/domain/guides';
import MiniSearch from 'minisearch';
import { extractSearchTerms } from '../search-terms';
import { listGuidePassages } from './training';

// Bounds the search time for a long message.
const MAX_QUERY_TERM_COUNT = 60;
const FIELD_WEIGHTS = { title: 1, examples: 1, body: 0.5 };

interface TermScore {
  slug: string;
  score: number;
}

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
  // Holds only terms that occur in a guide, so the guides' vocabulary bounds its size.
  const scoresByTerm = new Map<string, TermScore[]>();

  function getTermScores(term: string): TermScore[] {
    const cachedScores = scoresByTerm.get(term);
    if (cachedScores) return cachedScores;
    const scores = search
      .search(term, { boost: FIELD_WEIGHTS, tokenize: text => [text] })
      .map(({ id, score }) => ({ slug: id as string, score }));
    if (scores.length > 0) scoresByTerm.set(term, scores);
    return scores;
  }

  // MiniSearch would multiply the sum by the count of matched terms, which rewards function words.
  return query => {
    const scoresBySlug = new Map<string, number>();
    for (const term of [...new Set(extractSearchTerms(query))].slice(0, MAX_QUERY_TERM_COUNT)) {
      for (const { slug, score } of getTermScores(term))
        scoresBySlug.set(slug, (scoresBySlug.get(slug) ?? 0) + score);
    }
    return scoresBySlug;
  };
}
