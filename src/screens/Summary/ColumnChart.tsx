import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { MAX_COMPACT_FONT_SCALE, TEXT_STYLES } from '../../../constants/fonts';
import { RADII, SPACING } from '../../../constants/spacing';
import { AppText } from '../../components/AppText';
import { NETWORK_STRINGS } from '../../data/strings/network';
import { SUMMARY_STRINGS } from '../../data/strings/summary';
import { findPeakColumn, getMaxCount, type ChartColumn } from '../../domain/summary/chartColumns';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;
const MAX_COLUMN_WIDTH = 64;
/** The width of one digit in the axis and count fonts, rounded up. */
const DIGIT_WIDTH = 9;
const INITIAL_COLUMN_COUNT = 24;

function getMinColumnWidth(columns: readonly ChartColumn[], textScale: number): number {
  const texts = columns.flatMap((column) => [...column.labelLines, String(column.count)]);
  const maxLength = texts.reduce((length, text) => Math.max(length, text.length), 0);
  return maxLength * DIGIT_WIDTH * textScale + SPACING.xs;
}

/** Fixed, so that the chart keeps its height while its tallest column is unmounted. */
function getColumnHeight(columns: readonly ChartColumn[], textScale: number): number {
  const labelHeight = (columns[0]?.labelLines.length ?? 0) * TEXT_STYLES.small.lineHeight;
  return MAX_BAR_HEIGHT + SPACING.xs + (TEXT_STYLES.label.lineHeight + labelHeight) * textScale;
}

/** A column chart that scrolls sideways, virtualised, when its labels do not fit. */
export function ColumnChart({ columns }: { columns: readonly ChartColumn[] }): ReactElement {
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const [chartWidth, setChartWidth] = useState<number | null>(null);
  const minWidth = getMinColumnWidth(columns, textScale);
  const fittedWidth = chartWidth === null ? minWidth : chartWidth / columns.length;
  const width = Math.max(minWidth, Math.min(fittedWidth, MAX_COLUMN_WIDTH));
  const height = getColumnHeight(columns, textScale);
  const maxCount = getMaxCount(columns);
  const peak = findPeakColumn(columns);

  return (
    <View onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)} style={styles.chart}>
      {peak && (
        <AppText variant="caption" color={COLORS.textSecondary}>
          {SUMMARY_STRINGS.formatPeak(peak.description, peak.count)}
        </AppText>
      )}
      <FlatList
        horizontal
        data={columns}
        keyExtractor={(column) => column.description}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        initialNumToRender={INITIAL_COLUMN_COUNT}
        windowSize={5}
        contentContainerStyle={styles.columns}
        renderItem={({ item }) => (
          <View
            accessible
            aria-label={`${item.description}、${NETWORK_STRINGS.formatVisitCount(item.count)}`}
            style={[styles.column, { width, height }]}
          >
            <AppText variant="label" align="center" isCompact>
              {item.count}
            </AppText>
            <View
              style={[
                styles.bar,
                { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * item.count) / maxCount) },
                item === peak && styles.peakBar,
                item.count === 0 && styles.emptyBar,
              ]}
            />
            <AppText variant="small" color={COLORS.textSecondary} align="center" isCompact>
              {item.labelLines.join('\n')}
            </AppText>
          </View>
        )}
      />
      {fittedWidth < minWidth && (
        <AppText variant="caption" color={COLORS.textSecondary}>
          {SUMMARY_STRINGS.scrollHint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  columns: { flexGrow: 1, justifyContent: 'center' },
  column: { justifyContent: 'flex-end' },
  bar: {
    marginHorizontal: SPACING.xxs,
    marginBottom: SPACING.xs,
    borderTopLeftRadius: RADII.bar,
    borderTopRightRadius: RADII.bar,
    backgroundColor: COLORS.chartBar,
  },
  peakBar: { backgroundColor: COLORS.primary },
  emptyBar: { backgroundColor: COLORS.outline },
});
