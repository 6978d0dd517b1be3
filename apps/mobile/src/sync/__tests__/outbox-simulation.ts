import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError, type AxiosAdapter } from 'axios';
import type { User } from '@steadykin/domain/account';
import type { AppServices } from '../../platform/services';
import { connectionChanged } from '../connection';
import { createStore, type StoreHandle } from '../create-store';
import { defineOutboxWrite } from '../outbox';
import { startOutboxProcessor } from '../outbox-processor';
import { restoreSession, startSession } from '../session-thunks';

export const STORAGE_LATENCY_MS = 10;
export const NETWORK_LATENCY_MS = 10;

export type Outcome = 'success' | 'requestLost' | 'responseLost' | 'serverError';

interface Write {
  id: number;
  isValid: boolean;
}

const testWrite = defineOutboxWrite<Write>({
  kind: 'test/write',
  send: (data, sendRequest) => sendRequest({ method: 'post', url: '/writes', data }),
});

const sleep = (delayMs: number) => new Promise(resolve => setTimeout(resolve, delayMs));

/**
 * The real store, persistence and processor between a slow disk and an unreliable server. It needs
 * fake timers. `outcomes` decides what happens to each request; later requests succeed.
 */
export function createSimulation(outcomes: Outcome[] = []) {
  const remainingOutcomes = [...outcomes];
  const disk = new Map<string, string>();
  const keychain = new Map<string, string>();
  const userIdByToken = new Map<string, string>();
  /** Every valid write that reached the server, replays included. */
  const deliveries: { id: number; userId: string }[] = [];
  let app: (StoreHandle & { stop(): void }) | undefined;
  let tokenCount = 0;

  /** An operation that is unfinished when its process dies never takes effect or resolves. */
  async function writeToDisk(applyChange: () => void): Promise<void> {
    const owner = app;
    await sleep(STORAGE_LATENCY_MS);
    if (app !== owner) return new Promise(() => undefined);
    applyChange();
  }
  jest.mocked(AsyncStorage.getAllKeys).mockImplementation(async () => [...disk.keys()]);
  jest
    .mocked(AsyncStorage.multiGet)
    .mockImplementation(async keys => keys.map(key => [key, disk.get(key) ?? null]));
  jest
    .mocked(AsyncStorage.multiSet)
    .mockImplementation(rows =>
      writeToDisk(() => rows.forEach(([key, json]) => disk.set(key, json)))
    );
  jest
    .mocked(AsyncStorage.multiRemove)
    .mockImplementation(keys => writeToDisk(() => keys.forEach(key => disk.delete(key))));

  const httpAdapter: AxiosAdapter = async config => {
    const outcome = remainingOutcomes.shift() ?? 'success';
    const write: Write = JSON.parse(config.data);
    const userId = userIdByToken.get(String(config.headers.Authorization).replace('Bearer ', ''));
    const status = !userId ? 401 : outcome === 'serverError' ? 500 : write.isValid ? 200 : 400;
    if (userId && status === 200 && outcome !== 'requestLost')
      deliveries.push({ id: write.id, userId });

    await sleep(NETWORK_LATENCY_MS);
    if (outcome === 'requestLost' || outcome === 'responseLost')
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const data = { error: { code: `status_${status}` } };
    const response = { status, statusText: '', headers: {}, config, data };
    if (status !== 200) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
  };

  const services = {
    apiUrl: 'http://127.0.0.1',
    httpAdapter,
    socket: { connect() {}, disconnect() {} },
    secureStorage: {
      getItem: async (key: string) => keychain.get(key) ?? null,
      setItem: async (key: string, value: string) => void keychain.set(key, value),
      removeItem: async (key: string) => void keychain.delete(key),
    },
  } as unknown as AppServices;

  async function waitUntilSettled(promise: Promise<unknown>): Promise<void> {
    let isSettled = false;
    const result = promise.finally(() => (isSettled = true));
    while (!isSettled) await jest.advanceTimersByTimeAsync(STORAGE_LATENCY_MS);
    await result;
  }

  return {
    deliveries,
    getOutbox: () => app!.store.getState().outbox,
    isSignedIn: () => app!.store.getState().session.token !== null,
    enqueue: (write: Write) => app!.store.dispatch(testWrite.enqueue(write)),
    dispatch: (action: { type: string }) => app!.store.dispatch(action),
    setOnline: (isOnline: boolean) => app!.store.dispatch(connectionChanged({ isOnline })),
    expireTokens: () => userIdByToken.clear(),
    flushStorage: () => waitUntilSettled(app!.extra.persistence.flushWrites()),
    async signIn(userId = 'first') {
      const token = `token${++tokenCount}`;
      userIdByToken.set(token, userId);
      const user = { id: userId } as User;
      await waitUntilSettled(app!.store.dispatch(startSession({ token, user })));
    },
    /** Kills the running process, if any, with no chance to write, and starts another. */
    async launch() {
      app?.stop();
      const { store, extra } = createStore(services, [], []);
      await store.dispatch(restoreSession());
      const unsubscribe = store.subscribe(() => void extra.persistence.flushWrites());
      const stopProcessor = startOutboxProcessor({
        store,
        sendRequest: extra.sendRequest,
        flushStorage: extra.persistence.flushWrites,
        getHandlers: () => [testWrite],
      });
      app = { store, extra, stop: () => [unsubscribe, stopProcessor].forEach(stop => stop()) };
    },
    close() {
      app?.stop();
      jest.clearAllTimers();
    },
  };
}

export type Simulation = ReturnType<typeof createSimulation>;
