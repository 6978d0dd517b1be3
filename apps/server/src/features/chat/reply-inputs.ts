import type { GuideIndex } from '@steadykin/assistant/guides';
import { planReply, type ReplyPlan, type ReplyRequest } from '@steadykin/assistant/replies';
import type { ChildProfile } from '@steadykin/domain/child-profiles';
import { and, sql } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import { batchReads } from '../../platform/database/batching';
import { detectLanguage } from '../../platform/language-detection';
import { createAuthenticator } from '../account/sessions';
import { childProfiles } from '../child-profiles/tables';
import { createGuideIndexLoader } from '../guides/guide-index-store';
import { findQuotedQuestion } from './exam-question-search';
import { findMatchingFlashcards } from './flashcard-search';
import { createHistoryReader } from './history';
import type { MessageRow } from './messages';

export interface ReplyInputs {
  user: Caller;
  /** Oldest first. */
  history: MessageRow[];
  children: ChildProfile[];
  index: GuideIndex;
}

type ReplyInputLoader = (
  token: string,
  userId: string,
  conversationId: string
) => Promise<ReplyInputs>;

/** The loader throws unless the token is still valid and its user owns the conversation. */
export function createReplyInputLoader(context: ServerContext): ReplyInputLoader {
  const { db } = context;
  const authenticateToken = createAuthenticator(context);
  const getGuideIndex = createGuideIndexLoader(db);
  const readHistory = createHistoryReader(db);
  const selectChildren = db
    .select()
    .from(childProfiles)
    .where(
      and(
        sql`${childProfiles.userId} = any(${sql.placeholder('userIds')})`,
        childProfiles.isSharedWithAssistant
      )
    )
    .prepare('select_shared_children');
  const readChildren = batchReads(async userIds => {
    const rows = await selectChildren.execute({ userIds });
    return new Map(userIds.map(userId => [userId, rows.filter(row => row.userId === userId)]));
  });

  return async (token, userId, conversationId) => {
    const [user, conversation, children = [], index] = await Promise.all([
      authenticateToken(token),
      readHistory(conversationId),
      readChildren(userId),
      getGuideIndex(),
    ]);
    if (!user) throw new ApiError(401, 'unauthorized', 'The socket token is unknown or expired');
    if (conversation?.userId !== userId) throw createNotFoundError('Conversation', conversationId);
    return { user, children, index, history: conversation.history };
  };
}

/** A message too short to tell takes the conversation's language, then the client's. */
export function detectMessageLanguage(
  { user, history, index }: ReplyInputs,
  text: string,
  clientLanguage?: string
): string {
  const previousMessage = history.at(-1);
  if (previousMessage?.followUps.includes(text)) return previousMessage.language;
  const preferredLanguage = (previousMessage?.language ?? clientLanguage ?? user.language)
    .toLowerCase()
    .split('-')[0] as string;
  return index.identifyLanguage(text, preferredLanguage) ?? detectLanguage(text, preferredLanguage);
}

export async function prepareReply(
  { db }: ServerContext,
  { user, history, children, index }: ReplyInputs,
  { text, language, crisis }: Pick<MessageRow, 'text' | 'language' | 'crisis'>
): Promise<{ request: ReplyRequest; plan: ReplyPlan }> {
  const request: ReplyRequest = {
    text,
    language,
    crisis,
    index,
    children,
    profile: { role: user.role, interests: user.interests },
    previousState: history.findLast(message => message.replyState)?.replyState,
    examQuestion: await findQuotedQuestion(db, user.id, text),
  };
  const plan = planReply(request);
  // Flashcards are exam content, which exists only in English.
  const isExamTopic =
    language === 'en' && plan.groundingGuides.some(({ topic }) => topic === 'rbt');
  if (!isExamTopic) return { request, plan };
  const requestWithFlashcards = { ...request, flashcards: await findMatchingFlashcards(db, text) };
  return { request: requestWithFlashcards, plan: planReply(requestWithFlashcards) };
}
