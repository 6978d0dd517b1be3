import { tokenizeText } from '@steadykin/text-classifier';

import type { Concept, Lexicon } from './lexicons';

/** A lexicon phrase found in a message, from token index `start` up to but excluding `end`. */
export interface ConceptMatch {
  concept: Concept;
  start: number;
  end: number;
}

interface TrieNode {
  children: Map<string, TrieNode>;
  concepts: Set<Concept>;
}

export interface PhraseIndex {
  root: TrieNode;
  /** The words that end in a wildcard, without it. */
  prefixes: Set<string>;
}

const WILDCARD = '*';
const MIN_PREFIX_LENGTH = 2;
const MAX_PREFIX_LENGTH = 14;
const MIN_TYPO_TOLERANT_LENGTH = 6;
const DOUBLED_LETTER = /([a-z])\1/g;
const ARABIC_CONJUNCTION = /^[وف](?=..)/;
const ARABIC_ARTICLE_OR_PREPOSITION = /^(بال|لل|ال|ب|ل)(?=..)/;

export function buildPhraseIndex(lexicons: readonly Lexicon[]): PhraseIndex {
  const index: PhraseIndex = { root: createNode(), prefixes: new Set() };
  for (const lexicon of lexicons) {
    for (const [concept, phrases] of Object.entries(lexicon) as [Concept, string][]) {
      for (const phrase of phrases.split(',')) insertPhrase(index, phrase, concept);
    }
  }
  return index;
}

/** Finds every phrase in `tokens`, ordered by `start`. Time is linear in the number of tokens. */
export function findPhrases(index: PhraseIndex, tokens: readonly string[]): ConceptMatch[] {
  const keysByToken = tokens.map(token => getLookupKeys(index, token));
  const matches: ConceptMatch[] = [];

  function visitChildren(node: TrieNode, start: number, tokenIndex: number): void {
    for (const key of keysByToken[tokenIndex] ?? []) {
      const child = node.children.get(key);
      if (!child) continue;
      child.concepts.forEach(concept => matches.push({ concept, start, end: tokenIndex + 1 }));
      visitChildren(child, start, tokenIndex + 1);
    }
  }

  tokens.forEach((_token, start) => visitChildren(index.root, start, start));
  return matches;
}

/** The number of tokens between two matches; zero or less when they touch or overlap. */
export function getDistance(left: ConceptMatch, right: ConceptMatch): number {
  return Math.max(left.start, right.start) - Math.min(left.end, right.end);
}

function createNode(): TrieNode {
  return { children: new Map(), concepts: new Set() };
}

function insertPhrase(index: PhraseIndex, phrase: string, concept: Concept): void {
  let nodes = [index.root];
  for (const word of phrase.trim().split(/\s+/)) {
    const paths = word.split('|').map(alternative => parseAlternative(index, alternative));
    nodes = nodes.flatMap(node => paths.map(keys => keys.reduce(getOrCreateChild, node)));
  }
  for (const node of nodes) node.concepts.add(concept);
}

/** Converts one alternative to trie keys, and registers its prefix if it has a wildcard. */
function parseAlternative(index: PhraseIndex, alternative: string): string[] {
  const tokens = tokenizeText(alternative);
  const prefix = alternative.endsWith(WILDCARD) ? tokens.pop() : undefined;
  const keys = tokens.map(removeDoubledLetters);
  if (prefix === undefined) return keys;
  index.prefixes.add(prefix);
  return [...keys, prefix + WILDCARD];
}

function getOrCreateChild(node: TrieNode, key: string): TrieNode {
  const child = node.children.get(key) ?? createNode();
  node.children.set(key, child);
  return child;
}

/** Lists the trie keys that `token` can match: itself, its Arabic base forms, and their prefixes. */
function getLookupKeys(index: PhraseIndex, token: string): string[] {
  const withoutConjunction = token.replace(ARABIC_CONJUNCTION, '');
  const forms = new Set([
    token,
    withoutConjunction,
    withoutConjunction.replace(ARABIC_ARTICLE_OR_PREPOSITION, ''),
  ]);

  const keys: string[] = [];
  forms.forEach(form => {
    keys.push(removeDoubledLetters(form));
    const maxLength = Math.min(form.length, MAX_PREFIX_LENGTH);
    for (let length = MIN_PREFIX_LENGTH; length <= maxLength; length++) {
      const prefix = form.slice(0, length);
      if (index.prefixes.has(prefix)) keys.push(prefix + WILDCARD);
    }
  });
  return keys;
}

/** Makes "batery" equal "battery". Short words keep their spelling: "off" is not "of". */
function removeDoubledLetters(token: string): string {
  const shortened = token.replace(DOUBLED_LETTER, '$1');
  return shortened.length >= MIN_TYPO_TOLERANT_LENGTH ? shortened : token;
}
