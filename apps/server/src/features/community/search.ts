import { findSupportedLanguage, type Language } from '@steadykin/domain';
import { normalizeText } from '@steadykin/text-classifier';
import { sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { cacheStatement } from '../../platform/database/statements';

const MAX_WORD_LENGTH = 64;
const TOKEN = /\p{Script=Han}+|(?:(?!\p{Script=Han})[\p{L}\p{M}\p{N}])+/gu;
const HAN_TOKEN = /^\p{Script=Han}/u;
const ARABIC_TOKEN = /^\p{Script=Arabic}/u;
const ARABIC_ARTICLE = /^(?:[وف]?[بك]?ال|لل)(?=.{3})/;
const ARABIC_GRAM_LENGTH = 3;

/** PostgreSQL's built-in Snowball dictionaries. */
const STEMMERS: Partial<Record<Language, string>> = {
  en: 'english_stem',
  es: 'spanish_stem',
  pt: 'portuguese_stem',
  fr: 'french_stem',
  ar: 'arabic_stem',
};

/** Returns the distinct normalized words and runs of Han characters. They contain no operator or quote. */
function splitTokens(text: string): { words: string[]; hanRuns: string[] } {
  const tokens = [...new Set(normalizeText(text).match(TOKEN))];
  return {
    words: tokens
      .filter(token => !HAN_TOKEN.test(token))
      .map(word => [...word].slice(0, MAX_WORD_LENGTH).join('')),
    hanRuns: tokens.filter(token => HAN_TOKEN.test(token)),
  };
}

function createGrams(text: string, length: number): string[] {
  const characters = [...text];
  return characters
    .slice(length - 1)
    .map((_, index) => characters.slice(index, index + length).join(''));
}

const getStemStatement = cacheStatement(db =>
  db
    .select({
      stems: sql<string[]>`array(
        select language || ':' || coalesce((ts_lexize(dictionary, word))[1], word)
        from unnest(${sql.placeholder('languages')}::text[], ${sql.placeholder('dictionaries')}::regdictionary[])
          as stemmers (language, dictionary))`,
    })
    .from(
      sql`unnest(${sql.placeholder('words')}::text[]) with ordinality as words (word, position)`
    )
    .orderBy(sql`position`)
    .prepare('stem_words')
);

/**
 * Returns each word's stems, each prefixed with its language: otherwise the Spanish stem of "care"
 * would find the English "car". A stop word is its own stem.
 */
async function stemWords(
  db: Database,
  words: string[],
  languages: Language[]
): Promise<string[][]> {
  if (words.length === 0) return [];
  const dictionaries = languages.map(language => STEMMERS[language]);
  const rows = await getStemStatement(db).execute({ words, languages, dictionaries });
  return rows.map(row => row.stems);
}

function joinLexemes(lexemes: string[], operator: '&' | '|'): string {
  return `(${lexemes.map(lexeme => `'${lexeme}'`).join(` ${operator} `)})`;
}

/**
 * Returns a tsvector literal. Every word gets an English stem, so that it matches itself even when
 * `languageTag` is wrong. Chinese and Arabic also get n-grams, which find a word inside a longer run.
 */
export async function createSearchVector(
  db: Database,
  text: string,
  languageTag: string
): Promise<string> {
  const { words, hanRuns } = splitTokens(text);
  const language = findSupportedLanguage(languageTag);
  const hasOwnStemmer = language && language !== 'en' && STEMMERS[language];
  const lexemes = [
    ...(await stemWords(db, words, hasOwnStemmer ? ['en', language] : ['en'])).flat(),
    ...words
      .filter(word => ARABIC_TOKEN.test(word))
      .flatMap(word => createGrams(word, ARABIC_GRAM_LENGTH)),
    ...hanRuns.flatMap(run => [...run, ...createGrams(run, 2)]),
  ];
  return lexemes.map(lexeme => `'${lexeme}'`).join(' ');
}

/** Returns a tsquery literal that requires every word, or undefined when `text` has no word. */
export async function createSearchQuery(db: Database, text: string): Promise<string | undefined> {
  const { words, hanRuns } = splitTokens(text);
  const stemsByWord = await stemWords(db, words, Object.keys(STEMMERS) as Language[]);
  const wordClauses = words.map((word, index) => {
    const anyStem = joinLexemes(stemsByWord[index] ?? [], '|');
    const grams = ARABIC_TOKEN.test(word)
      ? createGrams(word.replace(ARABIC_ARTICLE, ''), ARABIC_GRAM_LENGTH)
      : [];
    return grams.length > 0 ? `(${anyStem} | ${joinLexemes(grams, '&')})` : anyStem;
  });
  const hanClauses = hanRuns.map(run =>
    joinLexemes([...run].length > 1 ? createGrams(run, 2) : [run], '&')
  );
  return [...wordClauses, ...hanClauses].join(' & ') || undefined;
}
