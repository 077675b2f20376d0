import { subtotalOf } from '@/lib/totals';

import type { FileOrder } from './orders';
import type { TableRow } from './row';
import type { SiftedRows } from './sift';
import { addUp } from '../collections';
import type { Field } from '../headings';
import { PRICING } from '../table';

/** An order, and the line on which it starts in one table. */
export interface PlacedOrder {
  line: number;
  order: FileOrder;
}

const noSums = () => ({ value: 0, quoted: 0, goods: 0 });

/** Holds each total row against the orders above it: those since the last total, or all of them. */
export function checkTotalRows(
  totalRows: readonly TableRow[],
  orders: readonly PlacedOrder[],
): void {
  const waiting = [...orders].sort((a, b) => b.line - a.line);
  const all = noSums();

  for (const row of totalRows) {
    const section = noSums();
    for (let next = waiting.at(-1); next && next.line < row.line; next = waiting.at(-1)) {
      const { quoted, cancelledOn, lines } = next.order;
      for (const sums of [section, all]) {
        sums.value += cancelledOn ? 0 : quoted;
        sums.quoted += quoted;
        sums.goods += subtotalOf(lines);
      }
      waiting.pop();
    }

    const figureUnder = (field: Field): number | undefined =>
      row.columns.amount(row.text(field)).value;
    const field = PRICING.findLast((summed) => figureUnder(summed) !== undefined);
    if (!field || row.columns.table.kind !== 'orders') {
      row.remark('totalRow');
      continue;
    }
    const theirs = figureUnder(field);
    const agrees = [section, all].some(
      ({ value, quoted, goods }) =>
        theirs === value || theirs === quoted || (field !== 'total' && theirs === goods),
    );
    if (agrees) row.remark('totalRow');
    else row.remark('totalDiffers', field, { theirs, ours: section.value || all.value });
  }
}

/** Adding up the Price column alone hints that it holds what the lines come to. */
export function sumsPrices({ rows, totalRows }: SiftedRows): boolean {
  const sums = totalRows.map((row) =>
    row.says('amount') || row.says('total') ? undefined : row.amountIfAny('price'),
  );
  return (
    sums.some(Boolean) && sums.includes(addUp(rows.map((row) => row.amountIfAny('price') ?? 0)))
  );
}
