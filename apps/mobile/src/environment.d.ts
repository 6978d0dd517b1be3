declare const process: { env: Record<`EXPO_PUBLIC_${string}`, string | undefined> };

// React Native implements these and declares no types for them.
declare function requestIdleCallback(callback: () => void): number;
declare function cancelIdleCallback(handle: number): void;

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
