import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState as NativeAppState } from 'react-native';
import { connectionChanged } from './connection';
import type { AppStore } from './store-types';

/** Mirrors connectivity and foreground state into the store. Returns a function that stops it. */
export function startConnectionMonitor(store: AppStore, apiUrl: string): () => void {
  NetInfo.configure({
    // The default polls a Google host, and only our own server matters.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });

  return setupListeners(
    store.dispatch,
    (dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
      const unsubscribeNetInfo = NetInfo.addEventListener(
        ({ isConnected, isInternetReachable }) => {
          const isOnline = isConnected !== false && isInternetReachable !== false;
          if (isOnline === store.getState().connection.isOnline) return;
          dispatch(connectionChanged({ isOnline }));
          dispatch(isOnline ? onOnline() : onOffline());
        }
      );
      const appStateSubscription = NativeAppState.addEventListener('change', status => {
        // iOS is `inactive` during a permission prompt, which does not leave the app.
        const isForeground = status !== 'background';
        if (isForeground === store.getState().connection.isForeground) return;
        dispatch(connectionChanged({ isForeground }));
        dispatch(isForeground ? onFocus() : onFocusLost());
      });
      return () => {
        unsubscribeNetInfo();
        appStateSubscription.remove();
      };
    }
  );
}
