import { toApiFailure, type SendRequest } from './http';
import { observeStore } from './observe-store';
import {
  outboxEntryDeferred,
  outboxEntryRejected,
  outboxEntryRemoved,
  type OutboxEntry,
  type OutboxHandler,
} from './outbox';
import type { AppState, AppStore } from './store-types';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface OutboxProcessorOptions {
  store: AppStore;
  sendRequest: SendRequest;
  getHandlers(): OutboxHandler[];
  flushStorage(): Promise<void>;
}

function selectSendableEntry({ session, connection, outbox }: AppState): OutboxEntry | undefined {
  return session.token && connection.isOnline ? outbox.find(entry => !entry.rejection) : undefined;
}

function selectSendableEntryId(state: AppState): string | undefined {
  return selectSendableEntry(state)?.id;
}

/** Sends outbox entries one at a time, in order. Returns a function that stops it. */
export function startOutboxProcessor({
  store,
  sendRequest,
  getHandlers,
  flushStorage,
}: OutboxProcessorOptions): () => void {
  let isSending = false;
  let isStopped = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to false when the entry must be tried again later. */
  async function sendEntry(entry: OutboxEntry): Promise<boolean> {
    const ownerId = store.getState().session.user?.id;
    const isOwnerActive = (): boolean =>
      !isStopped && store.getState().session.user?.id === ownerId;
    await flushStorage();
    // During the write the user may have signed out, or discarded the entry or retried an earlier one.
    if (!isOwnerActive() || selectSendableEntryId(store.getState()) !== entry.id) return true;
    try {
      const handler = getHandlers().find(({ kind }) => kind === entry.kind);
      if (!handler) throw new Error(`No outbox handler has kind ${entry.kind}`);
      const result = await handler.send(entry.payload, sendRequest);
      if (!isOwnerActive()) return true;
      handler.onSent?.(entry.payload, result, store);
      store.dispatch(outboxEntryRemoved(entry.id));
    } catch (error) {
      if (!isOwnerActive()) return true;
      const failure = toApiFailure(error);
      if (failure.isRetryable) {
        store.dispatch(outboxEntryDeferred({ id: entry.id, code: failure.code }));
        return false;
      }
      store.dispatch(outboxEntryRejected({ id: entry.id, rejection: failure }));
    }
    return true;
  }

  async function drainOutbox(): Promise<void> {
    const entry = selectSendableEntry(store.getState());
    if (!entry || isSending || isStopped) return;
    clearTimeout(retryTimer);
    isSending = true;
    const isSettled = await sendEntry(entry);
    isSending = false;
    if (isStopped) return;
    if (isSettled) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      return drainOutbox();
    }
    retryTimer = setTimeout(() => void drainOutbox(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  const unsubscribe = observeStore(store, selectSendableEntryId, () => void drainOutbox());
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
