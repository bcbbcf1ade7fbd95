import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Transform } from '../../../domain/panZoom';
import type { PanZoom } from '../../../hooks/usePanZoom';

/** Returns `select`, a worklet, of the current transform, and renders again only when that result changes. */
export function useTransformState<Value extends object>(
  { transform, initialTransform }: PanZoom,
  select: (transform: Transform) => Value,
): Value {
  const [value, setValue] = useState(() => select(initialTransform));
  useAnimatedReaction(
    () => select(transform.get()),
    (current, previous) => {
      if (JSON.stringify(current) !== JSON.stringify(previous ?? value)) {
        scheduleOnRN(setValue, current);
      }
    },
  );
  return value;
}
