import type { Size } from '../../../types/services';
import { clamp } from '../numbers';
import { layoutNetwork } from './layoutNetwork';
import type { OrderedNetwork } from './ordering/orderNetwork';
import { renderDiagramSvg, type DiagramOptions, type DiagramSvg } from './renderDiagramSvg';

/** Leaves room under 16 megapixels for iOS, which rounds each side up by as much as 2 pixels. */
const MAX_PIXEL_COUNT = 15_900_000;

/** Under the 16,384 pixels at which GPUs and many viewers fail. */
const MAX_EDGE_PX = 16_000;
const MAX_PIXEL_RATIO = 3;

const MIN_WIDTH = 600;
const MAX_WIDTH = 1000;
const WIDTH_PER_NODE = 12;
const MIN_HEIGHT = 160;
const HEIGHT_PER_NODE = 56;
const MAX_SPREAD_HEIGHT = 720;

export function getImageSize({ width, height }: Size): Size {
  const ratio = Math.min(
    MAX_PIXEL_RATIO,
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
    MAX_EDGE_PX / height,
  );
  return { width: Math.floor(width * ratio), height: Math.floor(height * ratio) };
}

/** Returns the whole diagram, with the size in pixels at which to rasterise it. */
export function renderNetworkImage(ordered: OrderedNetwork, options: DiagramOptions): DiagramSvg {
  const rowCount = Math.max(ordered.plantOrder.length, ordered.insectOrder.length);
  const layout = layoutNetwork(ordered, {
    width: clamp(rowCount * WIDTH_PER_NODE, MIN_WIDTH, MAX_WIDTH),
    minHeight: clamp(rowCount * HEIGHT_PER_NODE, MIN_HEIGHT, MAX_SPREAD_HEIGHT),
  });
  const svg = renderDiagramSvg(layout, options);
  return { svgXml: svg.svgXml, ...getImageSize(svg) };
}
