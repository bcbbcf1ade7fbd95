import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { COLORS } from '../../../../constants/colors';
import { RADII, SPACING } from '../../../../constants/spacing';
import type { PanZoom } from '../../../hooks/usePanZoom';

const THUMB_HEIGHT = 48;

interface ScrollIndicatorProps {
  transform: PanZoom['transform'];
  contentHeight: number;
  viewportHeight: number;
}

/** Shows that the diagram continues, and the vertical position within it. */
export function ScrollIndicator({
  transform,
  contentHeight,
  viewportHeight,
}: ScrollIndicatorProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => {
    const { y, scale } = transform.get();
    const hiddenHeight = contentHeight * scale - viewportHeight;
    const isScrollable = hiddenHeight > 1;
    const travel = viewportHeight - THUMB_HEIGHT - SPACING.md;
    return {
      opacity: isScrollable ? 0.7 : 0,
      transform: [{ translateY: isScrollable ? (-y / hiddenHeight) * travel : 0 }],
    };
  });
  return <Animated.View style={[styles.thumb, thumbStyle]} />;
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    top: 0,
    right: SPACING.xxs,
    width: SPACING.xs,
    height: THUMB_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.strongOutline,
    pointerEvents: 'none',
  },
});
