import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { createStyles } from './theme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 6000;
// The action is the last element of the screen, which takes many swipes to reach.
const SCREEN_READER_ACTION_DURATION_MS = 30_000;
// Clears the tab bar and a screen's footer button, which grows with the font scale.
const TOAST_BOTTOM_OFFSET = 80;

interface ToastAction {
  label: string;
  onPress(): void;
}

type ShowToast = (text: string, action?: ToastAction) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomOffset = TOAST_BOTTOM_OFFSET * Math.max(1, useWindowDimensions().fontScale);
  const [toast, setToast] = useState<{ text: string; action?: ToastAction }>();
  const showToast = useCallback<ShowToast>((text, action) => setToast({ text, action }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const hideToast = (): void => setToast(current => (current === toast ? undefined : current));
    let timer = setTimeout(async () => {
      if (toast.action && (await AccessibilityInfo.isScreenReaderEnabled().catch(() => false)))
        timer = setTimeout(hideToast, SCREEN_READER_ACTION_DURATION_MS - TOAST_DURATION_MS);
      else hideToast();
    }, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.container, { bottom: insets.bottom + bottomOffset }]}>
          <View style={[styles.toast, !toast.action && styles.passiveToast]}>
            <AppText color="background" style={styles.text}>
              {toast.text}
            </AppText>
            {toast.action && (
              <Touchable label={toast.action.label} onPress={runAction}>
                <AppText variant="bodyStrong" color="primaryContainer">
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

const useStyles = createStyles(colors => ({
  container: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.small,
    backgroundColor: colors.text,
  },
  passiveToast: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: SPACING.md },
}));
