import { detectCrisis } from '@steadykin/assistant/crisis';
import type { CrisisDetection } from '@steadykin/domain';
import { useEffect, useState } from 'react';
import { observeStore } from '../../sync/observe-store';
import { useAppStore } from '../../sync/store-types';

const DEBOUNCE_DELAY_MS = 300;

/** Runs the detector on the draft. It observes the store directly, so that typing does not render the thread. */
export function useDraftCrisis(draftKey: string, isEnabled: boolean): CrisisDetection | null {
  const store = useAppStore();
  const [detection, setDetection] = useState<CrisisDetection | null>(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = observeStore(
      store,
      state => state.chatDrafts[draftKey],
      draft => {
        clearTimeout(timer);
        timer = setTimeout(
          () => setDetection(draft ? detectCrisis(draft) : null),
          DEBOUNCE_DELAY_MS
        );
      }
    );
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, draftKey, isEnabled]);
  return isEnabled ? detection : null;
}
