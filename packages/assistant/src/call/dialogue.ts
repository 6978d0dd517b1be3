import type { CrisisDetection } from '@steadykin/domain';
import {
  type CallerInput,
  type Choice,
  type DialogueContext,
  type DialogueState,
  type Situation,
} from '@steadykin/domain/voice-call';
import { tokenizeText } from '@steadykin/text-classifier';
import { interpretAnswer, isBareAnswer } from './answers';
import { detectCallCrisis, isCaregiverRisk } from './call-crisis';
import { listChoices } from './choices';
import type { LineKey } from './script';
import { classifySituation } from './situation-classifier';
import { listSteps } from './steps';

/** After this many retries, unclear speech is assumed to be addressed to the child. */
const MAX_RETRY_COUNT = 2;

export interface DialogueTurn {
  state: DialogueState;
  /** At most two sentences. Empty when the assistant keeps listening without a reply. */
  lineKeys: LineKey[];
}

export const OPENING_TURN: DialogueTurn = {
  state: {
    phase: 'safety',
    situation: null,
    hasSteadied: false,
    isPainSuspected: null,
    givenStepCount: 0,
    helpfulStepIndex: null,
    unclearTurnCount: 0,
    crisis: null,
    hadSafetyConcern: false,
  },
  lineKeys: ['greeting', 'ask.safety'],
};

/** The lines that state the current phase: an instruction, if it has one, then its question. */
function getPhaseLines(state: DialogueState, context: DialogueContext): LineKey[] {
  switch (state.phase) {
    case 'emergency':
      return [`emergency.${state.crisis?.kind ?? 'general'}`, 'ask.emergency'];
    case 'pain_advice':
      return ['painAdvice', 'ask.pain_advice'];
    case 'step':
      return [listSteps(state, context)[state.givenStepCount - 1] ?? 'waitItOut', 'ask.step'];
    case 'closed':
      return ['closing.praise', 'closing.goodbye'];
    default:
      return [`ask.${state.phase}`];
  }
}

/** Keeps a turn to two sentences: a lead-in displaces the question that follows an instruction. */
function createTurn(
  state: DialogueState,
  context: DialogueContext,
  leadIn?: LineKey
): DialogueTurn {
  const lineKeys = [...(leadIn ? [leadIn] : []), ...getPhaseLines(state, context)].slice(0, 2);
  return { state: { ...state, unclearTurnCount: 0 }, lineKeys };
}

/** Moves to the first part of the guide that is still outstanding. */
function continueGuide(
  state: DialogueState,
  context: DialogueContext,
  leadIn?: LineKey
): DialogueTurn {
  if (!state.hasSteadied) return createTurn({ ...state, phase: 'steady' }, context, leadIn);
  if (!state.situation) return createTurn({ ...state, phase: 'situation' }, context, leadIn);
  // A driver must stop before any other question, and a parent at their limit needs relief first.
  const skipsPainQuestion =
    state.situation === 'parent_overwhelmed' ||
    (state.situation === 'meltdown_car' && state.givenStepCount === 0);
  if (state.isPainSuspected === null && !skipsPainQuestion)
    return createTurn({ ...state, phase: 'pain' }, context, leadIn);
  if (state.givenStepCount >= listSteps(state, context).length)
    return createTurn({ ...state, phase: 'recovery' }, context, leadIn ?? 'waitItOut');
  const givenStepCount = state.givenStepCount + 1;
  return createTurn({ ...state, phase: 'step', givenStepCount }, context, leadIn);
}

function changeSituation(state: DialogueState, situation: Situation | null): DialogueState {
  return { ...state, situation, givenStepCount: 0, helpfulStepIndex: null };
}

function startEmergency(
  state: DialogueState,
  context: DialogueContext,
  detection: CrisisDetection | null
): DialogueTurn {
  // The kind of a check-in is a weak guess, so it selects the guidance only for an overwhelmed caregiver.
  const isKindReliable =
    detection?.level === 'alert' ||
    (detection !== null && isCaregiverRisk(detection) && state.situation === 'parent_overwhelmed');
  const crisis: CrisisDetection | null = isKindReliable ? { ...detection, level: 'alert' } : null;
  return createTurn({ ...state, phase: 'emergency', crisis, hadSafetyConcern: true }, context);
}

