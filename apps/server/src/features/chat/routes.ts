import { createPageSchema, idParamsSchema, pageQuerySchema } from '@steadykin/domain';
import {
  conversationSchema,
  createConversationRequestSchema,
  messageQuerySchema,
  messageQuotaSchema,
  messageSchema,
  renameConversationRequestSchema,
} from '@steadykin/domain/chat';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { hasPremiumAccess } from '../subscriptions/premium-access';
import type { ActiveReplies } from './active-replies';
import {
  createConversation,
  deleteConversation,
  getConversation,
  listConversations,
  renameConversation,
} from './conversations';
import { getMessageAllowance } from './message-limit';
import { failAbandonedReplies, listMessages } from './messages';

export function createChatRoutes(context: ServerContext, activeReplies: ActiveReplies): Route[] {
  const { db } = context;
  return [
    defineRoute({
      method: 'get',
      path: '/conversations',
      summary: 'List conversations, most recently used first',
      access: 'member',
      query: pageQuerySchema,
      response: createPageSchema(conversationSchema),
      handle: ({ user, query }) => listConversations(db, user.id, query),
    }),
    defineRoute({
      method: 'post',
      path: '/conversations',
      summary: 'Create a conversation',
      access: 'member',
      body: createConversationRequestSchema,
      response: conversationSchema,
      status: 201,
      rateLimit: { name: 'new conversations', maxCount: 600, windowSec: 3600 },
      handle: ({ user, body }) => createConversation(db, user.id, body),
    }),
    defineRoute({
      method: 'get',
      path: '/conversations/{id}',
      summary: 'Get a conversation',
      access: 'member',
      params: idParamsSchema,
      response: conversationSchema,
      handle: ({ user, params }) => getConversation(db, user.id, params.id),
    }),
    defineRoute({
      method: 'patch',
      path: '/conversations/{id}',
      summary: 'Rename a conversation',
      access: 'member',
      params: idParamsSchema,
      body: renameConversationRequestSchema,
      response: conversationSchema,
      handle: ({ user, params, body }) => renameConversation(db, user.id, params.id, body.title),
    }),
    defineRoute({
      method: 'delete',
      path: '/conversations/{id}',
      summary: 'Delete a conversation and its messages',
      access: 'member',
      params: idParamsSchema,
      async handle({ user, params }) {
        const conversationId = params.id;
        await deleteConversation(db, user.id, conversationId);
        activeReplies.abortReplies('stopped', reply => reply.conversationId === conversationId);
        context.io.serverSideEmit('chat:stop', user.id, { conversationId });
      },
    }),
    defineRoute({
      method: 'get',
      path: '/conversations/{id}/messages',
      summary: 'List the newest messages in chronological order; nextCursor leads to older ones',
      access: 'member',
      params: idParamsSchema,
      query: messageQuerySchema,
      response: createPageSchema(messageSchema),
      async handle({ user, params, query }) {
        await getConversation(db, user.id, params.id);
        await failAbandonedReplies(db, params.id);
        return listMessages(db, params.id, query);
      },
    }),
    defineRoute({
      method: 'get',
      path: '/me/message-quota',
      summary: "Get how many of today's messages remain",
      access: 'member',
      response: messageQuotaSchema,
      handle: async ({ user }) =>
        (await hasPremiumAccess(context, user.id))
          ? { remainingCount: null }
          : getMessageAllowance(db, user, context.getNow()),
    }),
  ];
}
