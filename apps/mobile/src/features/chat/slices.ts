import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CrisisDetection } from '@steadykin/domain';
import type { Message } from '@steadykin/domain/chat';
import type { ChatChunk, ChatSafety } from '@steadykin/domain/protocol';

/** What the socket has reported since the app started. Screens merge it with the stored thread. */
interface LiveChatState {
  messages: Record<string, Message>;
  /** Kept apart from `messages`, so that a chunk renders only its own bubble. */
  streamedText: Record<string, string>;
  crisisByMessageId: Record<string, CrisisDetection>;
  /** Replies that a retry has replaced. */
  replacedIds: string[];
}

declare module '../../sync/store-types' {
  interface AppState {
    /** By conversation id, or `new`. */
    chatDrafts: Record<string, string>;
    liveChat: LiveChatState;
  }
}

export const chatDraftsSlice = createSlice({
  name: 'chatDrafts',
  initialState: {} as Record<string, string>,
  reducers: {
    draftChanged(drafts, { payload }: PayloadAction<{ key: string; text: string }>) {
      if (payload.text) drafts[payload.key] = payload.text;
      else delete drafts[payload.key];
    },
  },
});

const initialState: LiveChatState = {
  messages: {},
  streamedText: {},
  crisisByMessageId: {},
  replacedIds: [],
};

export const liveChatSlice = createSlice({
  name: 'liveChat',
  initialState,
  reducers: {
    messagesReceived(state, { payload: messages }: PayloadAction<Message[]>) {
      for (const message of messages) {
        state.messages[message.id] = message;
        delete state.streamedText[message.id];
      }
    },
    chunkReceived(state, { payload: { messageId, delta } }: PayloadAction<ChatChunk>) {
      state.streamedText[messageId] = (state.streamedText[messageId] ?? '') + delta;
    },
    crisisReceived(state, { payload: { messageId, kind, level } }: PayloadAction<ChatSafety>) {
      state.crisisByMessageId[messageId] = { kind, level };
    },
    replyReplaced(state, { payload: messageId }: PayloadAction<string>) {
      state.replacedIds.push(messageId);
    },
    streamsInterrupted(state) {
      for (const message of Object.values(state.messages)) {
        if (message.status !== 'streaming') continue;
        message.status = 'failed';
        message.text = state.streamedText[message.id] ?? message.text;
      }
      state.streamedText = {};
    },
  },
});

export const { draftChanged } = chatDraftsSlice.actions;
export const {
  messagesReceived,
  chunkReceived,
  crisisReceived,
  replyReplaced,
  streamsInterrupted,
} = liveChatSlice.actions;
