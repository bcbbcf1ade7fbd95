import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { layoutStyles } from './layoutStyles';

interface OverlayStack {
  topOverlayId: string | undefined;
  /** Returns a function that removes `overlayId` from the stack. */
  pushOverlay(overlayId: string): () => void;
}

export const OverlayStackContext = createContext<OverlayStack>({
  topOverlayId: undefined,
  pushOverlay: () => () => undefined,
});

interface OverlayHostProps {
  navigation: { setOptions(options: { gestureEnabled: boolean }): void };
  children: ReactNode;
}

/**
 * Wraps each screen, draws its dialogs and sheets above it, and hides what they cover from screen readers. They are
 * views rather than native modals, because iOS cannot present a modal, picker or share sheet while another closes.
 */
export function OverlayHost({ navigation, children }: OverlayHostProps): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const pushOverlay = useCallback((overlayId: string) => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);
  const topOverlayId = overlayIds.at(-1);
  const stack = useMemo(() => ({ topOverlayId, pushOverlay }), [topOverlayId, pushOverlay]);
  const hasOverlay = topOverlayId !== undefined;

  // iOS's swipe-back would otherwise close the screen with its dialog, typed text or running work.
  useEffect(() => navigation.setOptions({ gestureEnabled: !hasOverlay }), [navigation, hasOverlay]);

  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <View style={layoutStyles.fill} aria-hidden={hasOverlay} collapsable={false}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}
