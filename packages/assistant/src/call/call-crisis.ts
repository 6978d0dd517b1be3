import type { CrisisDetection } from '@steadykin/domain';
import type { Situation } from '@steadykin/domain/voice-call';
import { detectCrisis } from '../crisis';
import { analyzePassage } from '../crisis/passage-analysis';

export function isCaregiverRisk({ kind }: CrisisDetection): boolean {
  return kind === 'self_harm' || kind === 'harm_to_child';
}

/**
 * Applies the call's context to the shared detector. Only a rule can flag a bare answer to the
 * current question, and an overwhelmed caregiver who voices despair is always asked about safety.
 */
export function detectCallCrisis(
  text: string,
  situation: Situation | undefined,
  isExpectedAnswer: boolean
): CrisisDetection | null {
  const { rules, tags } = analyzePassage(text);
  if (isExpectedAnswer && rules.length === 0) return null;

  const isDespairing = situation === 'parent_overwhelmed' && tags.includes('despair');
  return detectCrisis(text) ?? (isDespairing ? { kind: 'self_harm', level: 'check_in' } : null);
}
