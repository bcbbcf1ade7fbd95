import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { InsectGroupKey } from '../../../types/models';
import { Sprite } from '../../components/Sprite';
import { GROUP_SPRITES } from '../../data/sprites';

const HOVER_DISTANCE = 6;
const BASE_DURATION_MS = 1100;
const DURATION_STEP_MS = 170;

interface HoveringInsectProps {
  groupKey: InsectGroupKey;
  size: number;
  /** Gives each insect its own period. */
  index: number;
}

/** Reanimated skips the animation when the OS asks for reduced motion. */
export function HoveringInsect({ groupKey, size, index }: HoveringInsectProps): ReactElement {
  const offsetY = useSharedValue(0);
  useFocusEffect(
    useCallback(() => {
      offsetY.set(0);
      offsetY.set(
        withRepeat(
          withTiming(HOVER_DISTANCE, { duration: BASE_DURATION_MS + index * DURATION_STEP_MS }),
          -1,
          true,
        ),
      );
      return () => cancelAnimation(offsetY);
    }, [offsetY, index]),
  );
  const hoverStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <Animated.View style={hoverStyle}>
      <Sprite source={GROUP_SPRITES[groupKey]} size={size} />
    </Animated.View>
  );
}
