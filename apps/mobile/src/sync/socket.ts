import { io } from 'socket.io-client';
import type { AppSocket } from '../platform/services';
import { connectionChanged } from './connection';
import { observeStore } from './observe-store';
import { expireSession } from './session-thunks';
import { useAppDispatch, type AppStore } from './store-types';

const REFUSED_RETRY_DELAY_MS = 3000;

export function createSocket(apiUrl: string): AppSocket {
  return io(apiUrl, { autoConnect: false, forceNew: true, transports: ['websocket'] });
}

export function useSocket(): AppSocket {
  return useAppDispatch()((_dispatch, _getState, { socket }) => socket);
}

/** Keeps the socket connected while there is a token. Returns a function that stops it. */
export function startSocketConnection(store: AppStore, socket: AppSocket): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function reconnectSocket(): void {
    const { token } = store.getState().session;
    clearTimeout(retryTimer);
    socket.disconnect();
    if (!token) return;
    socket.auth = { token };
    socket.connect();
  }

  socket.on('connect', () => store.dispatch(connectionChanged({ isSocketConnected: true })));
  socket.on('disconnect', reason => {
    store.dispatch(connectionChanged({ isSocketConnected: false }));
    // Socket.IO does not retry this case; the next handshake shows whether the token was revoked.
    if (reason === 'io server disconnect') retryTimer = setTimeout(reconnectSocket, 0);
  });
  socket.on('connect_error', error => {
    if (error.message === 'unauthorized') void store.dispatch(expireSession());
    else if (!socket.active) retryTimer = setTimeout(reconnectSocket, REFUSED_RETRY_DELAY_MS);
  });

  const unsubscribeToken = observeStore(store, state => state.session.token, reconnectSocket);
  const unsubscribeReachability = observeStore(
    store,
    ({ connection }) => connection.isOnline && connection.isForeground,
    // Skips the reconnection backoff.
    isReachable => {
      if (isReachable && !socket.connected) reconnectSocket();
    }
  );
  return () => {
    unsubscribeToken();
    unsubscribeReachability();
    socket.disconnect();
    socket.removeAllListeners();
    clearTimeout(retryTimer);
  };
}
