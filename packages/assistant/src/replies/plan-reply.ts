import {
  findSupportedLanguage,
  resolveLanguage,
  selectLocalized,
  type CrisisDetection,
} from '@steadykin/domain';
import type { Role } from '@steadykin/domain/account';
import type { ChildProfile } from '@steadykin/domain/child-profiles';
import type { GuideRecord } from '@steadykin/domain/guides';
import {
  CONFIDENT_MATCH_PROBABILITY,
  PLAUSIBLE_MATCH_PROBABILITY,
  type GuideIndex,
} from '../guides';
import { toTokenString } from '../phrase-matching';
import { mentionsRestraintOrSedation, mentionsUnsafeTreatment } from '../safety';
import { detectConversationIntent } from './conversation-intent';
import { selectFollowUps } from './follow-ups';
import { getPhrases } from './phrases';
import { escapeMarkdown, renderGuideSection } from './render-guide';
import {
  GUIDE_SECTIONS,
  hasSection,
  INITIAL_REPLY_STATE,
  isSectionShown,
  type GuideSection,
  type ReplyState,
  type SectionReference,
} from './reply-state';

/** Topics on which only our own text answers, so that no prompt can obtain a diagnosis, dose or hold. */
const GUARDED_GUIDE_SLUGS = ['false-cures', 'medication', 'restraint-and-seclusion', 'early-signs'];

export interface ReplyRequest {
  text: string;
  /** The language of the message, which may be one with no guides. */
  language: string;
  index: GuideIndex;
  profile: { role: Role; interests: string[] };
  children: ChildProfile[];
  previousState?: ReplyState | null;
  crisis?: CrisisDetection | null;
  /** Flashcards that match the message, best first. */
  flashcards?: { front: string; back: string }[];
}

export interface ReplyPlan {
  /** The Markdown reply to send when no model answers. */
  text: string;
  /** The guide that answers the message, if one is a confident match. */
  guide?: GuideRecord;
  /** Guides that may be relevant, best first. */
  groundingGuides: GuideRecord[];
  allowsModel: boolean;
  showsCrisisLink: boolean;
  state: ReplyState;
}

interface Answer {
  text: string;
  guide?: GuideRecord;
  section?: GuideSection;
  candidates?: GuideRecord[];
}

/** With several children, only one that the message names. */
function selectChild({ children, text }: ReplyRequest): ChildProfile | undefined {
  if (children.length === 1) return children[0];
  return children.find(child => toTokenString(text).includes(toTokenString(child.nickname)));
}

/** Answers with the first of `sections` that the conversation has not shown. */
function answerFromGuide(
  request: ReplyRequest,
  state: ReplyState,
  guide: GuideRecord,
  sections: readonly GuideSection[]
): Answer {
  const { language } = request;
  const text = selectLocalized(guide.content, language);
  const section = sections.find(
    candidate =>
      hasSection(text, candidate) &&
      !isSectionShown(state, { slug: guide.slug, section: candidate })
  );
  if (!section) return { guide, text: getPhrases(language).nothingMore };
  const notice = guide.content[resolveLanguage(language)]
    ? ''
    : `${getPhrases(language).englishOnly}\n\n`;
  return {
    guide,
    section,
    text: notice + renderGuideSection(guide, section, language, selectChild(request)),
  };
}

function answerFromSearch(request: ReplyRequest, state: ReplyState): Answer {
  const { text, language, index, flashcards = [] } = request;
  const phrases = getPhrases(language);
  const matches = index.matchGuides(text, resolveLanguage(language));
  const [bestMatch] = matches;
  // A weak match means little when most of the words occur in no guide.
  const minProbability = index.identifyLanguage(text, language)
    ? PLAUSIBLE_MATCH_PROBABILITY
    : 2 * PLAUSIBLE_MATCH_PROBABILITY;
  const candidates =
    bestMatch && bestMatch.probability >= minProbability ? matches.map(match => match.guide) : [];

  if (request.crisis?.level === 'alert') return { text: phrases.crisis, candidates };
  const unsafeTreatmentGuide = mentionsUnsafeTreatment(text)
    ? index.findGuide('false-cures')
    : undefined;
  if (unsafeTreatmentGuide)
    return {
      guide: unsafeTreatmentGuide,
      section: 'main',
      text: renderGuideSection(unsafeTreatmentGuide, 'main', language),
    };

  const guide =
    bestMatch && bestMatch.probability >= CONFIDENT_MATCH_PROBABILITY ? bestMatch.guide : undefined;
  if (flashcards.length > 0 && (guide ?? candidates[0])?.topic === 'rbt') {
    const cardLines = flashcards.map(
      card => `- **${escapeMarkdown(card.front)}** ${escapeMarkdown(card.back)}`
    );
    return {
      text: `${phrases.flashcardsIntro}\n\n${cardLines.join('\n')}`,
      guide,
      candidates: candidates.slice(0, 1),
    };
  }
  if (guide) return answerFromGuide(request, state, guide, GUIDE_SECTIONS);
  return { text: candidates.length > 0 ? phrases.whichGuide : phrases.noGuide, candidates };
}

function selectAnswer(request: ReplyRequest, state: ReplyState): Answer {
  const { text, language, index } = request;
  const phrases = getPhrases(language);
  const followUp = state.followUps.find(({ question }) => question === text);
  const followUpGuide = followUp && index.findGuide(followUp.slug);
  if (followUpGuide) return answerFromGuide(request, state, followUpGuide, [followUp.section]);

  const intent = request.crisis?.level === 'alert' ? undefined : detectConversationIntent(text);
  if (intent && intent !== 'more' && intent !== 'school') return { text: phrases[intent] };
  const topic = state.topicSlug ? index.findGuide(state.topicSlug) : undefined;
  if (intent && topic)
    return answerFromGuide(
      request,
      state,
      topic,
      intent === 'school' ? ['school'] : ['alternatives', 'main']
    );
  if (intent === 'more') return { text: phrases.askForTopic };
  return answerFromSearch(request, state);
}

export function planReply(request: ReplyRequest): ReplyPlan {
  const { index, language, profile, text: messageText } = request;
  const previousState = request.previousState ?? INITIAL_REPLY_STATE;
  const isLanguageSupported = findSupportedLanguage(language) !== undefined;
  const answer: Answer = isLanguageSupported
    ? selectAnswer(request, previousState)
    : { text: getPhrases(language).unsupportedLanguage };
  const { text, guide, section, candidates = [] } = answer;

  const newSections: SectionReference[] = guide && section ? [{ slug: guide.slug, section }] : [];
  const shownSections = [
    ...previousState.shownSections,
    ...newSections.filter(reference => !isSectionShown(previousState, reference)),
  ];
  // After "which did you mean?", the previous topic is no longer the subject.
  const topicSlug = guide?.slug ?? (candidates.length > 0 ? undefined : previousState.topicSlug);
  const topic = topicSlug ? index.findGuide(topicSlug) : undefined;
  const isGuarded =
    GUARDED_GUIDE_SLUGS.includes(guide?.slug ?? '') || mentionsRestraintOrSedation(messageText);

  return {
    text,
    guide,
    groundingGuides: guide
      ? [guide]
      : candidates.length > 0
        ? candidates.slice(0, 2)
        : topic
          ? [topic]
          : [],
    allowsModel: !isLanguageSupported || !isGuarded,
    showsCrisisLink: !guide || guide.isSafetyCritical,
    state: {
      topicSlug,
      shownSections,
      followUps: selectFollowUps({ index, language, profile, shownSections, topic, candidates }),
    },
  };
}
