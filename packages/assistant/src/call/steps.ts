import type { DialogueContext, DialogueState, Situation } from '@steadykin/domain/voice-call';
import type { LineKey } from './script';

const STEPS: Record<Situation, LineKey[]> = {
  meltdown_home: ['step.clearSpace', 'step.lowerInput', 'step.calmingAid', 'step.stayNear'],
  meltdown_public: ['step.quietSpot', 'step.shield', 'step.calmingAid', 'step.dropErrand'],
  meltdown_car: ['step.pullOver', 'step.quietCar', 'step.calmingAid', 'step.waitParked'],
  hitting: ['step.stepBack', 'step.fewWords', 'step.calmingAid', 'step.safeOutlet'],
  self_injury: ['step.cushion', 'step.lowerInput', 'step.calmingAid', 'step.safePressure'],
  shutdown: ['step.stopAsking', 'step.lowerInput', 'step.calmingAid', 'step.wordlessAnswer'],
  refusal: ['step.pauseDemand', 'step.twoChoices', 'step.calmingAid', 'step.firstThen'],
  parent_overwhelmed: ['step.stepAway', 'step.coolWater', 'step.callSomeone', 'step.oneThing'],
  other: ['step.fewWords', 'step.lowerInput', 'step.calmingAid', 'step.stayNear'],
};

export function listSteps(state: DialogueState, context: DialogueContext): LineKey[] {
  return STEPS[state.situation ?? 'other'].map(key =>
    key === 'step.calmingAid' && !context.calmingAid ? 'step.comfortItem' : key
  );
}
