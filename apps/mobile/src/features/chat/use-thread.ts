import { skipToken } from '@reduxjs/toolkit/query';
import type { Message } from '@steadykin/domain/chat';
import { useEffect, useMemo } from 'react';
import { selectIsSocketConnected } from '../../sync/connection';
import { useAppSelector } from '../../sync/store-types';
import type { QueryResult } from '../../ui/QueryView';
import { useListMessagesInfiniteQuery } from './endpoints';

const POLL_INTERVAL_MS = 1500;

export interface Thread extends QueryResult<Message[]> {
  loadEarlier: (() => void) | undefined;
}

/** A finished stored message is authoritative; otherwise the socket's copy is the newer one. */
function mergeMessages(stored: Message[], live: Message[]): Message[] {
  const messagesById = new Map(stored.map(message => [message.id, message]));
  for (const message of live) {
    const storedStatus = messagesById.get(message.id)?.status;
    if (!storedStatus || storedStatus === 'streaming') messagesById.set(message.id, message);
  }
  const getSenderRank = (message: Message): number => (message.sender === 'user' ? 0 : 1);
  return [...messagesById.values()].sort(
    (left, right) =>
      Date.parse(left.createdAt) - Date.parse(right.createdAt) ||
      getSenderRank(left) - getSenderRank(right)
  );
}

export function useThread(conversationId: string, isNew: boolean): Thread {
  const isConnected = useAppSelector(selectIsSocketConnected);
  const liveMessages = useAppSelector(state => state.liveChat.messages);
  const replacedIds = useAppSelector(state => state.liveChat.replacedIds);
  const { currentData, error, isFetching, refetch, hasNextPage, fetchNextPage } =
    useListMessagesInfiniteQuery(isNew ? skipToken : conversationId);

  const messages = useMemo(() => {
    const live = Object.values(liveMessages).filter(
      message => message.conversationId === conversationId
    );
    if (!isNew && !currentData && live.length === 0) return undefined;
    return mergeMessages(currentData?.pages.flatMap(page => page.items) ?? [], live)
      .filter(message => !replacedIds.includes(message.id))
      .map(message =>
        message.status === 'streaming' && !isConnected
          ? { ...message, status: 'failed' as const }
          : message
      );
  }, [currentData, liveMessages, replacedIds, conversationId, isNew, isConnected]);

  // Chunks go only to the socket that asked, so a reply begun elsewhere is polled.
  const lastMessage = messages?.at(-1);
  const isStreamingElsewhere = lastMessage?.status === 'streaming' && !liveMessages[lastMessage.id];
  useEffect(() => {
    if (!isStreamingElsewhere) return undefined;
    const timer = setInterval(() => void refetch(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isStreamingElsewhere, refetch]);

  useEffect(() => {
    if (isConnected && !isNew) void refetch();
  }, [isConnected, isNew, refetch]);

  return {
    currentData: messages,
    error,
    isFetching,
    refetch,
    loadEarlier: hasNextPage ? () => void fetchNextPage() : undefined,
  };
}
