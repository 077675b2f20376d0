import type { Day } from '@/contract/records';

/** How much of one thing the open orders ask for. */
export interface Workload {
  id: string;
  /** Null for a total over several days. */
  day: Day | null;
  /** Stands for a name and a unit, so that kilos are never added to pieces. */
  item: string;
  name: string;
  unit: string | null;
  qty: number;
  orders: number;
  ordersWithNotes: number;
}

/** Puts each item's total before the days, when there is more than one day. */
export function withTotals(daily: Workload[]): Workload[] {
  if (daily.every(({ day }) => day === daily[0]?.day)) return daily;
  const totals = new Map<string, Workload>();
  for (const load of daily) {
    const { qty = 0, orders = 0, ordersWithNotes = 0 } = totals.get(load.item) ?? {};
    totals.set(load.item, {
      ...load,
      id: load.item,
      day: null,
      qty: qty + load.qty,
      orders: orders + load.orders,
      ordersWithNotes: ordersWithNotes + load.ordersWithNotes,
    });
  }
  return [...[...totals.values()].sort((a, b) => (a.item < b.item ? -1 : 1)), ...daily];
}
