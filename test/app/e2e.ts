import type { SignInResult } from '@steadykin/domain/account';
import { createDeviceServices } from '@steadykin/mobile/src/platform/device-services';
import type { AppServices } from '@steadykin/mobile/src/platform/services';
import axios from 'axios';
import pg from 'pg';
import { injectFakeServices } from '../../dev/app/fake-services';
import { closeApp, mountApp, reportNetworkState, storeSession } from './device';
import { startNetworkProxy } from './network-proxy';

export * from './device';

export const SERVER_URL = process.env.E2E_SERVER_URL!;

let proxy: Awaited<ReturnType<typeof startNetworkProxy>>;
let injectedServices: Partial<AppServices> = {};

beforeAll(async () => {
  proxy = await startNetworkProxy(SERVER_URL);
});
beforeEach(() => proxy.setConnected(true));
afterAll(() => proxy.close());

/** Creates a new onboarded caregiver, unless `fields` say otherwise. All test files share the server. */
export async function createAccount(fields: object = {}) {
  const { data } = await axios.post<SignInResult>(`${SERVER_URL}/dev/sessions`, fields);
  return {
    ...data,
    api: axios.create({
      baseURL: `${SERVER_URL}/api`,
      headers: { Authorization: `Bearer ${data.token}` },
    }),
  };
}

export async function queryDatabase(statement: string, values: unknown[] = []) {
  const client = new pg.Client(process.env.E2E_DATABASE_URL);
  await client.connect();
  return (await client.query(statement, values).finally(() => client.end())).rows;
}

export async function restartApp(path?: string) {
  await closeApp();
  await mountApp(
    { ...injectFakeServices(createDeviceServices(proxy.url)), ...injectedServices },
    path
  );
}

/** Runs the app as a debug build does: device adapters over mocked native modules, plus the fakes. */
export async function launchApp(
  options: { account?: SignInResult; path?: string; services?: Partial<AppServices> } = {}
) {
  await closeApp();
  injectedServices = options.services ?? {};
  if (options.account) await storeSession(options.account);
  await restartApp(options.path);
}

export async function setOnline(isOnline: boolean) {
  proxy.setConnected(isOnline);
  await reportNetworkState(isOnline);
}

/** The server handles the next request that starts with `requestLine`, such as `POST /api/posts`, but the app gets no response. */
export function dropNextResponse(requestLine: string) {
  proxy.dropNextResponse(requestLine);
}
