import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    Conversation: { id?: string; draft?: string } | undefined;
  }
}

export const chatFeature: AppFeature = {};
