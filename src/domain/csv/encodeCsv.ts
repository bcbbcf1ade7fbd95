import Papa from 'papaparse';

export type CsvCell = string | number;

/** A CSV column's header, mapped to the function that returns its cell for a record. */
export type CsvColumns<Source> = Record<string, (source: Source) => CsvCell | null>;

const LINE_END = '\r\n';

/** Spreadsheets evaluate text that starts with these characters. Japanese Excel also accepts the full-width forms. */
const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Quotes every cell. A string that would run as a formula gets a leading apostrophe; a number never does. */
function formatRows(rows: CsvCell[][]): string {
  const text = Papa.unparse(rows, { quotes: true, newline: LINE_END, escapeFormulae: FORMULA_START });
  return rows.length > 0 ? text + LINE_END : '';
}

/** Returns the start of a file: the UTF-8 byte-order mark and the header row. */
export function encodeCsvHeader(headers: string[]): Uint8Array {
  return new TextEncoder().encode(Papa.BYTE_ORDER_MARK + formatRows([headers]));
}

export function encodeCsvRows(rows: CsvCell[][]): Uint8Array {
  return new TextEncoder().encode(formatRows(rows));
}

export function buildCsvRow<Source>(columns: CsvColumns<Source>, source: Source): CsvCell[] {
  return Object.values(columns).map((getCell) => getCell(source) ?? '');
}
