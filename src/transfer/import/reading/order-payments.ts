import { LIMITS } from '@/contract/limits';
import { RECORD_SHAPES, type Day, type PaymentMethod } from '@/contract/records';
import type { PaymentEntry } from '@/lib/forms';

import type { Pricing } from './order-pricing';
import { agreedOn, rowSaying, type OrderRows } from './order-rows';
import type { TableRow } from './row';
import { FLAG_WORDS, METHOD_WORDS, SETTLEMENT_WORDS, STAGE_WORDS, UNPAID_WORDS } from './words';
import { addUp } from '../collections';

type Settlement = ReturnType<typeof SETTLEMENT_WORDS.get>;

interface Circumstances {
  day: Day;
  cancelled: boolean;
  settlement: Settlement;
  refunded: number;
  /** The question to ask if the file does not say. */
  topic: 'settled' | 'openSettled';
}

/** Under Payment, owners write whether it was paid, or how, or how much. */
const amountUnderPayment = (row: TableRow): number | undefined =>
  row.columns.ticked.has('paymentStatus')
    ? undefined
    : row.columns.amount(row.text('paymentStatus')).value;

/** Under Paid, "Cash" says that it was, but "COD" only how it will be. */
function settlementUnderPaid(row: TableRow): Settlement {
  const namesMethod = row.meaning('paid', METHOD_WORDS) && !row.meaning('paid', UNPAID_WORDS);
  return namesMethod ? 'paid' : row.meaning('paid', SETTLEMENT_WORDS);
}

/** "Full" or "Paid" in place of an amount. Under Advance, "Paid" and "Yes" mean the advance alone. */
const saysAllPaid = (row: TableRow, field: 'advance' | 'balance'): boolean =>
  row.meaning(field, SETTLEMENT_WORDS) === 'paid' &&
  (field === 'advance' ? /full/i.test(row.text(field)) : !row.meaning(field, FLAG_WORDS));

/** What the order's rows say in words about its payment. */
export function readSettlement(order: OrderRows): Settlement {
  const own = rowSaying(order, 'paymentStatus');
  const said =
    agreedOn(order, 'paymentStatus', (row) => row.meaning('paymentStatus', SETTLEMENT_WORDS)) ??
    agreedOn(order, 'paid', settlementUnderPaid);
  if (said) return said;
  if (own && amountUnderPayment(own) === undefined && !own.meaning('paymentStatus', METHOD_WORDS)) {
    own.remark('unknownWord', 'paymentStatus');
  }

  // Under Status, "Paid" is about money, but "Done" and "Pending" are about the work.
  return agreedOn(order, 'status', (row) => {
    const meant = row.meaning('status', SETTLEMENT_WORDS);
    return meant === 'refunded' || !row.meaning('status', STAGE_WORDS) ? meant : undefined;
  });
}

// Spreadsheets and notebooks both write a settled balance as a dash.
const balanceOn = (row: TableRow): number | undefined =>
  /^([-–—]|nil)$/i.test(row.text('balance')) || saysAllPaid(row, 'balance')
    ? 0
    : row.signedAmount('balance');

const methodOf = (row: TableRow | undefined): PaymentMethod =>
  row?.meaning('method', METHOD_WORDS) ?? 'other';

const readPaymentRow = (row: TableRow, orderDay: Day): PaymentEntry => ({
  amount:
    (row.signedAmount('amount') ?? row.fail('blank', 'amount')) ||
    row.fail({ rule: 'mustBePositive' }, 'amount'),
  method: methodOf(row),
  paidAt: row.day('date') ?? orderDay,
  note: row.checked('notes', RECORD_SHAPES.payment.shape.note),
});

export function readPayments(
  order: OrderRows,
  { total, figure }: Pricing,
  { day, cancelled, settlement, refunded, topic }: Circumstances,
): { payments: PaymentEntry[]; asked: boolean } {
  let asked = false;
  const { head } = order;
  const { log, today } = head.columns;
  const advance = order.rows.some((row) => saysAllPaid(row, 'advance'))
    ? total
    : (figure('advance') ?? 0);
  const paid =
    figure('paid', (row) =>
      (row.meaning('paid', SETTLEMENT_WORDS) ?? row.meaning('paid', METHOD_WORDS))
        ? undefined
        : row.signedAmount('paid'),
    ) ?? figure('paymentStatus', amountUnderPayment);
  const balance = cancelled ? undefined : figure('balance', balanceOn);
  const paidRow = rowSaying(order, 'paid') ?? head;

  const paidAt = rowSaying(order, 'paidOn')?.day('paidOn', day) ?? (day < today ? day : today);
  const method =
    rowSaying(order, 'paymentStatus')?.meaning('paymentStatus', METHOD_WORDS) ??
    paidRow.meaning('paid', METHOD_WORDS) ??
    methodOf(rowSaying(order, 'method'));
  const paymentOf = (amount: number): PaymentEntry[] =>
    amount ? [{ amount, method, paidAt, note: null }] : [];

  function fromPaymentRows(): PaymentEntry[] {
    const listed = order.paymentRows.map((row) => readPaymentRow(row, day));
    const ours = addUp(listed.map(({ amount }) => amount));
    // An export of one month lists only that month's payments.
    const rest = (paid ?? ours) - ours;
    if (Math.abs(rest) > LIMITS.amount) paidRow.fail({ rule: 'amountTooLarge' });
    if (rest) paidRow.remark('paymentsDiffer', 'paid', { theirs: paid, ours });
    return [...listed, ...paymentOf(rest)];
  }

  function received(): number {
    if (settlement === 'paid' || settlement === 'refunded') return Math.max(total, paid ?? 0);
    if (paid !== undefined) {
      // Beside an advance, Paid is either everything or only what came later.
      const cameLater = advance + paid === total - (balance ?? 0) || paid < advance;
      return cameLater ? advance + paid : paid;
    }
    if (settlement === 'unpaid' || cancelled) return Math.max(advance, refunded);
    if (balance !== undefined) return Math.max(advance, total - balance);
    if (settlement === 'partial') return advance || head.fail('partUnknown');
    if (refunded) return total;
    if (advance >= total) return advance;
    if (rowSaying(order, 'status')?.meaning('status', UNPAID_WORDS) === 'awaited') return advance;
    asked = true;
    const answer = log.ask({ id: topic, topic, options: ['paid', 'owed'] });
    return answer === 'paid' ? total : advance;
  }

  function fromOwnColumns(): PaymentEntry[] {
    const amount = received();
    if (amount < 0) paidRow.fail({ rule: 'negative' }, 'paid');
    if (amount > total) paidRow.fail('paidTooMuch', paid === undefined ? 'advance' : 'paid');
    if (refunded > amount) head.fail({ rule: 'refundExceedsPaid' }, 'refunded');
    return [...paymentOf(amount), ...paymentOf(-refunded)];
  }

  const payments = order.paymentRows.length ? fromPaymentRows() : fromOwnColumns();
  if (payments.length > LIMITS.paymentsPerOrder) head.fail({ rule: 'tooManyPayments' });
  const ours = total - refunded - addUp(payments.map(({ amount }) => amount));
  if ((balance ?? ours) !== ours) {
    rowSaying(order, 'balance')?.remark('balanceDiffers', 'balance', { theirs: balance, ours });
  }
  return { payments, asked };
}
