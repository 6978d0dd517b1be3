import type { ChildProfile } from '@steadykin/domain/child-profiles';
import { useState } from 'react';
import { useChildProfiles } from './endpoints';

/** The state behind a `ChildPicker`. Falls back to the first profile. */
export function useSelectedChild(
  initialChildId: string | undefined
): [child: ChildProfile | undefined, selectChild: (childId: string) => void] {
  const profiles = useChildProfiles();
  const [childId, setChildId] = useState(initialChildId);
  return [profiles.find(({ id }) => id === childId) ?? profiles[0], setChildId];
}
