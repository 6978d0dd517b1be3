import type { VoiceServices } from '@steadykin/mobile/src/platform/voice';
import { deviceSpeechPlayer } from '@steadykin/mobile/src/platform/voice/speech-player';
import { browserMicrophone } from './browser-microphone';

/** There is no `speechRecognizer`, because a browser's sends audio to its vendor. */
export const browserVoiceServices: VoiceServices = {
  microphone: browserMicrophone,
  speechPlayer: deviceSpeechPlayer,
};
