import type { MapServices } from '@steadykin/mobile/src/platform/maps';

export function createFakeMapServices(_apiUrl: string): MapServices {
  return {};
}
