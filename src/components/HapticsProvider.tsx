import { useCallback, type ReactElement, type ReactNode } from 'react';

import { useAppServices } from '../hooks/useAppRuntime';
import { HapticsContext, type PlayHaptic } from '../hooks/useHaptics';
import { useSettings } from '../hooks/useSettings';

export function HapticsProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useAppServices();
  const { isHapticsEnabled } = useSettings();
  const playHaptic = useCallback<PlayHaptic>(
    (kind) => {
      if (isHapticsEnabled) {
        services.playHaptic(kind);
      }
    },
    [services, isHapticsEnabled],
  );
  return <HapticsContext value={playHaptic}>{children}</HapticsContext>;
}
