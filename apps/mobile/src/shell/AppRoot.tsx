import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAppSelector } from '../sync/store-types';
import { ConfirmProvider } from '../ui/confirm';
import { OverlayBackground } from '../ui/overlays';
import { ThemeProvider, useTheme } from '../ui/theme';
import { ToastProvider } from '../ui/toast';
import { CrashScreen } from './CrashScreen';
import { LayoutDirectionPrompt } from './LayoutDirectionPrompt';
import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';

function ThemedApp(): ReactElement {
  const { scheme, colors, isRtl } = useTheme();
  const linking = useMemo(() => createLinking(), []);
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
      },
    };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ToastProvider>
        <Portal.Host>
          <OverlayBackground>
            <ConfirmProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <RootNavigator />
                <LayoutDirectionPrompt />
              </ErrorBoundary>
            </ConfirmProvider>
          </OverlayBackground>
        </Portal.Host>
      </ToastProvider>
    </NavigationContainer>
  );
}

export function AppRoot(): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useAppSelector(state => state.preferences.theme);
  return (
    <ThemeProvider scheme={preference === 'system' ? systemScheme : preference}>
      <ThemedApp />
    </ThemeProvider>
  );
}