function applyChoice(
  state: DialogueState,
  choice: Choice,
  context: DialogueContext,
  source: CallerInput['source']
): DialogueTurn {
  switch (choice) {
    case 'unsafe':
      return startEmergency(state, context, state.crisis);
    case 'safe':
      // A recognizer can hear "yes" for "no", so a spoken confirmation is repeated back.
      return continueGuide(
        { ...state, crisis: null },
        context,
        source === 'speech' ? 'heardSafe' : undefined
      );
    case 'ready':
      return continueGuide({ ...state, hasSteadied: true }, context);
    case 'pain':
      return createTurn({ ...state, phase: 'pain_advice', isPainSuspected: true }, context);
    case 'no_pain':
      return continueGuide({ ...state, isPainSuspected: false }, context);
    case 'better': {
      const helpfulStepIndex = Math.max(0, state.givenStepCount - 1);
      return createTurn({ ...state, phase: 'recovery', helpfulStepIndex }, context, 'keepGoing');
    }
    case 'same':
      return continueGuide(state, context);
    case 'worse':
      return createTurn({ ...state, phase: 'safety' }, context, 'gettingWorse');
    case 'more':
      return state.givenStepCount < listSteps(state, context).length
        ? continueGuide(state, context)
        : createTurn({ ...state, phase: 'situation' }, context);
    case 'finish':
      return createTurn({ ...state, phase: 'closed' }, context);
    case 'repeat':
      return createTurn(state, context);
    case 'breathe':
      return createTurn(state, context, 'breathe');
    default:
      return continueGuide({ ...changeSituation(state, choice), hasSteadied: true }, context);
  }
}

function askAgain(
  state: DialogueState,
  context: DialogueContext,
  source: CallerInput['source']
): DialogueTurn {
  const isSafetyQuestion = state.phase === 'safety' || state.phase === 'emergency';
  if (state.unclearTurnCount >= MAX_RETRY_COUNT && source === 'speech' && !isSafetyQuestion)
    return { state, lineKeys: [] };

  const lineKeys = getPhaseLines(state, context);
  const leadIn: LineKey = state.unclearTurnCount === 0 ? 'notUnderstood' : 'useButtons';
  return {
    state: { ...state, unclearTurnCount: Math.min(state.unclearTurnCount + 1, MAX_RETRY_COUNT) },
    lineKeys: state.phase === 'emergency' ? lineKeys : [leadIn, ...lineKeys.slice(-1)],
  };
}

function applyText(
  previousState: DialogueState,
  text: string,
  context: DialogueContext,
  source: CallerInput['source']
): DialogueTurn {
  const answer = interpretAnswer(text, previousState.phase, context.language);
  const situation = classifySituation(text, context.language);
  const isExpectedAnswer =
    answer !== undefined && answer !== 'unsafe' && isBareAnswer(text, context.language);
  const crisis = detectCallCrisis(text, situation, isExpectedAnswer);
  // A description can arrive in any turn, and the caller should not have to repeat it.
  const isNewSituation =
    situation !== undefined &&
    (previousState.phase === 'situation' ||
      previousState.situation === null ||
      (situation !== previousState.situation && answer === undefined));
  const state = isNewSituation ? changeSituation(previousState, situation) : previousState;

  if (crisis?.level === 'alert' || answer === 'unsafe')
    return startEmergency(state, context, crisis ?? state.crisis);
  if (state.phase === 'emergency' && (crisis || !answer)) return askAgain(state, context, source);
  if (crisis) {
    const leadIn =
      isCaregiverRisk(crisis) && situation === 'parent_overwhelmed'
        ? 'caregiverCheckIn'
        : 'checkIn';
    return createTurn({ ...state, phase: 'safety', crisis }, context, leadIn);
  }
  if (answer) return applyChoice(state, answer, context, source);
  if (!isNewSituation) return askAgain(state, context, source);
  if (state.phase === 'safety') return createTurn(state, context, 'oneStepAtATime');
  return continueGuide({ ...state, hasSteadied: true }, context, `heard.${situation}`);
}

function isChoiceAvailable(state: DialogueState, choice: Choice): boolean {
  return ['unsafe', 'repeat', 'breathe', ...listChoices(state)].includes(choice);
}

/** The call's state machine. It is pure, so the phone and the server reach the same turn. */
export function advanceDialogue(
  state: DialogueState,
  input: CallerInput,
  context: DialogueContext
): DialogueTurn {
  if (input.source === 'tap') {
    return isChoiceAvailable(state, input.choice)
      ? applyChoice(state, input.choice, context, input.source)
      : { state, lineKeys: [] };
  }
  if (tokenizeText(input.text).length === 0) return { state, lineKeys: [] };
  return applyText(state, input.text, context, input.source);
}

/** Decodes the classifiers' weights and lexicons, which would otherwise delay the first reply. */
export function preloadDialogue(context: DialogueContext): void {
  applyText(OPENING_TURN.state, 'preload', context, 'typing');
}
