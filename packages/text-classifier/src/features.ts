import { stemmer } from 'stemmer';

import { isHanCharacter, tokenizeText } from './normalization';

/** The weight of each feature before IDF scaling, keyed by the feature's hash. */
export type Features = Map<number, number>;

const TOKEN_WEIGHT = 1;
const TOKEN_SEQUENCE_WEIGHT = 0.7;
// A word yields about ten character n-grams, which would outweigh its stem at equal weight.
const CHARACTER_NGRAM_WEIGHT = 0.4;
const TAG_WEIGHT = 1.2;
const CHARACTER_NGRAM_LENGTHS = [3, 4];
const MAX_STEMMED_LENGTH = 24;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
// 30 bits keep a hash in the small-integer representation of JavaScript engines.
const HASH_MASK = 0x3fffffff;

const Namespace = { token: 1, tokenSequence: 2, characterNgram: 3, tag: 4 } as const;

/**
 * Extracts word stems, word pairs and character 3- and 4-grams; for Han text, character 1- to
 * 3-grams. `tags` are additional features that the caller computed, such as lexicon categories.
 */
export function extractFeatures(text: string, tags: readonly string[] = []): Features {
  const features: Features = new Map();
  let previousStem = '';
  let previousHanPair = '';

  for (const token of tokenizeText(text)) {
    const isHan = isHanCharacter(token);
    const stem = isHan || token.length > MAX_STEMMED_LENGTH ? token : stemmer(token);
    const pair = `${previousStem} ${stem}`;

    features.set(hashString(Namespace.token, stem), TOKEN_WEIGHT);
    if (previousStem) {
      // Most Chinese words are two characters long, so a Han pair counts as a word.
      const weight = isHan ? TOKEN_WEIGHT : TOKEN_SEQUENCE_WEIGHT;
      features.set(hashString(Namespace.tokenSequence, pair), weight);
    }
    if (!isHan) {
      addCharacterNgrams(features, token);
    } else if (previousHanPair) {
      const triple = `${previousHanPair} ${stem}`;
      features.set(hashString(Namespace.tokenSequence, triple), TOKEN_SEQUENCE_WEIGHT);
    }

    previousHanPair = isHan && isHanCharacter(previousStem) ? pair : '';
    previousStem = stem;
  }

  for (const tag of tags) features.set(hashString(Namespace.tag, tag), TAG_WEIGHT);
  return features;
}

function addCharacterNgrams(features: Features, token: string): void {
  const padded = ` ${token} `;
  for (const length of CHARACTER_NGRAM_LENGTHS) {
    for (let start = 0; start + length <= padded.length; start++) {
      const hash = hashString(Namespace.characterNgram, padded, start, start + length);
      features.set(hash, CHARACTER_NGRAM_WEIGHT);
    }
  }
}

/** FNV-1a over the UTF-16 code units of `text` from `start` to `end`. */
function hashString(namespace: number, text: string, start = 0, end = text.length): number {
  let hash = Math.imul(FNV_OFFSET_BASIS ^ namespace, FNV_PRIME);
  for (let index = start; index < end; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash ^ (hash >>> 15)) & HASH_MASK;
}
