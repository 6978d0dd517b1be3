import type { MapServices } from '.';

export const deviceMapServices: MapServices = {};
