import type { ProblemCode } from '@/contract/problems';
import type { Payment, PaymentMethod, Stage } from '@/contract/records';

interface OrderMoney {
  status: Stage;
  quoted: number;
  paid: number;
}

interface Version {
  amount: number;
  deleted: boolean;
}

/** How much may go back: all that a cancelled order holds, or what a merge left overpaid. */
export function refundableOn({ status, quoted, paid }: OrderMoney): number {
  return Math.max(0, status === 'Cancelled' ? paid : paid - quoted);
}

/** The part of a cancelled order's total that is no longer asked for. */
export function waivedOn({ status, quoted, paid }: OrderMoney): number {
  return status === 'Cancelled' ? Math.max(0, quoted - paid) : 0;
}

/** Money usually goes back the way that it last came. */
export function refundMethodFor(payments: readonly Payment[]): PaymentMethod {
  return payments.filter(({ amount }) => amount > 0).at(-1)?.method ?? 'cash';
}

const counting = (version?: Version): number => (version && !version.deleted ? version.amount : 0);

/**
 * Why a payment or refund cannot go from `before` to `after`. A change towards what the order
 * allows is never refused, because that is how the result of a merge is put right.
 */
export function paymentProblem(
  order: OrderMoney,
  before: Version | undefined,
  after: Version,
): ProblemCode | null {
  const change = counting(after) - counting(before);
  if (change > 0) {
    if (!before && order.status === 'Cancelled') return 'orderCancelled';
    return order.paid + change > order.quoted ? 'paymentExceedsBalance' : null;
  }
  if (change < 0 && order.paid + change < 0) return 'refundExceedsPaid';
  const refundsMore = after.amount < Math.min(0, before?.amount ?? 0);
  return refundsMore && -change > refundableOn(order) ? 'refundNotDue' : null;
}
