import type { Microphone } from '@steadykin/mobile/src/platform/voice';

const SAMPLE_RATE = 16_000;
const CHUNK_LENGTH = SAMPLE_RATE / 10;

// A worklet is loaded from a URL and runs outside the bundle, so its source is a string.
const WORKLET_SOURCE = `
registerProcessor('pcm-capture', class extends AudioWorkletProcessor {
  samples = [];
  process([[input = []]]) {
    for (const sample of input) this.samples.push(Math.max(-1, Math.min(1, sample)) * 32767);
    if (this.samples.length >= ${CHUNK_LENGTH}) this.port.postMessage(Int16Array.from(this.samples.splice(0)));
    return true;
  }
});`;

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export const browserMicrophone: Microphone = {
  async requestPermission() {
    stopTracks(await navigator.mediaDevices.getUserMedia({ audio: true }));
    return true;
  },

  async captureAudio(onChunk, signal) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
    if (signal.aborted) return stopTracks(stream);
    const audioContext = new AudioContext({ sampleRate: SAMPLE_RATE });
    signal.addEventListener('abort', () => {
      stopTracks(stream);
      void audioContext.close();
    });

    await audioContext.audioWorklet.addModule(
      `data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`
    );
    if (signal.aborted) return;
    const worklet = new AudioWorkletNode(audioContext, 'pcm-capture', { numberOfOutputs: 0 });
    worklet.port.onmessage = ({ data }: MessageEvent<Int16Array>) => {
      if (!signal.aborted)
        onChunk({ data: new Uint8Array(data.buffer), sampleRate: audioContext.sampleRate });
    };
    audioContext.createMediaStreamSource(stream).connect(worklet);
  },
};
