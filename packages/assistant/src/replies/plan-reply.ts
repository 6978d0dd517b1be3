import {
  findSupportedLanguage,
  resolveLanguage,
  selectLocalized,
  type CrisisDetection,
} from '@steadykin/domain';
import type { Role } from '@steadykin/domain/account';
import type { ChildProfile } from '@steadykin/domain/child-profiles';
import type { GuideRecord } from '@steadykin/domain/guides';
import { tokenizeText } from '@steadykin/text-classifier';
import {
  CONFIDENT_MATCH_PROBABILITY,
  PLAUSIBLE_MATCH_PROBABILITY,
  type GuideIndex,
} from '../guides';
import { toTokenString } from '../phrase-matching';
import { detectChoiceIndex, detectConversationIntent } from './conversation-intent';
import { selectFollowUps } from './follow-ups';
import { findGuard, isGuardedGuide, type Guard } from './guards';
import { getPhrases } from './phrases';
import { escapeMarkdown, renderGuideSection } from './render-guide';
import {
  renderExamExplanation,
  renderFlashcards,
  type AnsweredQuestion,
  type FlashcardText,
} from './render-study-material';
import {
  GUIDE_SECTIONS,
  hasSection,
  INITIAL_REPLY_STATE,
  isSectionShown,
  type GuideSection,
  type ReplyState,
  type SectionReference,
} from './reply-state';

// A longer message describes a problem of its own.
const MAX_FOLLOW_UP_TOKEN_COUNT = 8;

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
  flashcards?: FlashcardText[];
  /** The exam question that the message quotes. */
  examQuestion?: AnsweredQuestion;
}

export interface ReplyPlan {
  /** The Markdown reply to send when no model answers. */
  text: string;
  /** The guide that the reply cites: a confident match or the current topic. */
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
  /** True when `text` asks which of `candidates` was meant. */
  isClarifying?: boolean;
  /** True when `guide` is only the current topic and may not answer the message. */
  isUncertain?: boolean;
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
  sections: readonly GuideSection[],
  alternativesIntro = getPhrases(request.language).alternativesIntro
): Answer {
  const { language } = request;
  const text = selectLocalized(guide.content, language);
  const section = sections.find(
    candidate =>
      hasSection(text, candidate) &&
      !isSectionShown(state, { slug: guide.slug, section: candidate })
  );
  const phrases = getPhrases(language);
  if (!section)
    return {
      guide,
      text: guide.topic === 'rbt' ? phrases.nothingMoreToStudy : phrases.nothingMore,
    };
  const paragraphs = [
    !guide.content[resolveLanguage(language)] && phrases.englishOnly,
    section === 'alternatives' && alternativesIntro,
    renderGuideSection(guide, section, language, selectChild(request)),
  ];
  return { guide, section, text: paragraphs.filter(Boolean).join('\n\n') };
}

function answerGuardedRequest(request: ReplyRequest, state: ReplyState, guard: Guard): Answer {
  const { language, index } = request;
  const phrases = getPhrases(language);
  const refusal = guard.refusal && phrases[guard.refusal];
  const guide = index.findGuide(guard.guideSlug);
  if (!guide) return { text: refusal ?? phrases.noGuide };
  if (refusal && isSectionShown(state, { slug: guide.slug, section: 'main' }))
    return { guide, text: refusal };
  const paragraphs = [guard.isRefusalFirst && refusal, renderGuideSection(guide, 'main', language)];
  return { guide, section: 'main', text: paragraphs.filter(Boolean).join('\n\n') };
}

function matchMessage({ text, language, index }: ReplyRequest): {
  confidentGuide?: GuideRecord;
  candidates: GuideRecord[];
} {
  const matches = index.matchGuides(text, resolveLanguage(language));
  const [bestMatch] = matches;
  if (!bestMatch) return { candidates: [] };
  const candidates = matches.map(match => match.guide);
  if (bestMatch.probability >= CONFIDENT_MATCH_PROBABILITY)
    return { confidentGuide: bestMatch.guide, candidates };
  // A weak match means little when most of the words occur in no guide.
  const minProbability = index.identifyLanguage(text, language)
    ? PLAUSIBLE_MATCH_PROBABILITY
    : 2 * PLAUSIBLE_MATCH_PROBABILITY;
  return { candidates: bestMatch.probability >= minProbability ? candidates : [] };
}

function quoteClosestPassage(
  { text, language, index }: ReplyRequest,
  guide: GuideRecord
): string | undefined {
  const passage = index.findPassage(guide, text, resolveLanguage(language));
  return passage && `${getPhrases(language).closestPassage}\n\n${passage}`;
}

