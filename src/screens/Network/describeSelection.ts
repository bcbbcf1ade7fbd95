import { COLORS } from '../../../constants/colors';
import type { Network, NetworkNode } from '../../../types/network';
import type { CountBarItem } from '../../components/CountBarList';
import { LABELS_BY_KEY } from '../../data/classifierLabels';
import { GROUP_SPRITES, SPRITES } from '../../data/sprites';
import { NETWORK_STRINGS } from '../../data/strings/network';
import type { Side } from '../../domain/network/layoutTypes';
import { getInsectColor } from '../../domain/network/scales';
import {
  findSelectionDetails,
  getOppositeSide,
  type EdgeDetails,
  type NodeDetails,
  type Selection,
} from '../../domain/network/selection';

export interface SelectionRow extends CountBarItem {
  /** What pressing the row selects. */
  target: Selection;
}

export interface SelectionDescription {
  selection: Selection;
  title: string;
  /** `title` with a line break between two names. */
  heading: string;
  /** The bundled group of an insect name. */
  groupName?: string;
  summary: string;
  /** The label of `rows`, where they are not the partners. */
  rowsLabel?: string;
  rows: SelectionRow[];
}

function toCountBarItem(
  side: Side,
  { key: nameKey, name, groupKey }: NetworkNode,
  count: number,
): CountBarItem {
  // A flower and an insect can have the same name key.
  const key = `${side}:${nameKey}`;
  return side === 'plant'
    ? { key, name, count, sprite: SPRITES.iconFlower, color: COLORS.plant }
    : { key, name, count, sprite: groupKey && GROUP_SPRITES[groupKey], color: getInsectColor(groupKey) };
}

export function describeNode({ side, node, partners }: NodeDetails): SelectionDescription {
  const partnerSide = getOppositeSide(side);
  const groupName = node.groupKey ? LABELS_BY_KEY[node.groupKey].displayName : undefined;
  const formatSummary =
    side === 'plant' ? NETWORK_STRINGS.formatPlantSummary : NETWORK_STRINGS.formatInsectSummary;
  return {
    selection: { [side]: node.key },
    title: node.name,
    heading: node.name,
    groupName: groupName === node.name ? undefined : groupName,
    summary: formatSummary(node.recordCount, partners.length),
    rows: partners.map((partner) => ({
      ...toCountBarItem(partnerSide, partner.node, partner.weight),
      target: { [side]: node.key, [partnerSide]: partner.node.key },
    })),
  };
}

function describeEdge({ plant, insect, weight }: EdgeDetails): SelectionDescription {
  return {
    selection: { plant: plant.key, insect: insect.key },
    title: NETWORK_STRINGS.formatPair(plant.name, insect.name),
    heading: NETWORK_STRINGS.formatPair(plant.name, `\n${insect.name}`),
    summary: NETWORK_STRINGS.formatPairSummary(weight),
    rowsLabel: NETWORK_STRINGS.pairTotals,
    rows: [
      { ...toCountBarItem('plant', plant, plant.recordCount), target: { plant: plant.key } },
      { ...toCountBarItem('insect', insect, insect.recordCount), target: { insect: insect.key } },
    ],
  };
}

/** Returns null when `network` lacks the selected node or edge, for example after a filter change. */
export function describeSelection(network: Network, selection: Selection): SelectionDescription | null {
  const details = findSelectionDetails(network, selection);
  return details && ('partners' in details ? describeNode(details) : describeEdge(details));
}
