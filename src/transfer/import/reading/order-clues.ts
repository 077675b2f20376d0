import { lineAmount } from '@/lib/totals';

import type { TableRow } from './row';
import { addUp, distinct } from '../collections';
import type { Field } from '../headings';

// What an order's own arithmetic shows about how its rows are meant, before they are read.

export const ONE = 1000;

/** What a row's quantity and price, or else its amount, come to. */
function goodsOn(row: TableRow): number {
  const unitPrice = row.amountIfAny('price');
  if (unitPrice === undefined) return row.amountIfAny('amount') ?? 0;
  return lineAmount({ qty: row.quantityIfAny() ?? ONE, unitPrice });
}

function figureOn(rows: readonly TableRow[], field: Field): number {
  if (rows.length === 1) return rows[0]?.amountIfAny(field) ?? 0;
  return addUp(distinct(rows.map((row) => row.amountIfAny(field) ?? 0)));
}

const receivedOn = (rows: readonly TableRow[]): number =>
  Math.max(figureOn(rows, 'advance'), figureOn(rows, 'paid'));

/** What the goods come to going by the total, or by what is paid and owed. 0 if nothing says. */
function goodsClaimed(rows: readonly TableRow[]): number {
  const figure = (field: Field): number => figureOn(rows, field);
  const total = figure('total') || receivedOn(rows) + figure('balance');
  return total && total + figure('discount') - figure('deliveryFee') - figure('tax');
}

const OF_AN_ORDER: readonly Field[] = ['total', 'advance', 'paid', 'balance'];

export const claimsNothing = (rows: readonly TableRow[]): boolean =>
  rows.every((row) => OF_AN_ORDER.every((field) => row.amountIfAny(field) === undefined));

/** Whether the rows' total or payments cover more than their own lines. */
export const claimsMore = (rows: readonly TableRow[]): boolean =>
  goodsClaimed(rows) > addUp(rows.map(goodsOn));

/** What Price is for. It is `same` where that changes nothing, and `doubtful` on a mere hint. */
export type PriceClue = 'same' | 'unit' | 'line' | 'doubtful' | 'unsaid';

export function priceClueOf(rows: readonly TableRow[]): PriceClue {
  const sumOf = (field: Field): number => addUp(rows.map((row) => row.amountIfAny(field) ?? 0));
  const asLines = addUp(rows.map((row) => row.amountIfAny('price') ?? goodsOn(row)));
  const asUnits = addUp(rows.map(goodsOn));
  if (asLines === asUnits) return 'same';
  const showsUnit = (row: TableRow): boolean =>
    (row.amountIfAny('price') ?? goodsOn(row)) !== goodsOn(row) &&
    goodsOn(row) === (row.amountIfAny('amount') ?? goodsClaimed([row]));
  if (rows.some(showsUnit)) return 'unit';
  const claimed = sumOf('amount') || goodsClaimed(rows);
  if (claimed !== asLines) return claimed === asUnits ? 'unit' : 'unsaid';
  // An advance or a balance alone may equal one piece's price by chance.
  const isStated = sumOf('amount') || sumOf('total') || (receivedOn(rows) && sumOf('balance'));
  const hasPercentage = rows.some((row) => row.text('discount').includes('%'));
  return isStated && !hasPercentage ? 'line' : 'doubtful';
}
