/** Silero VAD scores 32 ms frames of 16 kHz audio. */
export const VAD_FRAME_LENGTH = 512;
export const VAD_FRAME_DURATION_MS = 32;

/** What the model carries from one frame of a stream to the next. */
export interface VadState {
  recurrent: Float32Array;
  precedingSamples: Float32Array;
}

export interface VadRequest {
  id: number;
  frames: Float32Array[];
  /** Absent at the start of a stream. */
  state?: VadState;
}

export interface VadResult {
  id: number;
  /** The probability of speech in each frame. */
  probabilities: number[];
  state: VadState;
}
