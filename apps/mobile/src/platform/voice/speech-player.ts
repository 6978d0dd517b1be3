import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { SpeechPlayer } from '.';

const LOAD_TIMEOUT_MS = 2000;

export const deviceSpeechPlayer: SpeechPlayer = {
  preparePlayback: () =>
    setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: 'doNotMix',
    }),

  playClip: (uri, signal) =>
    new Promise(resolve => {
      if (signal.aborted) return resolve(false);
      // By default a player deactivates the audio session when it ends, which cuts the next sentence.
      const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
      const loadTimer = setTimeout(cancelPlayback, LOAD_TIMEOUT_MS);
      const subscription = player.addListener('playbackStatusUpdate', status => {
        if (status.isLoaded) clearTimeout(loadTimer);
        if (status.didJustFinish) finishPlayback(true);
      });

      function finishPlayback(hasPlayed: boolean): void {
        clearTimeout(loadTimer);
        subscription.remove();
        signal.removeEventListener('abort', cancelPlayback);
        player.pause();
        player.remove();
        resolve(hasPlayed);
      }
      function cancelPlayback(): void {
        finishPlayback(false);
      }

      signal.addEventListener('abort', cancelPlayback);
      player.play();
    }),
};
