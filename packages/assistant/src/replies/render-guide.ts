import { selectLocalized } from '@steadykin/domain';
import type { ChildProfile } from '@steadykin/domain/child-profiles';
import type { GuideRecord, GuideStep, GuideTopic } from '@steadykin/domain/guides';
import {
  createOutputFilter,
  mentionsRestraintOrSedation,
  mentionsUnsafeTreatment,
} from '../safety';
import { getPhrases } from './phrases';
import type { GuideSection } from './reply-state';

type ChildDetail = 'calmingStrategies' | 'sensitivities' | 'communication' | 'interests';

const CHILD_DETAIL_BY_TOPIC: Partial<Record<GuideTopic, ChildDetail>> = {
  behavior: 'calmingStrategies',
  sensory: 'sensitivities',
  daily_living: 'sensitivities',
  communication: 'communication',
  social: 'interests',
  school: 'calmingStrategies',
};

export function escapeMarkdown(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/[\\`*_[\]<>#~]/g, '\\$&');
}

function renderSteps(steps: GuideStep[]): string {
  return steps.map((step, index) => `${index + 1}. **${step.title}** ${step.text}`).join('\n');
}

/** Repeating a detail would read as advice, so one that names a dose, a hold or an unsafe treatment is left out. */
function isSafeToRepeat(detail: string): boolean {
  const filter = createOutputFilter({ phoneNumber: '', dose: '' });
  const isUnfiltered = filter.pushDelta(detail) + filter.flush() === detail;
  return isUnfiltered && !mentionsUnsafeTreatment(detail) && !mentionsRestraintOrSedation(detail);
}

function renderChildNote(
  guide: GuideRecord,
  child: ChildProfile | undefined,
  language: string
): string | undefined {
  const detailName = CHILD_DETAIL_BY_TOPIC[guide.topic];
  if (!child || !detailName || !child[detailName] || !isSafeToRepeat(child[detailName]))
    return undefined;
  return `${getPhrases(language)[detailName].replace('{{name}}', () => escapeMarkdown(child.nickname))} ${escapeMarkdown(child[detailName])}`;
}

/** Returns Markdown. */
export function renderGuideSection(
  guide: GuideRecord,
  section: GuideSection,
  language: string,
  child?: ChildProfile
): string {
  const text = selectLocalized(guide.content, language);
  const phrases = getPhrases(language);
  const paragraphs = {
    main: [
      text.overview,
      renderSteps(text.steps),
      renderChildNote(guide, child, language),
      `**${phrases.whenToGetHelp}** ${text.whenToGetHelp}`,
    ],
    alternatives: [renderSteps(text.alternativeSteps)],
    school: [`**${phrases.atSchool}** ${text.atSchool}`],
  }[section];
  return paragraphs.filter(Boolean).join('\n\n');
}
