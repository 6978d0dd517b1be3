import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // A device without a vibration motor rejects, and the tap must still succeed.
  selectionAsync().catch(() => undefined);
}
