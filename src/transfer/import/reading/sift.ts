import type { OnProgress } from '@/lib/progress';

import type { Columns } from './columns';
import { TableRow } from './row';
import { IS_TOTAL, MENTIONS_TOTAL } from './words';
import type { Field } from '../headings';
import { visitPaced } from '../pace';
import { filledCount, PRICING, type Table } from '../table';

const MOST_CELLS_IN_A_TITLE = 2;
const LETTER = /[a-z\u0b80-\u0dff]/i;
const SPLIT_THOUSANDS = /(^|\D)\d{1,3}\t\d{3}(\D|$)/;
const DITTO = /^("|”|''|〃|-do-|ditto)$/i;
const DITTO_FIELDS: readonly (Field | null | undefined)[] = ['date', 'customer', 'phone', 'item'];
const NAMING: readonly Field[] = ['customer', 'item', 'number', 'date'];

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

function isTotalRow(row: TableRow): boolean {
  const { amount, wordKey, table } = row.columns;
  const ofOrders = table.kind === 'orders';
  if ((row.says('customer') && row.says('item')) || row.dayIfAny('date')) return false;

  const [label, another] = row.cells.filter((cell) => LETTER.test(cell) && amount(cell).problem);
  if (another) return false;
  if (!label) {
    const says = (field: Field): boolean => row.says(field);
    return ofOrders && row.hasColumn('item') && PRICING.some(says) && !NAMING.some(says);
  }
  // "March total" is one, but an item or a customer may be called "Total Care".
  const lacksItem = ofOrders && row.hasColumn('item') && !row.says('item');
  return IS_TOTAL.test(wordKey(label)) || (lacksItem && MENTIONS_TOTAL.test(wordKey(label)));
}

export interface SiftedRows {
  rows: TableRow[];
  totalRows: TableRow[];
}

/** Parts a table's records from its titles, repeated headings, totals and broken rows. */
export async function siftRows(columns: Columns, onProgress?: OnProgress): Promise<SiftedRows> {
  const { table, log } = columns;
  const { mapping, headings } = table;
  const isShifted = shiftTest(table);
  const sifted: SiftedRows = { rows: [], totalRows: [] };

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
      if (isTotalRow(row)) sifted.totalRows.push(row);
      else if (cells.some((cell, at) => cell && mapping[at])) sifted.rows.push(row);
      else log.faults.push(row.finding('nothingRead'));
    },
    onProgress,
  );
  return sifted;
}
