import { tokenizeText } from '@steadykin/text-classifier';
import { describe, expect, it } from 'vitest';

import { LEXICONS, type Lexicon } from '../lexicons';
import { buildPhraseIndex, findPhrases } from '../phrase-index';

function hasMatch(phrases: string, text: string): boolean {
  const index = buildPhraseIndex([{ water: phrases } as Lexicon]);
  return findPhrases(index, tokenizeText(text)).length > 0;
}

describe('findPhrases', () => {
  it.each([
    ['an alternative word', 'the pond|lake', 'by the lake'],
    ['a multi-word alternative', 'the pond|hot_tub', 'in the hot tub'],
    ['a wildcard ending', 'swim*', 'swimming'],
    ['a word without its accent', 'río', 'el rio'],
    ['a missing doubled letter', 'swimming', 'swiming'],
    ['an Arabic word with a conjunction and an article', 'مسبح', 'والمسبح'],
    ['Chinese inside unspaced text', '掉进 河|湖', '孩子掉进湖里了'],
  ])('matches %s', (_description, phrases, text) => {
    expect(hasMatch(phrases, text)).toBe(true);
  });

  it('does not match part of a word', () => {
    expect(hasMatch('sea', 'season')).toBe(false);
  });
});

describe('LEXICONS', () => {
  it('has no alternative that normalizes to nothing', () => {
    const alternatives = LEXICONS.flatMap(lexicon => Object.values(lexicon))
      .flatMap(phrases => phrases.split(/[,|\s]+/))
      .filter(alternative => tokenizeText(alternative).length === 0);
    expect(alternatives).toEqual([]);
  });
});
