import { COLORS } from '../../../constants/colors';
import { INSECT_GROUP_KEYS } from '../../../types/models';
import type { NetworkNode } from '../../../types/network';
import { LABELS_BY_KEY } from '../../data/classifierLabels';
import { NETWORK_STRINGS } from '../../data/strings/network';
import { getValueRange } from '../numbers';
import { estimateTextWidth } from './labelText';
import type { NetworkLayout } from './layoutTypes';
import { getInsectColor } from './scales';
import { buildText, type Shape } from './shapes';

const MARGIN = 16;
const ROW_HEIGHT = 22;
const SYMBOL_WIDTH = 20;
const ITEM_GAP = 14;

interface LegendItem {
  text: string;
  buildSymbol(x: number, y: number): Shape;
}

function buildCircleItem(text: string, fill: string): LegendItem {
  return {
    text,
    buildSymbol: (x, y) => ({
      tag: 'circle',
      attributes: { cx: x + 8, cy: y, r: 6, fill, stroke: COLORS.spriteOutline, strokeWidth: 1.5 },
    }),
  };
}

function listScaleItems({ plants, insects, edges }: NetworkLayout): LegendItem[] {
  const weightRange = getValueRange(edges.map((edge) => edge.weight));
  const countRange = getValueRange([...plants, ...insects].map((node) => node.recordCount));
  return [
    {
      text: NETWORK_STRINGS.formatWidthLegend(...weightRange),
      buildSymbol: (x, y) => ({
        tag: 'path',
        attributes: { d: `M${x} ${y}h16`, stroke: COLORS.textSecondary, strokeWidth: 5 },
      }),
    },
    buildCircleItem(NETWORK_STRINGS.formatRadiusLegend(...countRange), COLORS.surface),
  ];
}

/** Returns the name and colour of each insect group that occurs in `insects`. */
export function listGroupColors(insects: readonly NetworkNode[]): { name: string; color: string }[] {
  return [...INSECT_GROUP_KEYS, null]
    .filter((key) => insects.some((insect) => insect.groupKey === key))
    .map((key) => ({
      name: key ? LABELS_BY_KEY[key].displayName : NETWORK_STRINGS.unlistedGroup,
      color: getInsectColor(key),
    }));
}

/** Returns the legend of both scales and of the colours, wrapped to the width of `layout`, starting at `top`. */
export function buildLegend(layout: NetworkLayout, top: number): { shapes: Shape[]; height: number } {
  const colorItems = listGroupColors(layout.insects).map(({ name, color }) => buildCircleItem(name, color));
  const shapes: Shape[] = [];
  let rowCount = 0;
  for (const items of [listScaleItems(layout), colorItems]) {
    // No item fits at this position, so each list starts a new row.
    let x = Infinity;
    for (const { text, buildSymbol } of items) {
      const width = SYMBOL_WIDTH + estimateTextWidth(text);
      if (x + width > layout.width - MARGIN) {
        x = MARGIN;
        rowCount += 1;
      }
      const y = top + (rowCount - 0.5) * ROW_HEIGHT;
      shapes.push(buildSymbol(x, y), buildText(text, { x: x + SYMBOL_WIDTH, y, fill: COLORS.textSecondary }));
      x += width + ITEM_GAP;
    }
  }
  return { shapes, height: rowCount * ROW_HEIGHT };
}
