import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInMemoryApi } from '../../../../../test/app/in-memory-api';
import { api } from '../api';
import { createStore } from '../create-store';
import { readRecords } from '../record-storage';
import { discardCachedQuery } from '../retain-cached-queries';
import { accountStateLoaded } from '../session';

const { endpoints } = api.injectEndpoints({
  endpoints: build => ({
    getNote: build.query({ query: id => ({ url: `/${id}` }), providesTags: ['Offline', 'Home'] }),
    getQuota: build.query({ query: id => ({ url: `/${id}` }), providesTags: ['Home'] }),
  }),
});
const NOTE = { text: 'Stored' };
const UNSUBSCRIBED = { subscribe: false, forceRefetch: true };

const stores = [];

async function startStore() {
  const { adapter, routes } = createInMemoryApi({ 'GET /note': NOTE });
  const { store, extra } = createStore(
    { apiUrl: 'http://127.0.0.1', httpAdapter: adapter },
    [],
    []
  );
  stores.push(store);
  const stored = await extra.persistence.loadAccountState('a');
  store.dispatch(accountStateLoaded({ token: 'token', user: { id: 'a' }, ...stored }));

  /** Opens and closes a screen that shows the note. */
  async function viewNote() {
    const subscription = store.dispatch(endpoints.getNote.initiate('note'));
    await subscription;
    subscription.unsubscribe();
    await extra.persistence.flushWrites();
  }
  async function readStoredData() {
    await extra.persistence.flushWrites();
    return [...(await readRecords('account/a/query/')).values()].map(({ data }) => data);
  }
  return { store, routes, viewNote, readStoredData };
}

afterEach(async () => {
  for (const store of stores.splice(0)) store.dispatch(api.util.resetApiState());
  // Lets the store's batched notification run before the environment closes.
  await new Promise(resolve => setTimeout(resolve, 20));
  await AsyncStorage.clear();
});

test('an offline copy survives a reconnection during its request', async () => {
  const { store, routes, viewNote, readStoredData } = await startStore();
  await viewNote();
  delete routes['GET /note'];
  const request = store.dispatch(endpoints.getNote.initiate('note', UNSUBSCRIBED));
  store.dispatch(api.internalActions.onOnline());
  await request;
  expect(await readStoredData()).toEqual([NOTE]);
});

test('a restored copy survives a return to the foreground during its request', async () => {
  await (await startStore()).viewNote();
  const { store, routes, readStoredData } = await startStore();
  delete routes['GET /note'];
  const request = store.dispatch(endpoints.getNote.initiate('note', { forceRefetch: true }));
  request.unsubscribe();
  store.dispatch(api.internalActions.onFocus());
  await request;
  expect(await readStoredData()).toEqual([NOTE]);
});

test('an offline copy survives the invalidation of its tag', async () => {
  const { store, viewNote, readStoredData } = await startStore();
  await viewNote();
  store.dispatch(api.util.invalidateTags(['Home']));
  expect(await readStoredData()).toEqual([NOTE]);
});

test('invalidation still removes an unused query that is not tagged Offline', async () => {
  const { store } = await startStore();
  await store.dispatch(endpoints.getQuota.initiate('note', UNSUBSCRIBED));
  store.dispatch(api.util.invalidateTags(['Home']));
  expect(store.getState().api.queries).toEqual({});
});

test('a discarded query leaves storage', async () => {
  const { store, viewNote, readStoredData } = await startStore();
  await viewNote();
  store.dispatch(discardCachedQuery('getNote', 'note'));
  expect(await readStoredData()).toEqual([]);
});
