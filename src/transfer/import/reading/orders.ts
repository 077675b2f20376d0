import { RECORD_SHAPES, type Day, type Stage, type Status } from '@/contract/records';
import type { PaymentEntry } from '@/lib/forms';
import { orderProblem } from '@/lib/order-rules';
import type { Adjustments } from '@/lib/totals';

import type { Place, QuestionTopic } from './context';
import { readBuyer, walkInCustomer, type FileCustomer } from './customers';
import type { PriceClue } from './order-clues';
import { readPayments, readSettlement } from './order-payments';
import { readPricing, type FileLine } from './order-pricing';
import { agreedOn, numberKeyOf, rowSaying, type OrderRows } from './order-rows';
import type { TableRow } from './row';
import { SETTLEMENT_WORDS, STAGE_WORDS, STARTS_CANCELLED } from './words';
import { addUp, distinct } from '../collections';
import { importedId } from '../ids';

export interface FileOrder extends Adjustments, Place {
  /** Shared by orders that the file does not tell apart, until they are matched with the book. */
  id: string;
  /** Its id and number where it came from, or empty. */
  sourceId: string;
  oldNumber: string;
  day: Day;
  buyer: FileCustomer;
  lines: FileLine[];
  payments: PaymentEntry[];
  /** What it comes to, cancelled or not. */
  quoted: number;
  /** What the file itself says was paid, whatever the owner answers. */
  statedPaid: number;
  status: Status;
  cancelledOn: Day | null;
  dueDate: Day | null;
  notes: string | null;
  /** What rests on the owner's answer, because the file does not say. */
  unsaid: Partial<Record<QuestionTopic, boolean>>;
}

export const paidOn = ({ payments }: Pick<FileOrder, 'payments'>): number =>
  addUp(payments.map(({ amount }) => amount));

// How far ahead a due date with no year may lie, where the order has no date of its own.
const MOST_DAYS_AHEAD = 90;

const stageOn = (row: TableRow): Stage | undefined =>
  STARTS_CANCELLED.test(row.text('status')) ? 'Cancelled' : row.meaning('status', STAGE_WORDS);

/** Undefined if the table has no column for it. */
function readOrderDay(order: OrderRows): Day | undefined {
  const { head, datedRow } = order;
  const own = rowSaying(order, 'date');
  if (!own && !head.hasColumn('date')) return undefined;

  const day = own?.day('date') ?? datedRow?.dayIfAny('date') ?? head.fail('blank', 'date');
  if (!own) head.remark('dateFromAbove');
  else if (day > head.columns.today) own.remark('futureDate', 'date');
  return day;
}

function readOrderBuyer(order: OrderRows, day: Day): FileCustomer {
  const { head, rows } = order;
  const named = rows.filter((row) => row.text('customer'));
  const fullest = named.find((row) => row.says('customerId') || row.says('phone')) ?? named[0];
  if (fullest) return { ...readBuyer(fullest), since: day };
  if (head.hasColumn('customer') && !head.says('number')) head.fail('blank', 'customer');
  head.remark('noCustomer');
  return walkInCustomer(head.columns.wording.walkIn, day);
}

function readNotes({ head, rows }: OrderRows): string | null {
  const shape = RECORD_SHAPES.order.shape.notes;
  const written = distinct(rows.map((row) => row.text('notes')).filter(Boolean)).join('\n');
  const notes = written ? head.checked('notes', shape, written) : null;
  if (!head.says('number')) return notes;

  const oldNumber = `${head.columns.wording.oldNumber}: ${head.text('number')}`;
  const both = shape.safeParse(`${notes ?? ''}\n${oldNumber}`).data;
  if (!both) head.remark('numberNotKept', 'number');
  return both ?? notes;
}

/** Leaves out the amounts, so that an order whose price was corrected is still the same order. */
function identityOf({ head, lineRows }: OrderRows, day: Day | null, buyer: FileCustomer): string {
  const customer = buyer.saved ? head.columns.nameKey(buyer.name) : '';
  const number = numberKeyOf(head);
  const firstItem = number ? '' : (lineRows[0]?.key('item') ?? '');
  return importedId('order', number, day ?? '', customer, firstItem);
}

export function readOrderRows(order: OrderRows, clue: PriceClue): FileOrder {
  const { head } = order;
  const { log, today } = head.columns;
  const statedDay = readOrderDay(order);
  const dueRow = rowSaying(order, 'dueDate');
  const dueDate =
    (statedDay
      ? dueRow?.day('dueDate', statedDay)
      : dueRow?.day('dueDate', today, MOST_DAYS_AHEAD)) ?? null;
  if (!statedDay && !dueDate) head.remark('undated');
  const day = statedDay ?? (dueDate && dueDate < today ? dueDate : today);
  const buyer = readOrderBuyer(order, day);
  const notes = readNotes(order);
  const pricing = readPricing(order, clue);
  const { lines, deliveryFee, total, statedTotal = total } = pricing;

  const stage = agreedOn(order, 'status', stageOn);
  const unknownRow = order.rows.find(
    (row) => row.says('status') && !stageOn(row) && !row.meaning('status', SETTLEMENT_WORDS),
  );
  unknownRow?.remark('unknownWord', 'status');
  const mayBeOpen = stage
    ? stage !== 'Delivered'
    : Boolean(unknownRow) || (dueDate ?? statedDay ?? '') >= today;
  const [delivered, settled] = mayBeOpen
    ? (['openDelivered', 'openSettled'] as const)
    : (['delivered', 'settled'] as const);
  const settlement = readSettlement(order);
  const refunded =
    Math.abs(pricing.figure('refunded', (row) => row.signedAmount('refunded')) ?? 0) ||
    (settlement === 'refunded' ? total : 0);
  const isVoid =
    stage === 'Cancelled' || settlement === 'cancelled' || (refunded > 0 && refunded >= total);
  const cancelledOn =
    rowSaying(order, 'cancelledOn')?.day('cancelledOn', day) ?? (isVoid ? day : null);
  const cancelled = cancelledOn !== null;

  // Money that went back on an order that stands lowers its price, or it would be owed again.
  const reduction = cancelled ? 0 : refunded;
  const discount = pricing.discount + reduction;
  const problem = orderProblem({ lines, discount, deliveryFee });
  if (problem) head.fail({ rule: problem.code });
  const { payments, asked } = readPayments(order, pricing, {
    day,
    cancelled,
    settlement,
    refunded,
    topic: settled,
  });

  if (reduction) head.remark('refundAsDiscount', 'refunded');
  if (statedTotal !== total && !(cancelled && statedTotal === 0)) {
    rowSaying(order, 'total')?.remark('totalDiffers', 'total', {
      theirs: statedTotal,
      ours: total,
    });
  }
  const status =
    stage === 'Cancelled' || (cancelled && !stage)
      ? 'New'
      : (stage ??
        log.ask<Status>({ id: delivered, topic: delivered, options: ['Delivered', 'New'] }));

  return {
    id: identityOf(order, statedDay ?? dueDate, buyer),
    sourceId: rowSaying(order, 'orderId')?.text('orderId') ?? '',
    oldNumber: numberKeyOf(head),
    sheet: head.sheet,
    line: head.line,
    quoted: total - reduction,
    statedPaid: asked ? (pricing.figure('advance') ?? 0) : paidOn({ payments }),
    unsaid: { [delivered]: !stage && !cancelled, [settled]: asked },
    day,
    buyer,
    lines,
    payments,
    discount,
    deliveryFee,
    status,
    cancelledOn,
    dueDate,
    notes,
  };
}
