import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '../../constants/colors';

/** The edge of one art pixel, in points. */
export const PIXEL_SIZE = 3;

/** The union of rectangles with these horizontal and vertical insets, in art pixels, has two steps at each corner. */
const RECTANGLE_INSETS = [
  [0, 2],
  [1, 1],
  [2, 0],
] as const;

function SteppedFill({ color, style }: { color: string; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, style]}>
      {RECTANGLE_INSETS.map(([x, y]) => (
        <View
          key={x}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: color, marginHorizontal: x * PIXEL_SIZE, marginVertical: y * PIXEL_SIZE },
          ]}
        />
      ))}
    </View>
  );
}

interface SteppedFrameProps {
  color: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pixel-art box with stepped corners, an outline and a shadow. */
export function SteppedFrame({ color, contentStyle, children }: SteppedFrameProps): ReactElement {
  return (
    <View>
      <SteppedFill color={COLORS.pixelShadow} style={styles.shadow} />
      <SteppedFill color={COLORS.spriteOutline} />
      <SteppedFill color={color} style={styles.fill} />
      <View style={contentStyle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { top: PIXEL_SIZE, bottom: -PIXEL_SIZE },
  fill: { margin: PIXEL_SIZE },
});
