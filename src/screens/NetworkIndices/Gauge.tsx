import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/spacing';

/** A decorative bar filled to `fraction` (0 to 1). The text beside it carries the value. */
export function Gauge({ fraction }: { fraction: number }): ReactElement {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 10,
    borderRadius: RADII.bar,
    backgroundColor: COLORS.primarySurface,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: COLORS.plant },
});
