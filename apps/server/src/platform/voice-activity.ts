import type { ChildProcess } from 'node:child_process';
import { forkWorkerProcess } from '../worker-process';
import type { VadRequest, VadResult, VadState } from './voice-activity-protocol';

export interface VoiceActivityDetector {
  /** Starts the worker, unless it is running, so that the model loads before audio arrives. */
  preloadModel(): void;
  scoreFrames(frames: Float32Array[], state: VadState | undefined): Promise<VadResult>;
  close(): void;
}

/** Runs Silero VAD in a worker process. After a crash, the next request starts a new worker. */
export function createVoiceActivityDetector(modelPath: string): VoiceActivityDetector {
  const pendingRequests = new Map<
    number,
    { resolve(result: VadResult): void; reject(error: Error): void }
  >();
  let worker: ChildProcess | undefined;
  let nextRequestId = 0;

  function rejectPendingRequests(error: Error): void {
    for (const { reject } of pendingRequests.values()) reject(error);
    pendingRequests.clear();
  }

  function getWorker(): ChildProcess {
    worker ??= forkWorkerProcess('voice-activity', [modelPath])
      .on('message', (result: VadResult) => {
        pendingRequests.get(result.id)?.resolve(result);
        pendingRequests.delete(result.id);
      })
      .on('error', rejectPendingRequests)
      .on('exit', exitCode => {
        worker = undefined;
        rejectPendingRequests(new Error(`The VAD worker exited with status ${exitCode}`));
      });
    return worker;
  }

  return {
    preloadModel: () => void getWorker(),
    scoreFrames: (frames, state) =>
      new Promise((resolve, reject) => {
        const request: VadRequest = { id: nextRequestId++, frames, state };
        pendingRequests.set(request.id, { resolve, reject });
        getWorker().send(request);
      }),
    close: () => void worker?.kill(),
  };
}
