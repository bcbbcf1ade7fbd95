import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';

interface StickyCellProps extends ViewProps {
  scrollX: SharedValue<number>;
}

/** The first cell of a row. It stays at the left edge, above the cells that scroll past. */
export function StickyCell({ scrollX, style, ...viewProps }: StickyCellProps): ReactElement {
  const stickyStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return <Animated.View style={[styles.cell, style, stickyStyle]} {...viewProps} />;
}

const styles = StyleSheet.create({
  cell: {
    zIndex: 1,
    height: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRightWidth: 1,
    borderRightColor: COLORS.outline,
    backgroundColor: COLORS.surface,
  },
});
