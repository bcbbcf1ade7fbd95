import { COLORS } from '../../../constants/colors';
import { FONT_FAMILIES } from '../../../constants/fonts';
import type { Size } from '../../../types/services';
import { NETWORK_STRINGS } from '../../data/strings/network';
import { escapeMarkup } from '../escapeMarkup';
import { roundSvgNumber } from './edgeCurve';
import { LABEL_FONT_SIZE, wrapName } from './labelText';
import type { NetworkLayout, Slice } from './layoutTypes';
import { buildLegend } from './legendShapes';
import {
  buildCircleShapes,
  buildCountShapes,
  buildEdgeShapes,
  buildLabelShapes,
  buildText,
  getEdgeOpacity,
  getNodeExtent,
  isEdgeInSlice,
  type Shape,
} from './shapes';

const MARGIN = 12;
const HEADING_FONT_SIZE = 16;
const TITLE_FONT_SIZE = 18;
const LINE_SPACING = 1.6;

export interface DiagramOptions {
  /** Defaults to the whole layout. A slice has the nodes whose centres lie in it, each drawn whole. */
  slice?: Slice;
  title?: string;
  /** Lines of small text under the title. */
  notes?: readonly string[];
}

export interface DiagramSvg extends Size {
  svgXml: string;
}

function serializeShape(shape: Shape): string {
  const attributes = Object.entries(shape.attributes).map(([name, value]) => {
    const svgName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    const fallback = name === 'fontFamily' ? ', sans-serif' : '';
    return `${svgName}="${typeof value === 'number' ? roundSvgNumber(value) : value}${fallback}"`;
  });
  const content = shape.tag === 'text' ? escapeMarkup(shape.text) : '';
  return `<${shape.tag} ${attributes.join(' ')}>${content}</${shape.tag}>`;
}

function buildBlankBand(width: number, top: number, bottom: number): Shape {
  const [y, height] = [top, bottom - top].map(roundSvgNumber);
  return { tag: 'path', attributes: { d: `M0 ${y}h${width}v${height}H0z`, fill: COLORS.surface } };
}

/** Returns the title, the notes and the column headings, stacked upwards from `bottom`, and the top of the stack. */
function buildHeader(
  layout: NetworkLayout,
  options: DiagramOptions,
  bottom: number,
): { shapes: Shape[]; top: number } {
  const headingStyle = {
    fontFamily: FONT_FAMILIES.display,
    fontSize: HEADING_FONT_SIZE,
    textAnchor: 'middle',
  } as const;
  let top = bottom - HEADING_FONT_SIZE * LINE_SPACING;
  const y = (top + bottom) / 2;
  const shapes = [
    buildText(NETWORK_STRINGS.formatPlantHeading(layout.plants.length), {
      ...headingStyle,
      x: layout.plants[0]?.x ?? 0,
      y,
    }),
    buildText(NETWORK_STRINGS.formatInsectHeading(layout.insects.length), {
      ...headingStyle,
      x: layout.insects[0]?.x ?? 0,
      y,
    }),
  ];

  function prependText(text: string, fontSize: number, fill: string): void {
    const maxWidth = ((layout.width - 2 * MARGIN) * LABEL_FONT_SIZE) / fontSize;
    for (const line of wrapName(text, maxWidth).reverse()) {
      top -= fontSize * LINE_SPACING;
      const position = { x: layout.width / 2, y: top + fontSize / 2 };
      shapes.push(buildText(line, { ...position, fontSize, fill, textAnchor: 'middle' }));
    }
  }

  for (const note of [...(options.notes ?? [])].reverse()) {
    prependText(note, LABEL_FONT_SIZE, COLORS.textSecondary);
  }
  if (options.title) {
    prependText(options.title, TITLE_FONT_SIZE, COLORS.primary);
    top -= MARGIN;
  }
  return { shapes, top: top - MARGIN };
}

/** Returns a standalone SVG document of `layout`, which must have an edge, with column headings and a legend. */
export function renderDiagramSvg(layout: NetworkLayout, options: DiagramOptions = {}): DiagramSvg {
  const { width, labelPlacement } = layout;
  const slice = options.slice ?? { top: 0, bottom: layout.height };
  const nodes = [...layout.plants, ...layout.insects].filter(({ y }) => y >= slice.top && y < slice.bottom);
  const edges = layout.edges.filter((edge) => isEdgeInSlice(edge, slice));
  const extents = nodes.map(getNodeExtent);
  const header = buildHeader(layout, options, Math.min(slice.top, ...extents.map((extent) => extent.top)));
  const legendTop = Math.max(slice.bottom, ...extents.map((extent) => extent.bottom)) + MARGIN;
  const legend = buildLegend(layout, legendTop);
  const top = Math.floor(header.top);
  const bottom = Math.ceil(legendTop + legend.height + MARGIN);

  const shapes = [
    buildBlankBand(width, top, bottom),
    ...buildEdgeShapes(edges, getEdgeOpacity(layout.edges.length)),
    // These bands cover the parts of edges that leave the slice.
    buildBlankBand(width, top - 1, slice.top),
    buildBlankBand(width, slice.bottom, bottom + 1),
    ...nodes.flatMap((node) => [
      ...buildCircleShapes(node),
      ...buildCountShapes(node),
      ...buildLabelShapes(node, labelPlacement),
    ]),
    ...header.shapes,
    ...legend.shapes,
  ];
  const height = bottom - top;
  const root = `xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 ${top} ${width} ${height}"`;
  return { svgXml: `<svg ${root}>${shapes.map(serializeShape).join('')}</svg>`, width, height };
}

/** Divides `layout` into the fewest equal slices whose documents, without a title, fit `maxSvgHeight`. */
export function splitIntoSlices(layout: NetworkLayout, maxSvgHeight: number): Slice[] {
  const decorationHeight = renderDiagramSvg(layout, { slice: { top: 0, bottom: 0 } }).height + 1;
  if (layout.height + decorationHeight <= maxSvgHeight) {
    return [{ top: 0, bottom: layout.height }];
  }
  const maxOverhang = Math.max(
    ...[...layout.plants, ...layout.insects].map((node) => getNodeExtent(node).bottom - node.y),
  );
  const maxSliceHeight = maxSvgHeight - decorationHeight - 2 * maxOverhang;
  if (maxSliceHeight <= 0) {
    throw new RangeError(
      `maxSvgHeight is ${maxSvgHeight}, expected more than ${maxSvgHeight - maxSliceHeight}`,
    );
  }
  const sliceCount = Math.ceil(layout.height / maxSliceHeight);
  return Array.from({ length: sliceCount }, (_, index) => ({
    top: (layout.height * index) / sliceCount,
    bottom: (layout.height * (index + 1)) / sliceCount,
  }));
}
