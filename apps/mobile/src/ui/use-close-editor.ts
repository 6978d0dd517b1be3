import { useEffect, useState } from 'react';
import { useNavigator } from './navigation';
import { useDiscardGuard } from './use-discard-guard';

/**
 * Guards unsaved input, and returns a function that leaves without asking once it is saved.
 * That function goes back, unless it is given another navigation.
 */
export function useCloseEditor(hasUnsavedChanges: boolean): (leaveScreen?: () => void) => void {
  const { goBack } = useNavigator();
  const [pendingExit, setPendingExit] = useState<() => void>();
  useDiscardGuard(hasUnsavedChanges && !pendingExit);
  // In an effect, because the guard lifts only after a render.
  useEffect(() => pendingExit?.(), [pendingExit]);
  return (leaveScreen = goBack) => setPendingExit(current => current ?? leaveScreen);
}
