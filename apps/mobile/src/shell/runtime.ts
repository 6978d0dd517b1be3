import type { i18n as I18n } from 'i18next';
import { createI18n } from '../i18n/create-i18n';
import type { AppServices } from '../platform/services';
import { api } from '../sync/api';
import { startConnectionMonitor } from '../sync/connection-monitor';
import { createStore, type StoreHandle } from '../sync/create-store';
import { observeStore } from '../sync/observe-store';
import { startOutboxProcessor } from '../sync/outbox-processor';
import { restoreSession } from '../sync/session-thunks';
import { startSocketConnection } from '../sync/socket';
import { formDraftPhotosSlice, formDraftsSlice } from '../ui/form-drafts-slice';
import { FEATURES } from './features';
import { loadFonts } from './fonts';

interface Runtime {
  store: StoreHandle['store'];
  i18n: I18n;
  /** Loads stored state and keeps it saved. Returns a function that stops it. */
  start(onReady: () => void): () => void;
  /** Starts the socket and the outbox, which the first frame does not need. Returns a function that stops them. */
  startSync(): () => void;
}

export function createRuntime(services: AppServices): Runtime {
  const i18n = createI18n();
  const { store, extra } = createStore(
    services,
    [
      formDraftsSlice,
      formDraftPhotosSlice,
      ...FEATURES.flatMap(feature => feature.persistedSlices ?? []),
    ],
    FEATURES.flatMap(feature => feature.transientSlices ?? []),
    state => FEATURES.some(feature => feature.selectHasUnqueuedWrites?.(state))
  );

  function startListeners(): (() => void)[] {
    return [
      store.subscribe(extra.persistence.flushIfChanged),
      observeStore(
        store,
        state => state.preferences.language,
        language => void i18n.changeLanguage(language)
      ),
      ...FEATURES.flatMap(feature => feature.startListeners?.(store, extra) ?? []),
    ];
  }

  function startSync(): () => void {
    const stopFunctions = [
      startConnectionMonitor(store, services.apiUrl),
      ...FEATURES.flatMap(feature => feature.startSocketListeners?.(store, extra) ?? []),
      startSocketConnection(store, extra.socket),
      startOutboxProcessor({
        store,
        sendRequest: extra.sendRequest,
        flushStorage: extra.persistence.flushWrites,
        getHandlers: () => FEATURES.flatMap(feature => feature.getOutboxHandlers?.() ?? []),
      }),
    ];
    return () => stopFunctions.forEach(stopListener => stopListener());
  }

  return {
    store,
    i18n,
    startSync,
    start(onReady) {
      let stopFunctions: (() => void)[] = [];
      let isStopped = false;
      // The app opens even if a font or the stored state is unreadable: it holds the emergency numbers.
      void Promise.allSettled([loadFonts(), store.dispatch(restoreSession())]).then(() => {
        if (isStopped) return;
        stopFunctions = startListeners();
        onReady();
      });
      return () => {
        isStopped = true;
        stopFunctions.forEach(stopListener => stopListener());
        // After any queued write, which would otherwise see an empty cache and delete the stored one.
        void extra.persistence.flushWrites().then(() => store.dispatch(api.util.resetApiState()));
      };
    },
  };
}
