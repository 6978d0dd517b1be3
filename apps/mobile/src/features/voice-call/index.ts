import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    VoiceCall: undefined;
  }
}

export const voiceCallFeature: AppFeature = {};
