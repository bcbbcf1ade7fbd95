import type { Network } from '../../../types/network';
import { REPORT_STRINGS } from '../../data/strings/report';
import { TABLE_STRINGS } from '../../data/strings/summary';
import { buildInteractionTable, getCellColors } from '../summary/interactionTable';
import { renderHeading, renderNote } from './elements';
import { markup, type Markup } from './markup';
import { MAX_COLUMN_COUNT, splitTable, type TablePart } from './tableParts';

const FIXED_COLUMNS_WIDTH_PERCENT = 30;
const MAX_COLUMN_WIDTH_PERCENT = 20;
/** Keeps the outer border inside the page. */
const MAX_TABLE_WIDTH_PERCENT = 99.8;

/** Lets a name such as `Daucus.carota` wrap after its separator. */
function renderName(name: string): Markup[] {
  return (name.match(/[^._]*[._]|[^._]+/g) ?? []).map((word) => markup`${word}<wbr>`);
}

function renderCell(weight: number | undefined, maxWeight: number): Markup {
  if (weight === undefined) {
    return markup`<td></td>`;
  }
  const { fill, text } = getCellColors(weight, maxWeight);
  return markup`<td style="background: ${fill}; color: ${text}">${weight}</td>`;
}

function renderTable({ columns, rows }: TablePart, maxWeight: number): Markup {
  const plantHeaders = columns.map(
    ({ plant }) =>
      markup`<th>${renderName(plant.name)}<small>${TABLE_STRINGS.formatTotal(plant.recordCount)}</small></th>`,
  );
  const bodyRows = rows.map(
    ({ insect, weights }) => markup`
      <tr>
        <th>${renderName(insect.name)}</th>
        ${columns.map(({ index }) => renderCell(weights.get(index), maxWeight))}
        <td class="total">${insect.recordCount}</td>
      </tr>`,
  );
  const widthPercent = Math.min(
    FIXED_COLUMNS_WIDTH_PERCENT + columns.length * MAX_COLUMN_WIDTH_PERCENT,
    MAX_TABLE_WIDTH_PERCENT,
  );
  return markup`
    <table style="width: ${widthPercent}%">
      <thead>
        <tr><th class="corner">${TABLE_STRINGS.corner}</th>${plantHeaders}<th class="total">${TABLE_STRINGS.total}</th></tr>
      </thead>
      <tbody>${bodyRows}</tbody>
    </table>`;
}

export function renderTableSections(network: Network): Markup[] {
  const table = buildInteractionTable(network);
  const parts = splitTable(table);
  const note =
    REPORT_STRINGS.tableNote + (table.plants.length > MAX_COLUMN_COUNT ? REPORT_STRINGS.splitTableNote : '');
  return parts.map(
    (part, index) => markup`
      <section>
        ${renderHeading(REPORT_STRINGS.formatPart(TABLE_STRINGS.title, index + 1, parts.length), 'iconFlower')}
        ${renderTable(part, table.maxWeight)}
        ${renderNote(index === 0 ? note : null)}
      </section>`,
  );
}
