import type { GuideText } from '@steadykin/domain/guides';

export const GUIDE_SECTIONS = ['main', 'alternatives', 'school'] as const;
export type GuideSection = (typeof GUIDE_SECTIONS)[number];

export interface SectionReference {
  slug: string;
  section: GuideSection;
}

export interface FollowUp extends SectionReference {
  question: string;
}

/** Stored with each reply, so that the next one can keep the topic and repeat nothing. */
export interface ReplyState {
  topicSlug?: string;
  /** True when the reply asked which of `followUps` was meant. */
  isClarifying?: boolean;
  shownSections: SectionReference[];
  followUps: FollowUp[];
}

export const INITIAL_REPLY_STATE: ReplyState = { shownSections: [], followUps: [] };

export function isSectionShown(
  state: Pick<ReplyState, 'shownSections'>,
  { slug, section }: SectionReference
): boolean {
  return state.shownSections.some(shown => shown.slug === slug && shown.section === section);
}

export function hasSection(text: GuideText, section: GuideSection): boolean {
  return {
    main: true,
    alternatives: text.alternativeSteps.length > 0,
    school: text.atSchool !== '',
  }[section];
}
