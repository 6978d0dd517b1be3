import { LANGUAGES, type Language } from '@steadykin/domain';
import type { GuideRecord } from '@steadykin/domain/guides';
import { tokenizeText } from '@steadykin/text-classifier';
import { listGuidePassages } from './training';

const MIN_KNOWN_TOKEN_SHARE = 0.6;
// Log-likelihood by which another language must beat the preferred one.
const PREFERENCE_MARGIN = 2;
const UNSEEN_TOKEN_FREQUENCY = 2e-6;
const KANA = /[\u3040-\u30ff]/;

/** Returns undefined when most words of `text` occur in no guide. */
export type LanguageIdentifier = (text: string, preferredLanguage: string) => Language | undefined;

function countTokenFrequencies(guides: GuideRecord[], language: Language): Map<string, number> {
  const texts = guides.flatMap(({ content }) => content[language] ?? []);
  const tokens = texts
    .flatMap(text => [...text.examples, ...listGuidePassages(text)])
    .flatMap(tokenizeText);
  const frequencies = new Map<string, number>();
  for (const token of tokens)
    frequencies.set(token, (frequencies.get(token) ?? 0) + 1 / tokens.length);
  return frequencies;
}

/** A unigram model of the guides' own words, which is more reliable on short messages than a general detector. */
export function createLanguageIdentifier(guides: GuideRecord[]): LanguageIdentifier {
  const models = LANGUAGES.map(language => ({
    language,
    frequencies: countTokenFrequencies(guides, language),
  }));
  return (text, preferredLanguage) => {
    const tokens = tokenizeText(text).filter(token => !/^\d+$/.test(token));
    if (tokens.length === 0 || KANA.test(text)) return undefined;
    const [best] = models
      .map(({ language, frequencies }) => ({
        language,
        knownShare: tokens.filter(token => frequencies.has(token)).length / tokens.length,
        logLikelihood: tokens.reduce(
          (sum, token) => sum + Math.log(frequencies.get(token) ?? UNSEEN_TOKEN_FREQUENCY),
          language === preferredLanguage ? PREFERENCE_MARGIN : 0
        ),
      }))
      .sort((left, right) => right.logLikelihood - left.logLikelihood);
    return best && best.knownShare >= MIN_KNOWN_TOKEN_SHARE ? best.language : undefined;
  };
}
