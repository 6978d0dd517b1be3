import type { AppFeature } from '../../ui/feature';
import { callSettingsSlice } from './call-settings-slice';
import { saveCallWrite } from './call-writes';
import { VoiceCallScreen } from './VoiceCallScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    VoiceCall: undefined;
  }
}

export const voiceCallFeature: AppFeature = {
  screens: {
    VoiceCall: {
      path: 'call',
      access: 'public',
      getComponent: () => VoiceCallScreen,
      // A stray swipe must not end a call.
      options: { gestureEnabled: false },
    },
  },
  persistedSlices: [callSettingsSlice],
  getOutboxHandlers: () => [saveCallWrite],
};
