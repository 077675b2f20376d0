import { and, eq, gte, not, sql } from 'drizzle-orm';

import type { Day, Profile } from '@/contract/records';
import { dayOf, startOfDay } from '@/lib/days';
import { ledgerOver, type Ledger, type Movement } from '@/lib/ledger';
import type { DayRange } from '@/lib/periods';

import { ordersWhere } from './order-lists';
import { orders, orderSummaries as summaries, payments } from '../schema';
import { selectMany } from '../selection';
import { sumOf, type Db } from '../sql';
import { readCustomer, type CustomerAccount } from './customers';
import { readProfile } from './profile';

export interface StatementRecords extends Ledger {
  customer: CustomerAccount;
  business: Profile;
}

async function ordersFrom(db: Db, customerId: string, from: Day): Promise<Movement[]> {
  const { number, twin, createdAt, quoted } = summaries;
  const rows = await selectMany(db, {
    columns: { number, twin, createdAt, change: quoted },
    from: summaries,
    where: and(eq(summaries.customerId, customerId), gte(createdAt, startOfDay(from))),
  });
  return rows.map((order) => ({ ...order, kind: 'order', day: dayOf(order.createdAt) }));
}

/** Each takes off all but what was kept, on its own day, so earlier periods read as they were. */
async function cancellationsFrom(db: Db, customerId: string, from: Day): Promise<Movement[]> {
  const { number, twin, quoted, paid } = summaries;
  const createdAt = sql<number>`max(${orders.cancelledAt}, ${orders.createdAt})`;
  const rows = await selectMany(db, {
    columns: { number, twin, createdAt, quoted, kept: paid },
    from: summaries,
    joins: sql`cross join ${orders} on ${orders.id} = ${summaries.id}`,
    where: and(ordersWhere({ customerId, status: 'Cancelled' }), gte(createdAt, startOfDay(from))),
  });
  return rows.map((row) => ({
    ...row,
    kind: 'cancellation',
    day: dayOf(row.createdAt),
    change: row.kept - row.quoted,
  }));
}

async function paymentsFrom(db: Db, customerId: string, from: Day): Promise<Movement[]> {
  const { paidAt, createdAt, method, amount } = payments;
  const rows = await selectMany(db, {
    columns: {
      number: summaries.number,
      twin: summaries.twin,
      day: paidAt,
      createdAt,
      method,
      amount,
    },
    from: summaries,
    joins: sql`join ${payments} on ${payments.orderId} = ${summaries.id}`,
    where: and(
      eq(summaries.customerId, customerId),
      gte(summaries.lastPaidAt, from),
      gte(paidAt, from),
      not(payments.deleted),
    ),
  });
  return rows.map((row) => ({
    ...row,
    kind: row.amount < 0 ? 'refund' : 'payment',
    change: -row.amount,
  }));
}

/** Null when the customer is deleted or was never there. */
export async function readStatement(
  db: Db,
  customerId: string,
  range: DayRange,
): Promise<StatementRecords | null> {
  const customer = await readCustomer(db, customerId);
  const business = await readProfile(db);
  if (!customer || !business) return null;

  // Unlike the outstanding balance, this is lowered by what an order is overpaid.
  const [present] = await db
    .select({ balance: sumOf(summaries.balance) })
    .from(summaries)
    .where(eq(summaries.customerId, customerId));
  const recent = [
    ...(await ordersFrom(db, customerId, range.from)),
    ...(await cancellationsFrom(db, customerId, range.from)),
    ...(await paymentsFrom(db, customerId, range.from)),
  ];
  return { customer, business, ...ledgerOver(range, present?.balance ?? 0, recent) };
}
