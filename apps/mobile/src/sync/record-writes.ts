import {
  defineOutboxWrite,
  ignoreNotFound,
  outboxEntryRemoved,
  type OutboxEntry,
  type OutboxHandler,
} from './outbox';
import type { AppState, AppStore, AppThunk } from './store-types';

interface Identified {
  id: string;
}

/** Saves and deletions share one outbox kind, so that screens replay them in order. */
export interface RecordWrite<Item> {
  operation: 'save' | 'delete';
  record: Item;
}

export function listWrites<Item>(entries: OutboxEntry<RecordWrite<Item>>[]): RecordWrite<Item>[] {
  return entries.map(entry => entry.payload);
}

/** Returns `records` as they are after `writes`. A new record is appended. */
export function applyWrites<Item extends Identified>(
  records: Item[],
  writes: RecordWrite<Item>[]
): Item[] {
  const recordsById = new Map(records.map(record => [record.id, record]));
  for (const { operation, record } of writes) {
    if (operation === 'save') recordsById.set(record.id, record);
    else recordsById.delete(record.id);
  }
  return [...recordsById.values()];
}

interface RecordWriterOptions<Item> {
  kind: string;
  /** The URL that takes PUT and DELETE for this record. */
  getUrl(record: Item): string;
  updateCache(write: RecordWrite<Item>, store: AppStore): void;
}

interface RecordWriter<Item> {
  handler: OutboxHandler<RecordWrite<Item>>;
  selectEntries(state: AppState): OutboxEntry<RecordWrite<Item>>[];
  saveRecord(record: Item): AppThunk;
  deleteRecord(record: Item): AppThunk;
}

/** Queues the writes of one type of private record through the outbox. */
export function defineRecordWriter<Item extends Identified>({
  kind,
  getUrl,
  updateCache,
}: RecordWriterOptions<Item>): RecordWriter<Item> {
  const outboxWrite = defineOutboxWrite<RecordWrite<Item>>({
    kind,
    async send({ operation, record }, sendRequest) {
      const url = getUrl(record);
      if (operation === 'save') return sendRequest({ method: 'put', url, data: record });
      // A replayed deletion finds no record.
      await sendRequest({ method: 'delete', url }).catch(ignoreNotFound);
    },
    onSent: (write, _result, store) => updateCache(write, store),
  });

  function enqueueWrite(write: RecordWrite<Item>): AppThunk {
    return (dispatch, getState) => {
      const supersededEntries = outboxWrite
        .selectEntries(getState())
        .filter(entry => entry.rejection && entry.payload.record.id === write.record.id);
      dispatch(outboxWrite.enqueue(write));
      for (const entry of supersededEntries) dispatch(outboxEntryRemoved(entry.id));
    };
  }

  return {
    handler: outboxWrite,
    selectEntries: outboxWrite.selectEntries,
    saveRecord: record => enqueueWrite({ operation: 'save', record }),
    deleteRecord: record => enqueueWrite({ operation: 'delete', record }),
  };
}

/** A cache entry needs a refetch after a write if it is empty or a response from before the write may still arrive. */
export function isRefetchNeeded(query: { data?: unknown; isLoading: boolean }): boolean {
  return query.data === undefined || query.isLoading;
}
