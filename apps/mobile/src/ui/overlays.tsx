import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type RefObject,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';

type ControlRef = RefObject<View | null>;
type RecordPress = (control: ControlRef) => void;

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** A sheet's content renders in a portal outside this context, so its presses are not recorded. */
export const RecordPressContext = createContext<RecordPress>(() => undefined);

/** When the last sheet closes, moves the screen reader back to the control that was last pressed. */
function useFocusReturn(isCovered: boolean): RecordPress {
  const navigation = useContext(NavigationContainerRefContext);
  const lastPress = useRef<{ control: ControlRef; routeKey: string | undefined }>(undefined);

  useEffect(() => {
    if (isCovered) return undefined;
    // Waits a frame, because the control is still hidden from the screen reader in this one.
    const frameId = requestAnimationFrame(() => {
      const view = lastPress.current?.control.current;
      // A screen that the sheet has opened takes the focus itself.
      if (view && lastPress.current?.routeKey === navigation?.getCurrentRoute()?.key)
        AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    });
    return () => cancelAnimationFrame(frameId);
  }, [isCovered, navigation]);

  return useCallback(
    control => {
      lastPress.current = { control, routeKey: navigation?.getCurrentRoute()?.key };
    },
    [navigation]
  );
}

/** Hides the screens from screen readers while a sheet covers them; TalkBack ignores `aria-modal`. */
export function OverlayBackground({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const recordPress = useFocusReturn(overlayCount > 0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <RecordPressContext value={recordPress}>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </RecordPressContext>
    </OverlayCountContext>
  );
}

export function useRegisterOverlay(): void {
  const setOverlayCount = useContext(OverlayCountContext);
  useEffect(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);
}