function answerFromSearch(request: ReplyRequest, state: ReplyState, topic?: GuideRecord): Answer {
  const { text, language, flashcards = [] } = request;
  const phrases = getPhrases(language);
  const { confidentGuide, candidates } = matchMessage(request);

  if (flashcards.length > 0 && candidates[0]?.topic === 'rbt')
    return {
      text: renderFlashcards(flashcards, language),
      guide: confidentGuide,
      candidates: candidates.slice(0, 1),
    };
  if (confidentGuide) {
    const isRevisited = isSectionShown(state, { slug: confidentGuide.slug, section: 'main' });
    const quotation = isRevisited && quoteClosestPassage(request, confidentGuide);
    return quotation
      ? { guide: confidentGuide, text: quotation }
      : answerFromGuide(request, state, confidentGuide, GUIDE_SECTIONS, phrases.moreOnTopic);
  }
  // A short question such as "how long will it take?" continues the topic.
  if (topic && tokenizeText(text).length <= MAX_FOLLOW_UP_TOKEN_COUNT) {
    const title = escapeMarkdown(selectLocalized(topic.content, language).title);
    return {
      text:
        quoteClosestPassage(request, topic) ??
        phrases.unsureOnTopic.replace('{{title}}', () => title),
      guide: topic,
      candidates: candidates.slice(0, 1),
      isUncertain: true,
    };
  }
  if (candidates.length === 0) return { text: phrases.noGuide };
  return { text: phrases.whichGuide, candidates, isClarifying: true };
}

function selectAnswer(request: ReplyRequest, state: ReplyState, guard?: Guard): Answer {
  const { text, language, index, crisis, examQuestion } = request;
  const phrases = getPhrases(language);
  const followUp =
    state.followUps.find(({ question }) => question === text) ??
    (state.isClarifying ? state.followUps[detectChoiceIndex(text)] : undefined);
  const followUpGuide = followUp && index.findGuide(followUp.slug);
  if (followUpGuide) return answerFromGuide(request, state, followUpGuide, [followUp.section]);

  if (crisis?.level === 'alert')
    return { text: phrases.crisis, candidates: matchMessage(request).candidates };
  if (examQuestion)
    return {
      text: renderExamExplanation(examQuestion, language),
      candidates: matchMessage(request).candidates.filter(guide => guide.topic === 'rbt'),
    };
  if (guard) return answerGuardedRequest(request, state, guard);

  const intent = detectConversationIntent(text);
  if (intent && intent !== 'more' && intent !== 'school') return { text: phrases[intent] };
  if (!findSupportedLanguage(language)) return { text: phrases.unsupportedLanguage };

  const topic = state.topicSlug ? index.findGuide(state.topicSlug) : undefined;
  // "We tried that" after "which did you mean?" refers to the likeliest guide.
  const likeliestSlug = state.isClarifying ? state.followUps[0]?.slug : undefined;
  const subject = likeliestSlug ? index.findGuide(likeliestSlug) : topic;
  if (intent && subject)
    return answerFromGuide(
      request,
      state,
      subject,
      intent === 'school' ? ['school'] : ['alternatives', 'main']
    );
  if (intent === 'more') return { text: phrases.askForTopic };
  return answerFromSearch(request, state, topic);
}

export function planReply(request: ReplyRequest): ReplyPlan {
  const { index, language, profile, text: messageText } = request;
  const previousState = request.previousState ?? INITIAL_REPLY_STATE;
  const guard = findGuard(messageText);
  const answer = selectAnswer(request, previousState, guard);
  const { text, guide, section, candidates = [], isClarifying, isUncertain } = answer;

  const newSections: SectionReference[] = guide && section ? [{ slug: guide.slug, section }] : [];
  const shownSections = [
    ...previousState.shownSections,
    ...newSections.filter(reference => !isSectionShown(previousState, reference)),
  ];
  // After "which did you mean?", the previous topic is no longer the subject.
  const topicSlug = guide?.slug ?? (candidates.length > 0 ? undefined : previousState.topicSlug);
  const topic = topicSlug ? index.findGuide(topicSlug) : undefined;
  const relevantGuides = [...new Set([topic, ...candidates])].flatMap(other => other ?? []);
  const groundingGuides = relevantGuides.slice(0, guide && !isUncertain ? 1 : 2);
  const isGuardedTopic =
    findSupportedLanguage(language) !== undefined &&
    [topicSlug, candidates[0]?.slug].some(isGuardedGuide);

  return {
    text,
    guide,
    groundingGuides,
    allowsModel: !guard && !isGuardedTopic,
    showsCrisisLink:
      !guide || guide.isSafetyCritical || isUncertain === true || guard !== undefined,
    state: {
      topicSlug,
      isClarifying,
      shownSections,
      followUps: selectFollowUps({ index, language, profile, shownSections, topic, candidates }),
    },
  };
}
