import type { VoiceServices } from '.';
import { deviceMicrophone } from './microphone';
import { deviceSpeechPlayer } from './speech-player';
import { deviceSpeechRecognizer } from './speech-recognizer';

export const deviceVoiceServices: VoiceServices = {
  microphone: deviceMicrophone,
  speechRecognizer: deviceSpeechRecognizer,
  speechPlayer: deviceSpeechPlayer,
};
