import type { OrderNumber } from './order-number';

/** An order with a balance. */
export interface Debt extends OrderNumber {
  createdAt: number;
  balance: number;
}

/** A debt, and how much of a lump sum goes to it. */
export type Portion<T extends Debt = Debt> = T & { amount: number };

export function owedOn(debts: readonly Debt[]): number {
  return debts.reduce((sum, { balance }) => sum + balance, 0);
}

/** Settles each debt in turn. Those that the money does not reach get 0. */
export function spreadOver<T extends Debt>(debts: readonly T[], lumpSum: number): Portion<T>[] {
  let left = lumpSum;
  return debts.map((debt) => {
    const amount = Math.min(left, debt.balance);
    left -= amount;
    return { ...debt, amount };
  });
}

const MOST_GROUPS = 4;

/** A long spread in short: the orders around where the money runs out, and the rest on each side. */
export function inFewGroups(portions: readonly Portion[]): Portion[][] {
  if (portions.length <= MOST_GROUPS) return portions.map((portion) => [portion]);
  const alone = MOST_GROUPS - 2;
  const lastReached = portions.filter(({ amount }) => amount > 0).length - 1;
  const start = Math.max(1, Math.min(lastReached, portions.length - 1 - alone));
  return [
    portions.slice(0, start),
    ...portions.slice(start, start + alone).map((portion) => [portion]),
    portions.slice(start + alone),
  ];
}
