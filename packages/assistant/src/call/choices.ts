import { SITUATIONS, type Choice, type DialogueState } from '@steadykin/domain/voice-call';

const CHOICES: Record<DialogueState['phase'], readonly Choice[]> = {
  safety: ['safe', 'unsafe'],
  emergency: ['safe'],
  steady: ['ready', 'unsafe'],
  situation: SITUATIONS,
  pain: ['pain', 'no_pain'],
  pain_advice: ['ready'],
  step: ['better', 'same', 'worse'],
  recovery: ['finish', 'more'],
  closed: [],
};

/** The reply buttons of the current phase. */
export function listChoices(state: DialogueState): readonly Choice[] {
  return CHOICES[state.phase];
}
