import type { CrisisDetection } from '@steadykin/domain';
import {
  deserializeClassifier,
  type Classifier,
  type SerializedClassifier,
} from '@steadykin/text-classifier';

import { assessMessage, selectDetection, type CrisisLabel } from './assessment';
import serializedClassifier from './weights.json';

let classifier: Classifier<CrisisLabel> | undefined;

/**
 * Detects an emergency in a message in any supported language. `null` means that none was
 * recognized, not that the writer is safe. The first call decodes the weights and lexicons.
 */
export function detectCrisis(text: string): CrisisDetection | null {
  classifier ??= deserializeClassifier(serializedClassifier as SerializedClassifier<CrisisLabel>);
  return selectDetection(assessMessage(classifier, text));
}
