import { selectLocalized } from '@steadykin/domain';
import type { Role } from '@steadykin/domain/account';
import type { GuideRecord } from '@steadykin/domain/guides';
import type { GuideIndex } from '../guides';
import { getPhrases } from './phrases';
import { hasSection, isSectionShown, type FollowUp, type SectionReference } from './reply-state';

const FOLLOW_UP_COUNT = 3;

const ROLE_GUIDE_SLUGS: Record<Role, string[]> = {
  caregiver: ['during-a-meltdown', 'falling-asleep', 'not-talking-yet'],
  specialist: ['working-with-families', 'tutoring', 'aac'],
  rbt_applicant: ['rbt-exam', 'rbt-measurement', 'rbt-reinforcement'],
  other: ['early-signs', 'during-a-meltdown', 'choosing-therapy'],
};

const INTEREST_GUIDE_SLUGS: Record<string, string> = {
  behavior: 'during-a-meltdown',
  communication: 'not-talking-yet',
  sensory: 'sensory-seeking',
  sleep: 'falling-asleep',
  eating: 'picky-eating',
  school: 'iep-basics',
  social: 'friendships',
  daily_living: 'morning-routines',
  diagnosis: 'getting-a-diagnosis',
  rbt: 'rbt-exam',
};

interface FollowUpOptions {
  index: GuideIndex;
  language: string;
  profile: { role: Role; interests: string[] };
  shownSections: SectionReference[];
  /** The guide that the reply is about. */
  topic?: GuideRecord;
  /** Offered first, by title. */
  candidates?: GuideRecord[];
}

/** Returns three follow-ups, each leading to a section that the conversation has not shown. */
export function selectFollowUps({
  index,
  language,
  profile,
  shownSections,
  topic,
  candidates = [],
}: FollowUpOptions): FollowUp[] {
  const toTitleFollowUp = (guide: GuideRecord): FollowUp => ({
    slug: guide.slug,
    section: 'main',
    question: selectLocalized(guide.content, language).title,
  });

  function listTopicFollowUps(guide: GuideRecord): FollowUp[] {
    const text = selectLocalized(guide.content, language);
    const phrases = getPhrases(language);
    const sectionFollowUps: FollowUp[] = [
      { slug: guide.slug, section: 'alternatives', question: phrases.askAlternatives },
      { slug: guide.slug, section: 'school', question: phrases.askSchool },
    ];
    return [
      ...text.followUps.map(({ question, guideSlug }): FollowUp => ({
        question,
        slug: guideSlug,
        section: 'main',
      })),
      ...sectionFollowUps.filter(({ section }) => hasSection(text, section)),
      ...index.guides.filter(other => other.topic === guide.topic).map(toTitleFollowUp),
    ];
  }

  const profileSlugs = [
    ...profile.interests.flatMap(interest => INTEREST_GUIDE_SLUGS[interest] ?? []),
    ...ROLE_GUIDE_SLUGS[profile.role],
  ];
  const orderedFollowUps = [
    ...candidates.map(toTitleFollowUp),
    ...(topic ? listTopicFollowUps(topic) : []),
    ...profileSlugs.flatMap(slug => index.findGuide(slug) ?? []).map(toTitleFollowUp),
    ...index.guides.slice(0, shownSections.length + FOLLOW_UP_COUNT).map(toTitleFollowUp),
  ];

  const followUps: FollowUp[] = [];
  for (const followUp of orderedFollowUps) {
    const isNew = !isSectionShown({ shownSections: [...shownSections, ...followUps] }, followUp);
    if (isNew && index.findGuide(followUp.slug)) followUps.push(followUp);
    if (followUps.length === FOLLOW_UP_COUNT) break;
  }
  return followUps;
}
