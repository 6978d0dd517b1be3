import type { User } from '@steadykin/domain/account';
import { createDeviceServices } from '@steadykin/mobile/src/platform/device-services';
import type { AppServices } from '@steadykin/mobile/src/platform/services';
import { mountApp, storeSession } from './device';
import { FakeSocket } from './fake-socket';
import { createInMemoryApi, type InMemoryRoutes } from './in-memory-api';

export * from './device';
export { FakeApiError } from './in-memory-api';

export const TEST_USER: User = {
  id: '11111111-1111-4111-8111-111111111111',
  authId: 'jamie@example.com',
  role: 'caregiver',
  displayName: 'Jamie',
  language: 'en',
  timeZone: 'UTC',
  country: 'US',
  lat: null,
  lng: null,
  areaName: null,
  interests: [],
  acceptedTerms: true,
  isPremium: false,
  isStaff: false,
  createdAt: '2027-01-01T00:00:00.000Z',
};

interface RenderOptions {
  routes?: InMemoryRoutes;
  /** Fields of the signed-in user, or null for signed out. */
  user?: Partial<User> | null;
  services?: Partial<AppServices>;
}

/** Opens the screen at a deep link, with the release adapters, the in-memory API and the fake socket. */
export async function renderScreen(
  path: string,
  { routes, user = {}, services }: RenderOptions = {}
) {
  const signedInUser = { ...TEST_USER, ...user };
  const api = createInMemoryApi({ 'GET /me': signedInUser, ...routes });
  const socket = new FakeSocket();
  if (user) await storeSession({ token: 'token', user: signedInUser });
  await mountApp(
    { ...createDeviceServices('http://127.0.0.1'), httpAdapter: api.adapter, socket, ...services },
    path
  );
  return { api, socket };
}
