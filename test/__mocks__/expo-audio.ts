import { EventEmitter } from 'node:events';

const CHUNK_INTERVAL_MS = 100;
/** 100 ms of 16-bit audio at 16 kHz. */
const CHUNK_BYTES = 3200;

/** Lets a test play audio into the microphone and see whether it is open. */
export const fakeMicrophone = {
  pendingPcm: new Uint8Array(),
  openStreamCount: 0,
  isStalled: false,
};

class Emitter {
  protected readonly events = new EventEmitter();

  addListener(name, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }
}

class AudioStream extends Emitter {
  private timer;

  async start() {
    fakeMicrophone.openStreamCount++;
    this.timer = setInterval(() => {
      if (fakeMicrophone.isStalled) return;
      const chunk = new Uint8Array(CHUNK_BYTES);
      chunk.set(fakeMicrophone.pendingPcm.subarray(0, CHUNK_BYTES));
      fakeMicrophone.pendingPcm = fakeMicrophone.pendingPcm.subarray(CHUNK_BYTES);
      this.events.emit('audioStreamBuffer', {
        data: chunk.buffer,
        sampleRate: 16_000,
        channels: 1,
      });
    }, CHUNK_INTERVAL_MS);
  }

  stop() {
    fakeMicrophone.openStreamCount--;
    clearInterval(this.timer);
  }

  release() {}
}

class AudioPlayer extends Emitter {
  play() {
    setTimeout(() =>
      this.events.emit('playbackStatusUpdate', { isLoaded: true, didJustFinish: true })
    );
  }

  pause() {}

  remove() {}
}

export const AudioModule = { AudioStream };
export const createAudioPlayer = jest.fn(() => new AudioPlayer());
export const setAudioModeAsync = jest.fn(async () => undefined);
export const getRecordingPermissionsAsync = jest.fn(async () => ({ granted: false }));
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
