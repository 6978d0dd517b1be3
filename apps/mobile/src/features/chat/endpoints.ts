import type { Page } from '@steadykin/domain';
import type { Conversation, Message, MessageQuota } from '@steadykin/domain/chat';
import { api, cursorPagination } from '../../sync/api';

const MESSAGE_PAGE_SIZE = 30;

export const chatApi = api
  .enhanceEndpoints({ addTagTypes: ['Conversations', 'MessageQuota'] })
  .injectEndpoints({
    endpoints: build => ({
      listConversations: build.infiniteQuery<Page<Conversation>, void, string | null>({
        infiniteQueryOptions: cursorPagination,
        query: ({ pageParam }) => ({ url: '/conversations', params: { cursor: pageParam } }),
        providesTags: ['Offline', 'Conversations'],
      }),
      getConversation: build.query<Conversation, string>({
        query: id => ({ url: `/conversations/${encodeURIComponent(id)}` }),
        providesTags: ['Offline', 'Conversations'],
      }),
      renameConversation: build.mutation<Conversation, { id: string; title: string }>({
        query: ({ id, title }) => ({
          method: 'patch',
          url: `/conversations/${id}`,
          data: { title },
        }),
        invalidatesTags: ['Conversations'],
      }),
      deleteConversation: build.mutation<void, string>({
        query: id => ({ method: 'delete', url: `/conversations/${id}` }),
        invalidatesTags: (_result, error) => (error ? [] : ['Conversations']),
      }),
      listMessages: build.infiniteQuery<Page<Message>, string, string | null>({
        infiniteQueryOptions: cursorPagination,
        query: ({ queryArg, pageParam }) => ({
          url: `/conversations/${encodeURIComponent(queryArg)}/messages`,
          params: { cursor: pageParam, limit: MESSAGE_PAGE_SIZE },
        }),
        providesTags: ['Offline'],
      }),
      getMessageQuota: build.query<MessageQuota, void>({
        query: () => ({ url: '/me/message-quota' }),
        providesTags: ['MessageQuota', 'Premium'],
      }),
    }),
  });

export const {
  useListConversationsInfiniteQuery,
  useGetConversationQuery,
  useRenameConversationMutation,
  useDeleteConversationMutation,
  useListMessagesInfiniteQuery,
  useGetMessageQuotaQuery,
} = chatApi;
