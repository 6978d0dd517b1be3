import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';
import { api } from '../api';
import { createStore } from '../create-store';
import { accountStateLoaded } from '../session';

const createTextSlice = (name: string) =>
  createSlice({ name, initialState: '', reducers: { changed: (_text, { payload }) => payload } });
const draftSlice = createTextSlice('draft');
const streamSlice = createTextSlice('stream');

async function startStore() {
  const { store, extra } = createStore({ apiUrl: 'http://127.0.0.1' }, [draftSlice], [streamSlice]);
  store.subscribe(extra.persistence.flushIfChanged);
  store.dispatch(
    accountStateLoaded({ token: 'token', user: { id: 'a' }, slices: {}, queries: {} })
  );
  await extra.persistence.flushWrites();
  jest.clearAllMocks();
  return store;
}

const waitForWrites = () => new Promise(resolve => setTimeout(resolve, 20));

test('a change to a transient slice writes nothing', async () => {
  const store = await startStore();
  store.dispatch(streamSlice.actions.changed('chunk'));
  await waitForWrites();
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test('a change to a persisted slice writes only its record', async () => {
  const store = await startStore();
  store.dispatch(draftSlice.actions.changed('Hi'));
  await waitForWrites();
  expect(jest.mocked(AsyncStorage.multiSet).mock.calls).toEqual([
    [[['account/a/slice/draft', '{"version":1,"value":"Hi"}']]],
  ]);
});

test('a change to a slice does not walk the query cache', async () => {
  const store = await startStore();
  const selectInvalidatedBy = jest.spyOn(api.util, 'selectInvalidatedBy');
  store.dispatch(draftSlice.actions.changed('Hi'));
  await waitForWrites();
  expect(selectInvalidatedBy).not.toHaveBeenCalled();
});
