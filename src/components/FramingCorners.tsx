import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';

const CORNER_LENGTH = 36;
const LINE_WIDTH = 4;

/** Marks the four corners of its parent. It ignores touches. */
export function FramingCorners(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View style={[styles.corner, styles.top, styles.left]} />
      <View style={[styles.corner, styles.top, styles.right]} />
      <View style={[styles.corner, styles.bottom, styles.left]} />
      <View style={[styles.corner, styles.bottom, styles.right]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  corner: { position: 'absolute', width: CORNER_LENGTH, height: CORNER_LENGTH, borderColor: COLORS.surface },
  top: { top: 0, borderTopWidth: LINE_WIDTH },
  bottom: { bottom: 0, borderBottomWidth: LINE_WIDTH },
  left: { left: 0, borderLeftWidth: LINE_WIDTH },
  right: { right: 0, borderRightWidth: LINE_WIDTH },
});
