import { Hono } from 'hono';
import type { DevModule } from '../dev-module';
import { createBaseMap } from './base-map';
import { seedSampleResources } from './sample-resources';

export async function startResourcesModule(): Promise<DevModule> {
  return {
    createFeature: () => ({
      seedContent: seedSampleResources,
      pages: new Hono().get('/dev/base-map', http => {
        const { lat, lng, spanDegrees } = http.req.query();
        return http.json(createBaseMap(Number(lat), Number(lng), Number(spanDegrees)));
      }),
    }),
  };
}
