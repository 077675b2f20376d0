import { LIMITS } from '@/contract/limits';

import { claimsMore, claimsNothing } from './order-clues';
import type { TableRow } from './row';
import { fileUnder } from '../collections';
import type { Field } from '../headings';

/** The rows, from any of the tables, that make one order. */
export interface OrderRows {
  head: TableRow;
  rows: TableRow[];
  lineRows: TableRow[];
  paymentRows: TableRow[];
  /** The nearest row at or above the head that has a date. */
  datedRow: TableRow | undefined;
}

const OF_A_LINE: readonly Field[] = ['quantity', 'price', 'amount'];

export const rowSaying = ({ rows }: OrderRows, field: Field): TableRow | undefined =>
  rows.find((row) => row.says(field));

/** What the order's rows say in words. Those that say anything must agree. */
export function agreedOn<Meaning>(
  { rows }: OrderRows,
  field: Field,
  read: (row: TableRow) => Meaning | undefined,
): Meaning | undefined {
  let agreed: Meaning | undefined;
  for (const row of rows) {
    const meant = row.says(field) ? read(row) : undefined;
    agreed ??= meant;
    if (meant && meant !== agreed) row.fail('rowsDisagree', field);
  }
  return agreed;
}

export const numberKey = (text: string): string => text.toLowerCase().replace(/^# ?/, '');

export const numberKeyOf = (row: TableRow): string =>
  row.says('number') ? numberKey(row.text('number')) : '';

const dayKeyOf = (row: TableRow): string => row.dayIfAny('date') ?? row.text('date');
const agree = (a: string, b: string): boolean => !a || !b || a === b;

const isSameVisit = (a: OrderRows, b: OrderRows): boolean =>
  a.head.columns === b.head.columns &&
  a.head.key('customer') === b.head.key('customer') &&
  !a.head.says('number') &&
  !b.head.says('number') &&
  agree(a.head.text('phone'), b.head.text('phone')) &&
  dayKeyOf(a.datedRow ?? a.head) === dayKeyOf(b.datedRow ?? b.head);

const covers = (a: OrderRows, b: OrderRows): boolean => claimsNothing(b.rows) && claimsMore(a.rows);

/** Works out which rows belong together. Rows are added in the order of their tables. */
export class OrderGatherer {
  readonly orders: OrderRows[] = [];
  private readonly byNumber = new Map<string, OrderRows[]>();
  private readonly byHeading = new Map<string, OrderRows>();
  private readonly paymentIds = new Set<string>();
  private previous: { row: TableRow; order: OrderRows } | undefined;

  constructor(private readonly afterTotals: ReadonlySet<TableRow>) {}

  /** Numbers may start again each month, so the day and the customer have to agree too. */
  private orderOf(row: TableRow, number: string, above?: OrderRows): OrderRows | undefined {
    const [day, customer] = [dayKeyOf(row), row.key('customer')];
    if (number) {
      const heading = `${number}\n${day}\n${customer}`;
      const latest = this.byNumber.get(number)?.at(-1);
      const fits =
        latest && agree(day, dayKeyOf(latest.head)) && agree(customer, latest.head.key('customer'));
      const order = fits ? latest : (this.byHeading.get(heading) ?? this.start(row, above));
      if (order.head === row) fileUnder(this.byNumber, number, order);
      this.byHeading.set(heading, order);
      return order;
    }
    const couldBeNamed = row.hasColumn('customer') || row.hasColumn('number');
    if (!above || customer || !couldBeNamed || this.afterTotals.has(row)) return undefined;
    const samePhone = !row.says('phone') || row.text('phone') === above.head.text('phone');
    return samePhone && agree(day, dayKeyOf(above.datedRow ?? row)) ? above : undefined;
  }

  private start(head: TableRow, above?: OrderRows): OrderRows {
    const datedRow = head.says('date') ? head : above?.datedRow;
    const order: OrderRows = { head, rows: [], lineRows: [], paymentRows: [], datedRow };
    this.orders.push(order);
    return order;
  }

  addOrderRow(row: TableRow): void {
    const above = this.previous?.row.columns === row.columns ? this.previous.order : undefined;
    const order = this.orderOf(row, numberKeyOf(row), above) ?? this.start(row, above);
    this.previous = { row, order };

    const isLine = row.text('item') !== '' || OF_A_LINE.some((field) => row.says(field));
    // Two exports that overlap list an order's lines twice.
    if (isLine && (order.lineRows[0] ?? row).columns !== row.columns) {
      row.columns.log.faults.push(row.finding('repeated', 'number'));
      return;
    }
    order.rows.push(row);
    if (isLine) order.lineRows.push(row);
    if (order.head === row) this.previous.order = this.joinedUp(order);
  }

  /** Rows that each name the customer are one order if the figures on one of them cover the others. */
  private joinedUp(latest: OrderRows): OrderRows {
    const before = this.orders.at(-2);
    if (!before || !isSameVisit(before, latest) || this.afterTotals.has(latest.head)) return latest;
    if (before.rows.length + latest.rows.length > LIMITS.linesPerOrder) return latest;
    if (!covers(latest, before) && !covers(before, latest)) return latest;
    this.orders.pop();
    before.rows.push(...latest.rows);
    before.lineRows.push(...latest.lineRows);
    return this.joinedUp(before);
  }

  addPaymentRow(row: TableRow): void {
    const { faults } = row.columns.log;
    const id = row.text('paymentId');
    const [order, rival] = this.byNumber.get(numberKeyOf(row)) ?? [];
    if (!order || rival) faults.push(row.finding('noSuchOrder', 'number'));
    else if (id && this.paymentIds.has(id)) faults.push(row.finding('repeated', 'paymentId'));
    else order.paymentRows.push(row);
    this.paymentIds.add(id);
  }
}
