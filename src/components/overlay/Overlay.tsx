import { Portal, PortalProvider } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useTheme } from '../../theme/themes';

const OverlayCountContext = createContext<((countChange: number) => void) | null>(null);

/** The back gesture of iOS would remove the screen together with the input in its overlay. */
function useBackGestureLock(isLocked: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isLocked) {
      navigation.setOptions({ gestureEnabled: false });
      return () => navigation.setOptions({ gestureEnabled: true });
    }
  }, [isLocked, navigation]);
}

/** Renders the overlays of one screen above it and hides the screen from screen readers. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const isNested = useContext(OverlayCountContext) !== null;
  const [overlayCount, setOverlayCount] = useState(0);
  const changeCount = useCallback(
    (countChange: number) => setOverlayCount(count => count + countChange),
    [],
  );
  useBackGestureLock(overlayCount > 0 && !isNested);

  return (
    <OverlayCountContext value={changeCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={tw`flex-1`}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

interface OverlayProps {
  /** Called by the back button of Android. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the screen while mounted. It is not a native `Modal`, because iOS cannot present a second
 * modal, the share sheet or the document picker while one is being dismissed. `children` receive
 * only the contexts above the `OverlayHost`.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const { tw } = useTheme();
  const changeCount = useRequiredContext(OverlayCountContext, 'OverlayCountContext');
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    changeCount(1);
    return () => changeCount(-1);
  }, [changeCount]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onClose}
        style={tw`absolute inset-0 overflow-hidden`}>
        {children}
      </View>
    </Portal>
  );
}
