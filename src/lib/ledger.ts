import { LIMITS } from '@/contract/limits';
import type { Day, PaymentMethod } from '@/contract/records';

import type { OrderNumber } from './order-number';
import { isAllTime, type DayRange } from './periods';

/** Something that changed what a customer owes. */
export type Movement = OrderNumber & {
  day: Day;
  createdAt: number;
  /** What it adds to the balance, so a payment's is negative. */
  change: number;
} & (
    | { kind: 'order' }
    | { kind: 'cancellation'; kept: number }
    | { kind: 'payment' | 'refund'; method: PaymentMethod }
  );

export interface Ledger {
  range: DayRange;
  /** The period had too many entries, so `range` starts later than was asked. */
  shortened: boolean;
  opening: number;
  entries: (Movement & { balance: number })[];
  closing: number;
}

export function netChange(movements: readonly Movement[]): number {
  return movements.reduce((sum, { change }) => sum + change, 0);
}

// An advance is made in the same instant as its order, and so are the parts of a lump sum.
function earliestFirst(a: Movement, b: Movement): number {
  if (a.day !== b.day) return a.day < b.day ? -1 : 1;
  const orderFirst = Number(b.kind === 'order') - Number(a.kind === 'order');
  return a.createdAt - b.createdAt || a.number - b.number || a.twin - b.twin || orderFirst;
}

/** Works back from the present balance, so `recent` is every movement from the range's start on. */
export function ledgerOver(range: DayRange, present: number, recent: readonly Movement[]): Ledger {
  const inRange = recent.filter(({ day }) => day <= range.to).sort(earliestFirst);
  const from = inRange.at(-LIMITS.statementEntries)?.day ?? range.from;
  const listed = inRange.filter(({ day }) => day >= from);
  const shortened = listed.length < inRange.length;
  const to = (isAllTime(range) && listed.at(-1)?.day) || range.to;

  const opening = present - netChange(recent.filter(({ day }) => day >= from));
  let balance = opening;
  const entries = listed.map((movement) => ({
    ...movement,
    balance: (balance += movement.change),
  }));
  return { range: shortened ? { from, to } : range, shortened, opening, entries, closing: balance };
}
