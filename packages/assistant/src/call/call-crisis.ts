import type { CrisisDetection } from '@steadykin/domain';
import type { Situation } from '@steadykin/domain/voice-call';
import {
  deserializeClassifier,
  rankLabels,
  type Classifier,
  type SerializedClassifier,
} from '@steadykin/text-classifier';
import { detectCrisis } from '../crisis';
import { analyzePassage } from '../crisis/passage-analysis';
import serializedClassifier from './routine-speech-weights.json';

/** Chosen from the table that `scripts/train-call.ts --cross-validate` prints. */
const MIN_ROUTINE_PROBABILITY = 0.5;

export type SpeechLabel = 'routine' | 'crisis';

let classifier: Classifier<SpeechLabel> | undefined;

/** The probability that `text` is what callers ordinarily say, rather than a report of a crisis. */
export function getRoutineProbability(model: Classifier<SpeechLabel>, text: string): number {
  const labels = rankLabels(model, analyzePassage(text));
  return labels.find(({ label }) => label === 'routine')?.probability ?? 0;
}

export function isCaregiverRisk({ kind }: CrisisDetection): boolean {
  return kind === 'self_harm' || kind === 'harm_to_child';
}

/**
 * The crisis detector flags many plain descriptions of a meltdown, which every caller gives. When
 * no named rule matches and the text is routine for a call, the detection drops one level: an
 * alert becomes the safety question, and a check-in is skipped. Only a rule can flag a bare answer
 * to the current question.
 */
export function detectCallCrisis(
  text: string,
  situation: Situation | undefined,
  isExpectedAnswer: boolean
): CrisisDetection | null {
  classifier ??= deserializeClassifier(serializedClassifier as SerializedClassifier<SpeechLabel>);
  const detection = detectCrisis(text);
  if (!detection || analyzePassage(text).rules.length > 0) return detection;
  if (isExpectedAnswer) return null;
  if (getRoutineProbability(classifier, text) < MIN_ROUTINE_PROBABILITY) return detection;

  // An overwhelmed caregiver is always asked about a possible risk to themselves or the child.
  const needsCheckIn =
    detection.level === 'alert' ||
    (situation === 'parent_overwhelmed' && isCaregiverRisk(detection));
  return needsCheckIn ? { ...detection, level: 'check_in' } : null;
}
