import { NETWORK_STRINGS } from '../../data/strings/network';
import { REPORT_STRINGS } from '../../data/strings/report';
import { layoutNetwork } from '../network/layoutNetwork';
import type { NetworkLayout, Slice } from '../network/layoutTypes';
import type { OrderedNetwork } from '../network/ordering/orderNetwork';
import { renderDiagramSvg, splitIntoSlices } from '../network/renderDiagramSvg';
import { renderHeading, renderNote } from './elements';
import { markup, type Markup } from './markup';

// The SVG is scaled to the page's width, so a wider layout prints smaller: labels are 9 pt and 7 pt at these widths.
const NORMAL_WIDTH = 680;
const COMPACT_WIDTH = 880;
/** The height over the width of the part of an A4 page that a heading and a note leave. */
const MAX_ASPECT_RATIO = 1.32;

const MIN_HEIGHT_PER_ROW = 50;
const MAX_SPREAD_HEIGHT = 760;

interface PaginatedLayout {
  layout: NetworkLayout;
  slices: Slice[];
}

function paginateLayout(orderedNetwork: OrderedNetwork, width: number): PaginatedLayout {
  const rowCount = Math.max(orderedNetwork.plantOrder.length, orderedNetwork.insectOrder.length);
  const minHeight = Math.min(rowCount * MIN_HEIGHT_PER_ROW, MAX_SPREAD_HEIGHT);
  const layout = layoutNetwork(orderedNetwork, { width, minHeight });
  return { layout, slices: splitIntoSlices(layout, width * MAX_ASPECT_RATIO) };
}

/** Returns one section per page of the diagram. The network must have an edge. */
export function renderDiagramSections(orderedNetwork: OrderedNetwork): Markup[] {
  const normal = paginateLayout(orderedNetwork, NORMAL_WIDTH);
  const { layout, slices } =
    normal.slices.length === 1 ? normal : paginateLayout(orderedNetwork, COMPACT_WIDTH);
  const { excludedRecordCount } = orderedNetwork.network;
  const note = excludedRecordCount > 0 ? REPORT_STRINGS.formatExcluded(excludedRecordCount) : null;
  return slices.map(
    (slice, index) => markup`
      <section>
        ${renderHeading(REPORT_STRINGS.formatPart(NETWORK_STRINGS.title, index + 1, slices.length), 'hymenoptera')}
        <div class="diagram">${{ source: renderDiagramSvg(layout, { slice }).svgXml }}</div>
        ${renderNote(index === slices.length - 1 ? note : null)}
      </section>`,
  );
}
