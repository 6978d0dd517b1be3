import type { AppFeature } from '../../ui/feature';
import { ConversationListScreen } from './ConversationListScreen';
import { ConversationScreen } from './ConversationScreen';
import { CrisisDetectorPreload } from './CrisisDetectorPreload';
import { chatDraftsSlice, liveChatSlice } from './slices';
import { startChatListeners } from './socket-listeners';

declare module '../../ui/navigation' {
  interface RouteParams {
    /** Without `id`, a new conversation. `draft` fills the composer and sends nothing. */
    Conversation: { id?: string; draft?: string } | undefined;
  }
}

export const chatFeature: AppFeature = {
  screens: {
    Chat: { path: 'ask', getComponent: () => ConversationListScreen },
    Conversation: { path: 'conversation/:id?', getComponent: () => ConversationScreen },
  },
  persistedSlices: [chatDraftsSlice],
  transientSlices: [liveChatSlice],
  startSocketListeners: startChatListeners,
  SessionEffects: CrisisDetectorPreload,
};
