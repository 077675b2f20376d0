import { LIMITS } from '@/contract/limits';
import { RECORD_SHAPES } from '@/contract/records';
import {
  lineAmount,
  percentOf,
  subtotalOf,
  totalOf,
  type Adjustments,
  type PricedLine,
} from '@/lib/totals';
import { quantityText, readPercent } from '@/lib/typed-number';

import { itemNameOf, unitOf } from './items';
import { ONE, type PriceClue } from './order-clues';
import type { OrderRows } from './order-rows';
import type { TableRow } from './row';
import { addUp } from '../collections';
import type { Field } from '../headings';
import { PRICING } from '../table';

export interface FileLine extends PricedLine {
  name: string;
  /** Missing where the line is not something with a price of its own, such as tax. */
  item?: { key: string; unit: string | null };
}

/** One of the order's amounts, from however many of its rows state it. */
export type Figure = (
  field: Field,
  read?: (row: TableRow) => number | undefined,
) => number | undefined;

export interface Pricing extends Adjustments {
  lines: FileLine[];
  total: number;
  statedTotal: number | undefined;
  figure: Figure;
}

const isRepeated = (values: readonly unknown[]): boolean =>
  values.length > 1 && values.every((value) => value && value === values[0]);

const countsOnce = (row: TableRow, field: Field): boolean =>
  row.columns.log.ask({
    id: `repeats ${row.columns.id} ${field}`,
    topic: 'repeats',
    options: ['once', 'each'],
    example: row.cell(field),
  }) === 'once';

/** What a row's goods come to, going by its totals. */
function goodsAmount(row: TableRow): number | undefined {
  const total = row.amount('total');
  if (total === undefined || row.says('subtotal')) return row.amount('subtotal');
  const goods =
    total - (row.amount('deliveryFee') ?? 0) + Math.abs(row.signedAmount('discount') ?? 0);
  return goods < 0 ? row.fail({ rule: 'negative' }, 'total') : goods;
}

function pricesWholeLines({ head, lineRows }: OrderRows, clue: PriceClue): boolean {
  if (clue !== 'line' && clue !== 'doubtful') return false;
  const row = lineRows.find((any) => any.quantityIfAny() !== ONE) ?? head;
  if (clue === 'line') {
    row.remark('priceOfLine', 'price');
    return true;
  }
  const answer = row.columns.log.ask({
    id: `priceBasis ${row.columns.id}`,
    topic: 'priceBasis',
    options: ['perUnit', 'perLine'],
    example: row.cell('price'),
  });
  return answer === 'perLine';
}

function takesFileTotal({ head, rows }: OrderRows, field: Field): boolean {
  const row = rows.find((any) => any.says(field)) ?? head;
  const answer = row.columns.log.ask({
    id: `whichTotal ${row.columns.id}`,
    topic: 'whichTotal',
    options: ['byLines', 'byFile'],
    example: row.cell(field),
  });
  return answer === 'byFile';
}

function readLine(row: TableRow, isLinePrice: boolean, totalIsShared: () => boolean): FileLine {
  const isNamed = row.hasColumn('item');
  const name = isNamed ? itemNameOf(row) : row.columns.wording.wholeOrder;
  const unit = unitOf(row);
  const item = isNamed ? { key: row.columns.nameKey(name), unit } : undefined;
  const [stated, unitPrice, amount] = [row.quantity(), row.amount('price'), row.amount('amount')];

  if (unitPrice !== undefined && !isLinePrice) {
    const isSingle = (): boolean =>
      !row.hasColumn('quantity') || (amount ?? goodsAmount(row)) === unitPrice;
    const qty = stated ?? (isSingle() ? ONE : row.fail('blank', 'quantity'));
    const ours = lineAmount({ qty, unitPrice });
    if ((amount ?? ours) !== ours) row.remark('totalDiffers', 'amount', { theirs: amount, ours });
    return { name, qty, unitPrice, item };
  }

  const whole =
    unitPrice ??
    amount ??
    (totalIsShared() ? undefined : goodsAmount(row)) ??
    row.fail('blank', priceField(row));
  const qty = stated ?? ONE;
  const line = { name, qty, unitPrice: Math.round((whole * ONE) / qty), item };
  if (line.unitPrice <= LIMITS.amount && lineAmount(line) === whole) return line;
  // Three for 1,000 have no price each, so they are kept as one lot.
  const lot = row.checked('item', RECORD_SHAPES.item.shape.name, `${quantityText(qty)} × ${name}`);
  return { name: lot, qty: ONE, unitPrice: whole };
}

