import type { VoiceServices } from '@steadykin/mobile/src/platform/voice';

export const browserVoiceServices: VoiceServices = {};
