import type { Page } from '@steadykin/domain';
import type { Programme, Resource } from '@steadykin/domain/resources';
import type { Scene, SceneTools } from '../scene';

const RALEIGH = { lat: 35.78, lng: -78.64, areaName: 'Raleigh, NC' };
const SAN_FRANCISCO = { lat: 37.77, lng: -122.42, areaName: 'San Francisco, CA' };

async function listNearbyResources({ api }: SceneTools): Promise<Resource[]> {
  const { data } = await api.get<Page<Resource>>('/resources', {
    params: { lat: RALEIGH.lat, lng: RALEIGH.lng },
  });
  return data.items;
}

export const scenes: Scene[] = [
  { name: 'resources-list', user: RALEIGH, path: 'resources' },
  {
    name: 'resources-map',
    user: SAN_FRANCISCO,
    path: 'resources',
    async interact({ page, pressControl }) {
      await pressControl('resources:views.map');
      await page
        .getByLabel(/^Sample/)
        .first()
        .waitFor();
      await page.locator('svg text').first().waitFor();
    },
  },
  { name: 'resources-enter-area', user: {}, path: 'resources' },
  {
    name: 'resources-empty',
    user: { lat: 46.41, lng: -105.84, areaName: 'Miles City, MT' },
    path: 'resources',
  },
  {
    name: 'resources-detail',
    user: RALEIGH,
    path: async tools =>
      `resources/${(await listNearbyResources(tools)).find(resource => resource.isApproximate)?.id}`,
  },
  {
    name: 'resources-saved',
    user: RALEIGH,
    async path(tools) {
      for (const { id } of (await listNearbyResources(tools)).slice(0, 2))
        await tools.api.put(`/saved-resources/${id}`);
      return 'saved-resources';
    },
  },
  { name: 'resources-programmes', user: {}, path: 'programmes' },
  {
    name: 'resources-programme',
    user: {},
    async path({ api }) {
      const { data } = await api.get<Page<Programme>>('/programmes');
      return `programmes/${data.items.find(programme => programme.phone)?.id}`;
    },
  },
];
