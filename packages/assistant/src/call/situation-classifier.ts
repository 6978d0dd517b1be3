import type { Language } from '@steadykin/domain';
import type { Situation } from '@steadykin/domain/voice-call';
import {
  deserializeClassifier,
  rankLabels,
  type Classifier,
  type SerializedClassifier,
} from '@steadykin/text-classifier';
import { createSituationInput } from './situation-cues';
import serializedClassifier from './weights.json';

const MIN_PROBABILITY = 0.4;

let classifier: Classifier<Situation> | undefined;

/** Returns undefined when the text describes no known situation or the classifier is unsure. */
export function selectSituation(
  model: Classifier<Situation>,
  text: string,
  language: Language
): Exclude<Situation, 'other'> | undefined {
  const [best] = rankLabels(model, createSituationInput(text, language));
  if (!best || best.label === 'other' || best.probability < MIN_PROBABILITY) return undefined;
  return best.label;
}

export function classifySituation(
  text: string,
  language: Language
): Exclude<Situation, 'other'> | undefined {
  classifier ??= deserializeClassifier(serializedClassifier as SerializedClassifier<Situation>);
  return selectSituation(classifier, text, language);
}
