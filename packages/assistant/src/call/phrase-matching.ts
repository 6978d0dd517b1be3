import { tokenizeText } from '@steadykin/text-classifier';

/** Comma-separated phrases for each concept. A trailing `*` matches any word ending. */
export type Lexicon<Concept extends string> = Record<Concept, string>;

export interface PhraseMatch<Concept extends string> {
  concept: Concept;
  startIndex: number;
  endIndex: number;
}

interface Phrase<Concept extends string> {
  concept: Concept;
  tokens: string[];
  isPrefix: boolean;
}

// Arabic attaches conjunctions, prepositions and the article to the following word.
const ARABIC_PROCLITICS = /^و?(بال|ال|لل|ب)?/;

const phrasesByLexicon = new WeakMap<object, Phrase<string>[]>();

function getPhrases<Concept extends string>(lexicon: Lexicon<Concept>): Phrase<Concept>[] {
  const phrases =
    phrasesByLexicon.get(lexicon) ??
    Object.entries<string>(lexicon).flatMap(([concept, phraseList]) =>
      phraseList
        .split(',')
        .map(text => ({ concept, tokens: tokenizeText(text), isPrefix: text.endsWith('*') }))
        .filter(phrase => phrase.tokens.length > 0)
    );
  phrasesByLexicon.set(lexicon, phrases);
  return phrases as Phrase<Concept>[];
}

function matchesAt(phrase: Phrase<string>, tokens: string[], startIndex: number): boolean {
  return phrase.tokens.every((expected, offset) => {
    const token = tokens[startIndex + offset] ?? '';
    const allowsSuffix = phrase.isPrefix && offset === phrase.tokens.length - 1;
    return [token, token.replace(ARABIC_PROCLITICS, '')].some(form =>
      allowsSuffix ? form.startsWith(expected) : form === expected
    );
  });
}

/** Scans left to right. The longest phrase wins, so "no one is hurt" does not match "no". */
export function findPhrases<Concept extends string>(
  lexicon: Lexicon<Concept>,
  text: string
): PhraseMatch<Concept>[] {
  const tokens = tokenizeText(text);
  const matches: PhraseMatch<Concept>[] = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    const candidates = getPhrases(lexicon).filter(phrase => matchesAt(phrase, tokens, startIndex));
    const tokenCount = Math.max(1, ...candidates.map(phrase => phrase.tokens.length));
    const endIndex = startIndex + tokenCount;
    for (const { concept, tokens: phraseTokens } of candidates) {
      if (phraseTokens.length === tokenCount) matches.push({ concept, startIndex, endIndex });
    }
    startIndex = endIndex;
  }
  return matches;
}
