import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS } from '../../../../constants/colors';
import { RADII, SPACING } from '../../../../constants/spacing';
import type { NetworkNode } from '../../../../types/network';
import { AppText } from '../../../components/AppText';
import { NETWORK_STRINGS } from '../../../data/strings/network';
import { listGroupColors } from '../../../domain/network/legendShapes';

const MIN_WINDOW_HEIGHT_FOR_COLORS = 700;

function LegendItem({
  text,
  symbolStyle,
}: {
  text: string;
  symbolStyle: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View style={styles.item}>
      <View style={symbolStyle} />
      <AppText variant="small" color={COLORS.textSecondary} isCompact>
        {text}
      </AppText>
    </View>
  );
}

export function ScaleLegend(): ReactElement {
  return (
    <View style={[styles.items, styles.scales]}>
      <LegendItem text={NETWORK_STRINGS.widthLegend} symbolStyle={styles.line} />
      <LegendItem text={NETWORK_STRINGS.radiusLegend} symbolStyle={styles.ring} />
    </View>
  );
}

/** A short window omits it to leave room for the diagram. Selecting an insect also names its group. */
export function ColorLegend({ insects }: { insects: readonly NetworkNode[] }): ReactElement | null {
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_COLORS) {
    return null;
  }
  return (
    <View style={[styles.items, styles.colors]}>
      {listGroupColors(insects).map(({ name, color }) => (
        <LegendItem key={name} text={name} symbolStyle={[styles.dot, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xxs },
  scales: { flex: 1, columnGap: SPACING.lg },
  colors: { justifyContent: 'center', columnGap: SPACING.sm, padding: SPACING.sm, paddingTop: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  line: { width: 14, height: 6, borderRadius: RADII.pill, backgroundColor: COLORS.textSecondary },
  ring: {
    width: 14,
    height: 14,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.textSecondary,
  },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
