import { useMemo, useState, type ReactElement } from 'react';
import {
  Animated,
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';

import type { NetworkNode } from '../../../types/network';
import { cardStyles } from '../../components/Card';
import type { InteractionTable } from '../../domain/summary/interactionTable';
import { getMountedRange, getTableMetrics } from './tableMetrics';
import { BodyRow, HeaderRow } from './TableRows';

const BORDER_WIDTH = 1;
const INITIAL_ROW_COUNT = 16;

interface TableCardProps {
  table: InteractionTable;
  onPressPair(plant: NetworkNode, insect: NetworkNode): void;
}

/** Scrolls in both directions under sticky names, and mounts only the rows and columns near the viewport. */
export function TableCard({ table: { plants, rows, maxWeight }, onPressPair }: TableCardProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const [scrollX] = useState(() => new Animated.Value(0));

  const metrics = getTableMetrics(measuredWidth ?? windowWidth, plants, fontScale);
  const { rowHeight, headerHeight, columnWidth, contentWidth } = metrics;
  const columns = plants
    .map((plant, index) => ({ plant, index }))
    .slice(...getMountedRange(firstVisibleIndex, metrics));
  const rowProps = { columns, metrics, scrollX };
  const maxHeight = headerHeight + rows.length * rowHeight + 2 * BORDER_WIDTH;
  // The native driver moves the sticky cells in the same frame as the content.
  const handleScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) =>
          setFirstVisibleIndex(Math.floor(nativeEvent.contentOffset.x / columnWidth)),
      }),
    [scrollX, columnWidth],
  );

  return (
    <View style={[cardStyles.surface, styles.card, { maxHeight }]}>
      <Animated.ScrollView
        testID="interaction-table"
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={1}
        onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
        onScroll={handleScroll}
      >
        <View style={{ width: contentWidth }}>
          <HeaderRow {...rowProps} />
          <FlatList
            data={rows}
            keyExtractor={(row) => row.insect.key}
            getItemLayout={(_, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
            initialNumToRender={INITIAL_ROW_COUNT}
            windowSize={3}
            style={styles.body}
            renderItem={({ item }) => (
              <BodyRow row={item} maxWeight={maxWeight} onPressPair={onPressPair} {...rowProps} />
            )}
          />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderWidth: BORDER_WIDTH, overflow: 'hidden' },
  body: { flex: 1 },
});
