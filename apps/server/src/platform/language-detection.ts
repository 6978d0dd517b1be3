import { createRequire } from 'node:module';
import { findSupportedLanguage } from '@steadykin/domain';
import type * as Tinyld from 'tinyld';

const MIN_WORD_COUNT = 3;
// On short text the detector often prefers a rare language by a small margin.
const PROFILE_LANGUAGE_WEIGHT = 3;
const SUPPORTED_LANGUAGE_WEIGHT = 2;
const WORD = /\p{L}+/gu;
const NON_LATIN_LETTER = /[^\P{L}\p{Script=Latin}]/u;

const requireModule = createRequire(import.meta.url);

/** Loaded at first use, because its language profiles take about 40 MiB. */
function loadDetector(): typeof Tinyld {
  return requireModule('tinyld') as typeof Tinyld;
}

/** Returns an ISO 639-1 code, or `fallbackLanguage` when the text is too short to tell. */
export function detectLanguage(text: string, fallbackLanguage: string): string {
  const fallbackCode = fallbackLanguage.toLowerCase().split('-')[0] as string;
  if ((text.match(WORD)?.length ?? 0) < MIN_WORD_COUNT && !NON_LATIN_LETTER.test(text))
    return fallbackCode;

  function getWeightedScore({ lang, accuracy }: { lang: string; accuracy: number }): number {
    if (lang === fallbackCode) return accuracy * PROFILE_LANGUAGE_WEIGHT;
    return accuracy * (findSupportedLanguage(lang) ? SUPPORTED_LANGUAGE_WEIGHT : 1);
  }
  const candidates = loadDetector()
    .detectAll(text)
    .filter(({ lang }) => lang.length === 2);
  return (
    candidates.toSorted((left, right) => getWeightedScore(right) - getWeightedScore(left))[0]
      ?.lang ?? fallbackCode
  );
}
