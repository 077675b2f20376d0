import type { OnProgress } from '@/lib/progress';

import type { Columns } from './columns';
import { TableRow } from './row';
import { TotalSpotter } from './total-spotter';
import type { Field } from '../headings';
import { visitPaced } from '../pace';
import { filledCount, type Table } from '../table';

const MOST_CELLS_IN_A_TITLE = 2;
const SPLIT_THOUSANDS = /(^|\D)\d{1,3}\t\d{3}(\D|$)/;
const DITTO = /^("|”|''|〃|-do-|ditto)$/i;
const DITTO_FIELDS: readonly (Field | null | undefined)[] = ['date', 'customer', 'phone', 'item'];

/** Tells a row in which a stray separator, as in an unquoted 1,500, has pushed the cells along. */
function shiftTest({ separated, headingRow, rows }: Table): (cells: string[]) => boolean {
  if (!separated || !headingRow) return () => false;
  const width = headingRow.cells.length;
  // Some programs end every row with a separator.
  const allPadded =
    rows.every(({ cells }) => cells.length > width) &&
    rows.some(({ cells }) => !SPLIT_THOUSANDS.test(cells.join('\t')));
  const usualLength = allPadded
    ? rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity)
    : width;
  return (cells) => cells.length > usualLength || cells.slice(width).some(Boolean);
}

export interface SiftedRows {
  rows: TableRow[];
  totalRows: TableRow[];
  /** The first row under each total, which is no part of the order above it. */
  afterTotals: TableRow[];
}

/** Parts a table's records from its titles, repeated headings, totals and broken rows. */
export async function siftRows(columns: Columns, onProgress?: OnProgress): Promise<SiftedRows> {
  const { table, log } = columns;
  const { mapping, headings } = table;
  const isShifted = shiftTest(table);
  const sifted: SiftedRows = { rows: [], totalRows: [], afterTotals: [] };
  const spotter = new TotalSpotter();
  const keep = (row: TableRow): void => {
    const lastTotal = sifted.totalRows.at(-1)?.line ?? 0;
    if (lastTotal > (sifted.rows.at(-1)?.line ?? 0)) sifted.afterTotals.push(row);
    sifted.rows.push(row);
  };

  for (const title of table.titleRows.filter((row) => filledCount(row) > MOST_CELLS_IN_A_TITLE)) {
    log.faults.push({ sheet: table.name, line: title.line, cause: 'aboveHeadings' });
  }
  await visitPaced(
    table.rows,
    ({ line, cells }) => {
      if (cells.every((cell, at) => cell === (headings[at] ?? ''))) return;
      const above = sifted.rows.at(-1)?.cells;
      const spelledOut = cells.map((cell, at) =>
        DITTO_FIELDS.includes(mapping[at]) && DITTO.test(cell) ? (above?.[at] ?? cell) : cell,
      );
      const row = new TableRow(columns, line, spelledOut, isShifted(cells));
      if (spotter.isTotal(row)) sifted.totalRows.push(row);
      else if (cells.some((cell, at) => cell && mapping[at])) keep(row);
      else log.faults.push(row.finding('nothingRead'));
    },
    onProgress,
  );
  return sifted;
}
