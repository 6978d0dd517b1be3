import type { User } from '@steadykin/domain/account';
import { shallowEqual } from 'react-redux';
import { connectionChanged } from './connection';
import type { FeatureSlice } from './create-store';
import type { OutboxEntry } from './outbox';
import { selectPersistedQueries, toStoredQuery } from './persisted-queries';
import { preferencesChanged, type PreferencesState } from './preferences';
import {
  deleteRecords,
  listRecordKeys,
  readRecords,
  writeRecords,
  type Records,
} from './record-storage';
import type { AccountState } from './session';
import type { AppState, AppStore } from './store-types';

const ACCOUNTS_PREFIX = 'account/';
const DEVICE_PREFIX = 'device/';
const PREFERENCES_KEY = `${DEVICE_PREFIX}preferences`;
const USER_KEY = `${DEVICE_PREFIX}user`;

export interface Persistence {
  /** Restores the preferences, and returns the user whose state the device last showed. */
  loadDeviceState(): Promise<User | null>;
  loadAccountState(userId: string): Promise<Pick<AccountState, 'slices' | 'queries'>>;
  deleteAccountState(userId: string): Promise<void>;
  /** The accounts that have stored state, including those whose token expired. */
  listAccountIds(): Promise<string[]>;
  /** Writes what changed since the last write. A failure sets `hasStorageFailure`. */
  flushWrites(): Promise<void>;
  /** For every store action: it only compares references unless persisted state has changed. */
  flushIfChanged(): void;
}

/** `revision` is compared by reference to decide whether `value` needs writing. */
type Snapshot = Map<string, { revision: unknown; value: unknown }>;

function getAccountPrefix(userId: string): string {
  return `${ACCOUNTS_PREFIX}${userId}/`;
}

function getRecordsByName(records: Records, prefix: string): Record<string, unknown> {
  const entries = [...records].filter(([key]) => key.startsWith(prefix));
  return Object.fromEntries(entries.map(([key, value]) => [key.slice(prefix.length), value]));
}

