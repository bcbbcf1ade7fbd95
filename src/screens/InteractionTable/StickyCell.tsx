import type { ReactElement } from 'react';
import { Animated, StyleSheet, type ViewProps } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';

interface StickyCellProps extends ViewProps {
  scrollX: Animated.Value;
}

/** The first cell of a row. It stays at the left edge, above the cells that scroll past. */
export function StickyCell({ scrollX, style, ...viewProps }: StickyCellProps): ReactElement {
  return (
    <Animated.View style={[styles.cell, style, { transform: [{ translateX: scrollX }] }]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  cell: {
    zIndex: 1,
    height: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRightWidth: 1,
    borderRightColor: COLORS.outline,
    backgroundColor: COLORS.surface,
  },
});
