import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createId } from '../platform/ids';
import { toApiFailure, type ApiFailure, type SendRequest } from './http';
import type { AppState, AppStore } from './store-types';

export interface OutboxEntry<Payload = unknown> {
  id: string;
  kind: string;
  payload: Payload;
  /** Defines the send order. */
  sequence: number;
  /** Set once the server has refused the write. The entry stays until the user discards it. */
  rejection?: ApiFailure;
  /** The error code of the latest attempt, while the entry waits for its automatic retry. */
  deferralCode?: string;
}

export type OutboxState = OutboxEntry[];

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxState,
  reducers: {
    outboxEntryAdded: {
      // The time orders a new entry after a sent one that a crash leaves in storage.
      prepare: (entry: Omit<OutboxEntry, 'sequence'>) => ({
        payload: { ...entry, sequence: Date.now() },
      }),
      reducer(entries, { payload: entry }: PayloadAction<OutboxEntry>) {
        const nextSequence = (entries.at(-1)?.sequence ?? 0) + 1;
        entries.push({ ...entry, sequence: Math.max(entry.sequence, nextSequence) });
      },
    },
    outboxEntryDeferred(entries, { payload }: PayloadAction<{ id: string; code: string }>) {
      const entry = entries.find(({ id }) => id === payload.id);
      if (entry) entry.deferralCode = payload.code;
    },
    outboxEntryRemoved: (entries, { payload: id }: PayloadAction<string>) =>
      entries.filter(entry => entry.id !== id),
    outboxEntryRejected(
      entries,
      { payload }: PayloadAction<{ id: string; rejection: ApiFailure }>
    ) {
      const entry = entries.find(({ id }) => id === payload.id);
      if (entry) entry.rejection = payload.rejection;
    },
    outboxEntryRetried(entries, { payload: entryId }: PayloadAction<string>) {
      delete entries.find(({ id }) => id === entryId)?.rejection;
    },
  },
});

const { outboxEntryAdded } = outboxSlice.actions;
export const { outboxEntryDeferred, outboxEntryRemoved, outboxEntryRejected, outboxEntryRetried } =
  outboxSlice.actions;

export interface OutboxHandler<Payload = unknown, Result = unknown> {
  /** Persisted with each entry: changing it, or the payload's shape, needs a storage migration. */
  kind: string;
  /** Must be idempotent, because an entry whose response was lost is sent again. */
  send(payload: Payload, sendRequest: SendRequest): Promise<Result>;
  /** Applies the result to the cache before the entry is removed, so the change never flickers. */
  onSent?(payload: Payload, result: Result, store: AppStore): void;
}

interface OutboxWrite<Payload, Result> extends OutboxHandler<Payload, Result> {
  enqueue(payload: Payload): ReturnType<typeof outboxEntryAdded>;
  /** The unsent entries of this kind, which screens overlay on the server's data. */
  selectEntries(state: AppState): OutboxEntry<Payload>[];
}

export function defineOutboxWrite<Payload, Result = void>(
  handler: OutboxHandler<Payload, Result>
): OutboxWrite<Payload, Result> {
  return {
    ...handler,
    enqueue: payload => outboxEntryAdded({ id: createId(), kind: handler.kind, payload }),
    selectEntries: createSelector(
      (state: AppState) => state.outbox,
      entries => entries.filter(entry => entry.kind === handler.kind) as OutboxEntry<Payload>[]
    ),
  };
}

/** A `catch` handler for a write that has nothing left to do once its record is gone. */
export function ignoreNotFound(error: unknown): undefined {
  if (toApiFailure(error).code !== 'not_found') throw error;
  return undefined;
}