export function createPersistence(
  getStore: () => AppStore,
  persistedSlices: FeatureSlice[]
): Persistence {
  const writtenRevisions = new Map<string, unknown>();
  let lastWrite = Promise.resolve();
  let queuedWrite: Promise<void> | undefined;
  let flushedSources: unknown[] = [];
  let queryRecords: { sources: unknown[]; snapshot: Snapshot } | undefined;

  /** Selecting the queries walks the whole cache, so a keystroke in a draft reuses the last result. */
  function getQuerySnapshot(state: AppState, prefix: string): Snapshot {
    const sources = [prefix, state.api.queries, state.api.provided];
    if (queryRecords && shallowEqual(sources, queryRecords.sources)) return queryRecords.snapshot;
    const getKey = (cacheKey: string): string => `${prefix}query/${cacheKey}`;
    const queries = selectPersistedQueries(state, cacheKey =>
      writtenRevisions.has(getKey(cacheKey))
    );
    const snapshot: Snapshot = new Map(
      queries.map(([cacheKey, query]) => [
        getKey(cacheKey),
        { value: toStoredQuery(query), revision: query.data },
      ])
    );
    queryRecords = { sources, snapshot };
    return snapshot;
  }

  function createSnapshot(state: AppState): Snapshot {
    const snapshot: Snapshot = new Map();
    const addRecord = (key: string, value: unknown): void =>
      void snapshot.set(key, { value, revision: value });
    addRecord(PREFERENCES_KEY, state.preferences);
    addRecord(USER_KEY, state.session.user);
    if (!state.session.user) return snapshot;

    const prefix = getAccountPrefix(state.session.user.id);
    for (const { reducerPath, isStoredPerKey } of persistedSlices) {
      const sliceState = state[reducerPath as keyof AppState];
      if (isStoredPerKey) {
        for (const [key, value] of Object.entries(sliceState as object))
          addRecord(`${prefix}${reducerPath}/${key}`, value);
      } else addRecord(`${prefix}slice/${reducerPath}`, sliceState);
    }
    for (const entry of state.outbox) addRecord(`${prefix}outbox/${entry.id}`, entry);
    return new Map([...snapshot, ...getQuerySnapshot(state, prefix)]);
  }

  async function writeChanges(): Promise<void> {
    const state = getStore().getState();
    const snapshot = createSnapshot(state);
    const prefix = state.session.user && getAccountPrefix(state.session.user.id);
    const changed = [...snapshot].filter(
      ([key, { revision }]) => writtenRevisions.get(key) !== revision
    );
    const removedKeys = [...writtenRevisions.keys()].filter(
      key => prefix && key.startsWith(prefix) && !snapshot.has(key)
    );
    // Writing first means that a crash in between replays a sent entry and loses nothing.
    await writeRecords(changed.map(([key, { value }]) => [key, value]));
    changed.forEach(([key, { revision }]) => writtenRevisions.set(key, revision));
    await deleteRecords(removedKeys);
    removedKeys.forEach(key => writtenRevisions.delete(key));
  }

  function flushWrites(): Promise<void> {
    queuedWrite ??= lastWrite.then(async () => {
      queuedWrite = undefined;
      const hasStorageFailure = await writeChanges().then(
        () => false,
        () => true
      );
      const store = getStore();
      if (hasStorageFailure !== store.getState().connection.hasStorageFailure)
        store.dispatch(connectionChanged({ hasStorageFailure }));
    });
    lastWrite = queuedWrite;
    return queuedWrite;
  }

  function flushIfChanged(): void {
    const state = getStore().getState();
    const sources = [
      state.preferences,
      state.session.user,
      state.outbox,
      // Leaving the app retries a failed write.
      state.connection.isForeground,
      state.api.queries,
      state.api.provided,
      ...persistedSlices.map(({ reducerPath }) => state[reducerPath as keyof AppState]),
    ];
    if (shallowEqual(sources, flushedSources)) return;
    flushedSources = sources;
    void flushWrites();
  }

  return {
    flushWrites,
    flushIfChanged,
    async loadDeviceState() {
      const store = getStore();
      // Marks the defaults as written, so that they never replace records that failed to load.
      writtenRevisions.set(PREFERENCES_KEY, store.getState().preferences);
      writtenRevisions.set(USER_KEY, store.getState().session.user);
      const records = await readRecords(DEVICE_PREFIX);
      const preferences = records.get(PREFERENCES_KEY) as PreferencesState | undefined;
      if (preferences) store.dispatch(preferencesChanged(preferences));
      return (records.get(USER_KEY) as User | undefined) ?? null;
    },
    async loadAccountState(userId) {
      await lastWrite;
      const prefix = getAccountPrefix(userId);
      const records = await readRecords(prefix);
      for (const [key, value] of records) {
        writtenRevisions.set(
          key,
          key.startsWith(`${prefix}query/`) ? (value as { data: unknown }).data : value
        );
      }
      const outbox = (
        Object.values(getRecordsByName(records, `${prefix}outbox/`)) as OutboxEntry[]
      ).sort((left, right) => left.sequence - right.sequence);
      const slices = getRecordsByName(records, `${prefix}slice/`);
      for (const { reducerPath, isStoredPerKey } of persistedSlices) {
        if (isStoredPerKey)
          slices[reducerPath] = getRecordsByName(records, `${prefix}${reducerPath}/`);
      }
      return {
        slices: { ...slices, outbox },
        queries: getRecordsByName(records, `${prefix}query/`),
      };
    },
    async listAccountIds() {
      const keys = await listRecordKeys(ACCOUNTS_PREFIX);
      return [...new Set(keys.flatMap(key => key.split('/')[1] ?? []))];
    },
    async deleteAccountState(userId) {
      await flushWrites();
      const keys = await listRecordKeys(getAccountPrefix(userId));
      await deleteRecords(keys);
      keys.forEach(key => writtenRevisions.delete(key));
    },
  };
}
