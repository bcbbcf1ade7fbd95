import type { ReactElement } from 'react';
import { StyleSheet, View, type Animated, type ViewStyle } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/spacing';
import type { NetworkNode } from '../../../types/network';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { NETWORK_STRINGS } from '../../data/strings/network';
import { TABLE_STRINGS } from '../../data/strings/summary';
import { wrapName } from '../../domain/network/labelText';
import { getCellColors, type TableRow } from '../../domain/summary/interactionTable';
import { StickyCell } from './StickyCell';
import { HEADER_LINE_COUNT, type TableMetrics } from './tableMetrics';

interface RowProps {
  /** The mounted columns. */
  columns: readonly { plant: NetworkNode; index: number }[];
  metrics: TableMetrics;
  scrollX: Animated.Value;
}

function getColumnStyle(index: number, { nameWidth, columnWidth }: TableMetrics): ViewStyle {
  return {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: nameWidth + index * columnWidth,
    width: columnWidth,
  };
}

export function HeaderRow({ columns, metrics, scrollX }: RowProps): ReactElement {
  return (
    <View style={[styles.row, styles.header, { height: metrics.headerHeight }]}>
      <StickyCell scrollX={scrollX} aria-hidden style={[styles.header, { width: metrics.nameWidth }]}>
        <AppText variant="label" color={COLORS.primary} align="center" isCompact>
          {TABLE_STRINGS.corner}
        </AppText>
      </StickyCell>
      {columns.map(({ plant, index }) => (
        <View
          key={plant.key}
          accessible
          aria-label={TABLE_STRINGS.formatHeaderLabel(plant.name, plant.recordCount)}
          style={[getColumnStyle(index, metrics), styles.headerCell]}
        >
          <View style={styles.plantName}>
            <AppText variant="small" align="center" numberOfLines={HEADER_LINE_COUNT} isCompact>
              {wrapName(plant.name, metrics.plantNameWidth).join('\n')}
            </AppText>
          </View>
          <AppText variant="small" color={COLORS.textSecondary} align="center" numberOfLines={1} isCompact>
            {TABLE_STRINGS.formatTotal(plant.recordCount)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface BodyRowProps extends RowProps {
  row: TableRow;
  maxWeight: number;
  onPressPair(plant: NetworkNode, insect: NetworkNode): void;
}

export function BodyRow({
  row,
  maxWeight,
  columns,
  metrics,
  scrollX,
  onPressPair,
}: BodyRowProps): ReactElement {
  const { insect, weights } = row;
  return (
    <View style={[styles.row, { height: metrics.rowHeight }]}>
      <StickyCell
        scrollX={scrollX}
        accessible
        aria-label={TABLE_STRINGS.formatHeaderLabel(insect.name, insect.recordCount)}
        style={{ width: metrics.nameWidth }}
      >
        <AppText variant="small" numberOfLines={2} isCompact>
          {wrapName(insect.name, metrics.insectNameWidth).join('\n')}
        </AppText>
        <AppText variant="small" color={COLORS.textSecondary} isCompact>
          {TABLE_STRINGS.formatTotal(insect.recordCount)}
        </AppText>
      </StickyCell>
      {columns.map(({ plant, index }) => {
        const weight = weights.get(index);
        if (weight === undefined) {
          return <View key={plant.key} style={[getColumnStyle(index, metrics), styles.cell]} />;
        }
        const { fill, text } = getCellColors(weight, maxWeight);
        return (
          <Touchable
            key={plant.key}
            label={`${NETWORK_STRINGS.formatPair(plant.name, insect.name)}、${NETWORK_STRINGS.formatVisitCount(weight)}`}
            onPress={() => onPressPair(plant, insect)}
            style={[getColumnStyle(index, metrics), styles.cell]}
          >
            <View style={[styles.count, { backgroundColor: fill }]}>
              <AppText variant="label" color={text} isCompact>
                {weight}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: COLORS.outline },
  header: { backgroundColor: COLORS.primarySurface },
  headerCell: { paddingVertical: SPACING.xs },
  plantName: { flex: 1, justifyContent: 'center' },
  cell: { padding: SPACING.xs, borderRightWidth: 1, borderRightColor: COLORS.primarySurface },
  count: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.bar * 2 },
});
