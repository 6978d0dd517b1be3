import type { Language } from '@steadykin/domain';
import type { AppServices } from '../../platform/services';

const BASE_TIMEOUT_MS = 3000;
const TIMEOUT_PER_CHARACTER_MS = 150;
/** One Chinese character takes about as long to say as three letters. */
const CHINESE_TIMEOUT_FACTOR = 3;

export interface Sentence {
  text: string;
  audioUri?: string;
}

/** Resolves when the sentence ends, `signal` aborts, or the voice stalls. It never rejects. */
export function speakSentence(
  { speechPlayer, textToSpeech }: Pick<AppServices, 'speechPlayer' | 'textToSpeech'>,
  { text, audioUri }: Sentence,
  language: Language,
  signal: AbortSignal
): Promise<void> {
  const playbackController = new AbortController();
  const playbackSignal = playbackController.signal;

  async function playSentence(): Promise<void> {
    // The voice may still be audible on the current route.
    await speechPlayer.preparePlayback().catch(() => undefined);
    const hasPlayed =
      audioUri && (await speechPlayer.playClip(audioUri, playbackSignal).catch(() => false));
    if (!hasPlayed && !playbackSignal.aborted) await textToSpeech.speakText(text, language);
  }

  return new Promise(resolve => {
    if (signal.aborted) return resolve();
    const characterMs = TIMEOUT_PER_CHARACTER_MS * (language === 'zh' ? CHINESE_TIMEOUT_FACTOR : 1);
    const timer = setTimeout(stopPlayback, BASE_TIMEOUT_MS + text.length * characterMs);

    function finishPlayback(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', stopPlayback);
      resolve();
    }
    function stopPlayback(): void {
      playbackController.abort();
      textToSpeech.stopSpeaking().catch(() => undefined);
      finishPlayback();
    }

    signal.addEventListener('abort', stopPlayback);
    playSentence().then(finishPlayback, finishPlayback);
  });
}
