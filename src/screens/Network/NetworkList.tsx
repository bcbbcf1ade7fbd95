import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { RADII, SPACING } from '../../../constants/spacing';
import type { Network } from '../../../types/network';
import { cardStyles } from '../../components/Card';
import { CountBarRow } from '../../components/CountBarList';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { NETWORK_STRINGS } from '../../data/strings/network';
import type { Side } from '../../domain/network/layoutTypes';
import { listNodeDetails, type Selection } from '../../domain/network/selection';
import { describeNode, type SelectionDescription, type SelectionRow } from './describeSelection';

const SIDE_OPTIONS = [
  { value: 'plant', label: NETWORK_STRINGS.byPlant },
  { value: 'insect', label: NETWORK_STRINGS.byInsect },
] as const;

type ListItem = SelectionDescription | SelectionRow;

interface NetworkListProps {
  network: Network;
  onOpenRecords(selection: Selection): void;
}

/** The data of the diagram as text: each node, most recorded first, followed by its partners. */
export function NetworkList({ network, onOpenRecords }: NetworkListProps): ReactElement {
  const [side, setSide] = useState<Side>('plant');
  const items = useMemo(
    () =>
      listNodeDetails(network, side)
        .map(describeNode)
        .flatMap((node): ListItem[] => [node, ...node.rows]),
    [network, side],
  );
  const maxWeight = network.edges.reduce((max, edge) => Math.max(max, edge.weight), 0);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('target' in item) {
      return <CountBarRow item={item} maxCount={maxWeight} onPress={() => onOpenRecords(item.target)} />;
    }
    return (
      <View style={styles.nodeRow}>
        <ListRow
          label={item.title}
          description={item.summary}
          onPress={() => onOpenRecords(item.selection)}
        />
      </View>
    );
  }

  return (
    <View style={[layoutStyles.column, layoutStyles.fill]}>
      <View style={[cardStyles.surface, styles.card]}>
        <SegmentedControl options={SIDE_OPTIONS} value={side} onChange={setSide} style={styles.sideControl} />
        <FlashList
          key={side}
          data={items}
          renderItem={renderItem}
          getItemType={(item) => ('target' in item ? 'partner' : 'node')}
          contentContainerStyle={styles.content}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden' },
  sideControl: { margin: SPACING.md, marginBottom: SPACING.xs },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  nodeRow: {
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.background,
  },
});
