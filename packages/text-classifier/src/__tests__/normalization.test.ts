import { describe, expect, it } from 'vitest';

import { normalizeText, tokenizeText } from '../normalization';

describe('normalizeText', () => {
  it('removes case and accents', () => {
    expect(normalizeText('Convulsión, CORAÇÃO, Sœur')).toBe('convulsion, coracao, soeur');
  });

  it('unifies Arabic letter variants and removes diacritics', () => {
    expect(normalizeText('إِلَى المدرسـة')).toBe(normalizeText('الي المدرسه'));
  });

  it('converts full-width and Arabic-Indic digits', () => {
    expect(normalizeText('１２ ٣٤ ۵')).toBe('12 34 5');
  });
});

describe('tokenizeText', () => {
  it('joins English contractions', () => {
    expect(tokenizeText("I can’t, he's asleep")).toEqual(['i', 'cant', 'hes', 'asleep']);
  });

  it('splits French elisions', () => {
    expect(tokenizeText("J'ai peur qu’il s'échappe").join(' ')).toBe('j ai peur qu il s echappe');
  });

  it('makes each Han character a token', () => {
    expect(tokenizeText('孩子玩iPad')).toEqual(['孩', '子', '玩', 'ipad']);
  });

  it('shortens repeated letters', () => {
    expect(tokenizeText('heeeeelp')).toEqual(['heelp']);
  });

  it('returns no tokens for emoji', () => {
    expect(tokenizeText('😀😀 !!')).toEqual([]);
  });
});
