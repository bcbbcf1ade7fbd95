import { createContext, useContext } from 'react';

import type { HapticKind } from '../../types/services';

export type PlayHaptic = (kind: HapticKind) => void;

/** The default plays nothing, for screens shown before the settings can be read. */
export const HapticsContext = createContext<PlayHaptic>(() => undefined);

export function useHaptics(): PlayHaptic {
  return useContext(HapticsContext);
}
