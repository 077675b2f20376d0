import { LIMITS } from '@/contract/limits';
import type { Problem } from '@/contract/problems';
import type { Stage } from '@/contract/records';

import { lineAmount, subtotalOf, totalOf, type Adjustments, type PricedLine } from './totals';

interface OrderFigures extends Adjustments {
  lines: readonly PricedLine[];
  /** Taken with a new order. */
  advance?: number;
  /** Already recorded on an order that is being edited. */
  paid?: number;
}

/** The first rule between an order's fields that is broken. The editor and the write both ask. */
export function orderProblem(order: OrderFigures): Problem | null {
  const { lines, discount, advance = 0, paid = 0 } = order;
  if (lines.length === 0) return { code: 'itemRequired', field: 'lines.0.name' };
  if (lines.length > LIMITS.linesPerOrder) return { code: 'tooManyLines' };

  const oversized = lines.findIndex((line) => lineAmount(line) > LIMITS.amount);
  if (oversized >= 0) return { code: 'lineTooLarge', field: `lines.${oversized}.unitPrice` };

  const subtotal = subtotalOf(lines);
  const total = totalOf(subtotal, order);
  if (Math.max(subtotal, total) > LIMITS.amount) return { code: 'totalTooLarge' };
  if (discount > subtotal) return { code: 'discountExceedsSubtotal', field: 'discount' };
  if (advance < 0) return { code: 'negative', field: 'advance' };
  if (advance > total) return { code: 'advanceExceedsTotal', field: 'advance' };
  return paid > total ? { code: 'paymentsExceedTotal' } : null;
}

/** A state that no one edit allows, but that merging two edits can leave. */
export type Flaw =
  'noLines' | 'discountTooLarge' | 'overpaid' | 'overRefunded' | 'paidThoughCancelled';

export function flawOf(order: {
  lineCount: number;
  subtotal: number;
  discount: number;
  status: Stage;
  paid: number;
  keptOnCancelling: number;
  balance: number;
}): Flaw | null {
  if (order.paid < 0) return 'overRefunded';
  if (order.status === 'Cancelled') {
    return order.paid > order.keptOnCancelling ? 'paidThoughCancelled' : null;
  }
  if (order.lineCount === 0) return 'noLines';
  if (order.discount > order.subtotal) return 'discountTooLarge';
  return order.balance < 0 ? 'overpaid' : null;
}
