import type { Size } from '../../../types/services';
import { layoutNetwork, MIN_LAYOUT_WIDTH } from './layoutNetwork';
import type { NetworkLayout } from './layoutTypes';
import type { OrderedNetwork } from './ordering/orderNetwork';

/** A tablet shows a small network enlarged, for projecting in class. */
const ENLARGED_SCALES = [2, 1.75, 1.5, 1.25];
const MIN_ENLARGED_LAYOUT_WIDTH = 360;
const MAX_ENLARGED_INSECT_COUNT = 60;

export interface FittedLayout {
  layout: NetworkLayout;
  /** The scale at which the screen opens. The layout then covers the viewport. */
  scale: number;
}

/** Lays out `ordered` at the largest scale that shows all of it, but not below `minScale`, the user's text size. */
export function fitToViewport(ordered: OrderedNetwork, viewportSize: Size, minScale: number): FittedLayout {
  function layoutAtScale(scale: number): FittedLayout {
    const width = Math.max(MIN_LAYOUT_WIDTH, viewportSize.width / scale);
    return { layout: layoutNetwork(ordered, { width, minHeight: viewportSize.height / scale }), scale };
  }

  const enlargedScales = ordered.insectOrder.length > MAX_ENLARGED_INSECT_COUNT ? [] : ENLARGED_SCALES;
  const fitted = enlargedScales
    .filter((scale) => scale > minScale && viewportSize.width / scale >= MIN_ENLARGED_LAYOUT_WIDTH)
    .map(layoutAtScale)
    .find(({ layout, scale }) => Math.round(layout.height * scale) <= viewportSize.height);
  return fitted ?? layoutAtScale(minScale);
}
