import type { DialogueContext, DialogueState } from '@steadykin/domain/voice-call';
import { formatLine, type LineKey } from './script';
import { listSteps } from './steps';

export interface CallSummary {
  title: string;
  sections: { heading: string; text: string }[];
}

/** Built from the dialogue's state alone, so none of the caller's words are retained. */
export function createCallSummary(state: DialogueState, context: DialogueContext): CallSummary {
  const situation = state.situation ?? 'other';
  const helpfulStep =
    state.helpfulStepIndex === null ? undefined : listSteps(state, context)[state.helpfulStepIndex];

  const eventKeys: LineKey[] = [`summary.event.${situation}`];
  if (state.hadSafetyConcern) eventKeys.push('summary.safetyConcern');
  const nextKeys: LineKey[] = [`summary.next.${situation}`];
  if (state.isPainSuspected) nextKeys.unshift('summary.painFollowUp');

  const createSection = (
    headingKey: LineKey,
    keys: LineKey[]
  ): CallSummary['sections'][number] => ({
    heading: formatLine(headingKey, context),
    text: keys.map(key => formatLine(key, context)).join(' '),
  });
  return {
    title: formatLine('summary.title', context),
    sections: [
      createSection('summary.whatHappened', eventKeys),
      createSection('summary.whatHelped', [helpfulStep ?? 'summary.nothingYet']),
      createSection('summary.whatNext', nextKeys),
    ],
  };
}

export function formatSummaryMarkdown({ sections }: CallSummary): string {
  return sections.map(({ heading, text }) => `**${heading}**\n\n${text}`).join('\n\n');
}
