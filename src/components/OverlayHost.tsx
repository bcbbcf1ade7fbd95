import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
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

/**
 * Wraps each screen, draws its dialogs and sheets above it, and hides what they cover from screen readers. They are
 * views rather than native modals, because iOS cannot present a modal, picker or share sheet while another closes.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const pushOverlay = useCallback((overlayId: string) => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);
  const topOverlayId = overlayIds.at(-1);
  const stack = useMemo(() => ({ topOverlayId, pushOverlay }), [topOverlayId, pushOverlay]);

  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <View style={layoutStyles.fill} aria-hidden={topOverlayId !== undefined} collapsable={false}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}
