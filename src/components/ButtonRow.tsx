import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../constants/fonts';
import { SPACING } from '../../constants/spacing';

/** Lays out buttons with equal widths, or stacks them when the font scale would break their labels. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(children, (child) => child && <View style={!isStacked && styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { gap: SPACING.sm },
  cell: { flex: 1 },
});
