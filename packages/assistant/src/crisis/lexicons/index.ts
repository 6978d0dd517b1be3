import { ar } from './ar';
import type { Lexicon } from './concepts';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';
import { zh } from './zh';

export type { Concept, Lexicon } from './concepts';

/** Every lexicon applies to every message: language detection is unreliable on short text. */
export const LEXICONS: readonly Lexicon[] = [en, es, pt, fr, ar, zh];
