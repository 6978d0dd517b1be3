import { detectCrisis } from '@steadykin/assistant/crisis';
import { useEffect } from 'react';

// Decoding blocks the JavaScript thread, so it waits until Home's first requests have rendered.
const PRELOAD_DELAY_MS = 3000;

/** Decodes the detector's weights and lexicons while idle, so that the first message does not wait. */
export function CrisisDetectorPreload(): null {
  useEffect(() => {
    let idleHandle: number | undefined;
    const timer = setTimeout(() => {
      idleHandle = requestIdleCallback(() => void detectCrisis('hello'));
    }, PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      if (idleHandle !== undefined) cancelIdleCallback(idleHandle);
    };
  }, []);
  return null;
}