const priceField = (row: TableRow): Field | undefined =>
  PRICING.find((field) => row.hasColumn(field));

function isPercentage(row: TableRow): boolean {
  const { heading, text } = row.cell('discount');
  return row.says('discount') && (heading + text).includes('%');
}

function discountOn(row: TableRow, goods: number): number {
  if (!isPercentage(row)) return Math.abs(row.signedAmount('discount') ?? 0);
  const { value, problem } = readPercent(row.text('discount'));
  return problem ? row.fail({ rule: problem }, 'discount') : percentOf(goods, value);
}

/** Whether a row's total is its own line's, after its own discount. */
function totalsItself(row: TableRow, goods: number): boolean {
  const net = goods - discountOn(row, goods);
  const charges = (row.amount('deliveryFee') ?? 0) + (row.amount('tax') ?? 0);
  return row.amount('total') === net || row.amount('total') === net + charges;
}

export function readPricing(order: OrderRows, clue: PriceClue): Pricing {
  const { head, rows } = order;
  const statedBy = (read: (row: TableRow) => number | undefined): number[] =>
    rows.map(read).filter((value) => value !== undefined);
  const totals = statedBy((row) => row.amount('total'));

  const lineRows = order.lineRows.length ? order.lineRows : [head];
  let shared: boolean | undefined;
  const totalIsShared = (): boolean =>
    (shared ??=
      isRepeated(lineRows.map(goodsAmount)) && countsOnce(head, priceField(head) ?? 'total'));
  const isLinePrice = pricesWholeLines(order, clue);
  const lines = lineRows.map((row) => readLine(row, isLinePrice, totalIsShared));
  const amounts = lines.map(lineAmount);
  const subtotal = subtotalOf(lines);

  const hasLineTotals =
    totals.length > 1 && lineRows.every((row, index) => totalsItself(row, amounts[index] ?? 0));
  // Some exports repeat the whole order's amounts on each of its rows. The total gives them away.
  const repeatsAll =
    isRepeated(totals) &&
    !hasLineTotals &&
    shared !== false &&
    amounts.some((amount) => amount !== totals[0]);
  const figure: Figure = (field, read = (row) => row.amount(field)) => {
    const row = rows.find((any) => any.text(field));
    const values = row ? statedBy(read) : [];
    if (!row || values.length < 2) return values[0];
    if (
      hasLineTotals &&
      (field === 'discount' || values.every((value, at) => value === totals[at]))
    ) {
      return addUp(values);
    }
    return isRepeated(values) && (repeatsAll || countsOnce(row, field)) ? values[0] : addUp(values);
  };

  const discount = lineRows.some(isPercentage)
    ? addUp(lineRows.map((row, index) => discountOn(row, amounts[index] ?? 0)))
    : (figure('discount', (row) =>
        row.says('discount') ? discountOn(row, subtotal) : undefined,
      ) ?? 0);
  const deliveryFee = figure('deliveryFee') ?? 0;
  const statedTotal = repeatsAll || totals.length < 2 ? totals[0] : addUp(totals);

  let total = totalOf(subtotal, { discount, deliveryFee });
  const tax = figure('tax');
  // A total that is right without the tax has it in the prices already.
  if (tax && statedTotal !== total) {
    lines.push({ name: head.columns.wording.tax, qty: ONE, unitPrice: tax });
    total = totalOf(subtotal + tax, { discount, deliveryFee });
  }
  const pricing = { lines, discount, deliveryFee, total, statedTotal, figure };
  const statedGoods = addUp(lineRows.map((row, at) => row.amount('amount') ?? amounts[at] ?? 0));
  const theirs = statedTotal ?? total + statedGoods - subtotal;
  const field = statedTotal === undefined ? 'amount' : 'total';
  // Exports give a cancelled order a total of nothing.
  if (theirs === total || theirs <= 0 || !takesFileTotal(order, field)) return pricing;

  head.remark('totalKept', undefined, { theirs, ours: total });
  return {
    ...pricing,
    discount: discount + Math.max(0, total - theirs),
    deliveryFee: deliveryFee + Math.max(0, theirs - total),
    total: theirs,
  };
}
