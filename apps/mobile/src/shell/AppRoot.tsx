import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAppSelector } from '../sync/store-types';
import { ConfirmProvider } from '../ui/confirm';
import { OverlayBackground } from '../ui/overlays';
import { ThemeProvider, useTheme } from '../ui/theme';
import { ToastProvider } from '../ui/toast';
import { AppCrashScreen } from './CrashScreen';
import { LayoutDirectionPrompt } from './LayoutDirectionPrompt';
import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';

interface AppRootProps {
  /** Runs once the first screen has rendered. Returns a function that undoes it. */
  onFirstFrame(): () => void;
}

/** `NavigationContainer` mounts it with the first screen; its `onReady` would not fire after a crash. */
function FirstFrameEffects({ onFirstFrame }: AppRootProps): null {
  useEffect(() => void hideSplashScreen(), []);
  useEffect(() => onFirstFrame(), [onFirstFrame]);
  return null;
}

function ThemedApp(props: AppRootProps): ReactElement {
  const { scheme, colors, isRtl } = useTheme();
  const linking = useMemo(() => createLinking(), []);
  // The native root view shows during a rotation or transition, and would be white in the dark theme.
  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch(() => undefined);
  }, [colors]);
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
      <FirstFrameEffects {...props} />
      <ToastProvider>
        <Portal.Host>
          <OverlayBackground>
            <ConfirmProvider>
              <ErrorBoundary FallbackComponent={AppCrashScreen}>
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

export function AppRoot(props: AppRootProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useAppSelector(state => state.preferences.theme);
  return (
    <ThemeProvider scheme={preference === 'system' ? systemScheme : preference}>
      <ThemedApp {...props} />
    </ThemeProvider>
  );
}
