import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Hides the screens from screen readers while a sheet covers them; TalkBack ignores `aria-modal`. */
export function OverlayBackground({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <View aria-hidden={overlayCount > 0} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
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
