import { resolveLanguage } from '@steadykin/domain';
import phrases from './phrases.json';

export type Phrases = typeof phrases.en;

export function getPhrases(language: string): Phrases {
  return phrases[resolveLanguage(language)];
}
