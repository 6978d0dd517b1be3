import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import type { Microphone } from '.';

const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: 'int16' };

export const deviceMicrophone: Microphone = {
  async requestPermission() {
    if ((await getRecordingPermissionsAsync()).granted) return true;
    return (await requestRecordingPermissionsAsync()).granted;
  },

  async captureAudio(onChunk, signal) {
    if (signal.aborted) return;
    const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    // The hardware may not honor the requested rate, so each chunk carries its own.
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
      if (!signal.aborted) onChunk({ data: new Uint8Array(data), sampleRate });
    });
    function releaseStream(): void {
      subscription.remove();
      stream.stop();
      stream.release();
    }

    try {
      await stream.start();
    } catch (error) {
      releaseStream();
      throw error;
    }
    if (signal.aborted) releaseStream();
    else signal.addEventListener('abort', releaseStream);
  },
};
