import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext, type AppServices } from '../platform/services';
import { AppRoot } from './AppRoot';
import { createRuntime } from './runtime';

/** Returns the root component. All state lives in this call, none in modules. */
export function createApp(services: AppServices): ComponentType {
  // The splash screen would otherwise hide on the empty root view, before the first screen.
  void preventAutoHideAsync();
  const runtime = createRuntime(services);

  return function App(): ReactElement | null {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => runtime.start(() => setIsReady(true)), []);
    if (!isReady) return null;
    return (
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider>
          <KeyboardProvider preload={false}>
            <ServicesContext value={services}>
              <StoreProvider store={runtime.store}>
                <I18nextProvider i18n={runtime.i18n}>
                  <AppRoot onFirstFrame={runtime.startSync} />
                </I18nextProvider>
              </StoreProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
