import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { PIXEL_SIZE, SteppedFrame } from './SteppedFrame';

/** The width of each row of the tail, in art pixels. */
const TAIL_ROW_WIDTHS = [10, 8, 8, 6, 4, 2];

export function SpeechBubble({ text }: { text: string }): ReactElement {
  return (
    <View>
      <SteppedFrame color={COLORS.surface} contentStyle={styles.content}>
        <AppText variant="label" align="center">
          {text}
        </AppText>
      </SteppedFrame>
      <View style={styles.tail}>
        {TAIL_ROW_WIDTHS.map((width, rowIndex) => (
          <View key={rowIndex} style={[styles.tailRow, { width: width * PIXEL_SIZE }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { minWidth: 240, paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.lg },
  tail: { alignItems: 'center', marginTop: -PIXEL_SIZE },
  tailRow: {
    height: PIXEL_SIZE,
    backgroundColor: COLORS.surface,
    borderLeftWidth: PIXEL_SIZE,
    borderRightWidth: PIXEL_SIZE,
    borderColor: COLORS.spriteOutline,
  },
});
