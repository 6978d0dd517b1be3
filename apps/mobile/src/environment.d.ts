declare const process: { env: Record<`EXPO_PUBLIC_${string}`, string | undefined> };

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
