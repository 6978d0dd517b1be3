import type { VoiceServices } from '.';

export const deviceVoiceServices: VoiceServices = {};
