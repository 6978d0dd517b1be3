import { speak, stop } from 'expo-speech';

export interface TextToSpeech {
  /** Resolves when the utterance finishes, is stopped or fails. */
  speakText(text: string, languageTag: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}

export const deviceTextToSpeech: TextToSpeech = {
  speakText: (text, languageTag) =>
    new Promise(resolve => {
      speak(text, {
        language: languageTag,
        onDone: resolve,
        onStopped: resolve,
        onError: () => resolve(),
      });
    }),
  stopSpeaking: () => stop(),
};
