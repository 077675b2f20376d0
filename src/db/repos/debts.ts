import { count, desc, eq, sql } from 'drizzle-orm';

import type { Customer, Profile } from '@/contract/records';
import type { Debt } from '@/lib/debts';

import { recordById } from '../record-tables';
import { customerDebts, customers, orderSummaries as summaries } from '../schema';
import { selectMany } from '../selection';
import { sumOf, type Db, type Page } from '../sql';
import { BY_DATE, ordersWhere } from './order-lists';
import { readProfile } from './profile';

export interface Debtor {
  id: string;
  /** Null only while a sync has yet to bring the customer. */
  name: string | null;
  outstanding: number;
}

export interface ListedDebtor extends Debtor {
  debtCount: number;
  /** When their oldest order with a balance was taken. */
  since: number;
}

/** Largest balance first. */
export function debtorsPage(db: Db, page: Page): Promise<ListedDebtor[]> {
  const since = sql<number>`(select min(s.created_at) from order_summaries s
    where s.customer_id = customer_debts.customer_id and s.balance > 0)`.as('since');
  const { customerId, outstanding, debtCount } = customerDebts;
  return db
    .select({ id: customerId, outstanding, debtCount, since, name: customers.name })
    .from(customerDebts)
    .leftJoin(customers, eq(customers.id, customerId))
    .orderBy(desc(outstanding), sql`since`, customerId)
    .limit(page.limit)
    .offset(page.offset);
}

export interface DebtTotals {
  debtorCount: number;
  outstanding: number;
}

export async function readDebtTotals(db: Db): Promise<DebtTotals> {
  const [totals] = await db
    .select({ debtorCount: count(), outstanding: sumOf(customerDebts.outstanding) })
    .from(customerDebts);
  return totals ?? { debtorCount: 0, outstanding: 0 };
}

/** Oldest first, and read from the index alone. */
export function debtsOf(db: Db, customerId: string): Promise<Debt[]> {
  const { number, twin, createdAt, balance } = summaries;
  return selectMany(db, {
    columns: { number, twin, createdAt, balance },
    from: summaries,
    where: ordersWhere({ owing: true, customerId }),
    orderBy: BY_DATE,
  });
}

export interface ReminderRecords {
  customer: Customer;
  business: Profile;
  debts: Debt[];
}

export async function readReminderRecords(
  db: Db,
  customerId: string,
): Promise<ReminderRecords | null> {
  const customer = await recordById(db, 'customer', customerId);
  const business = await readProfile(db);
  return customer && business ? { customer, business, debts: await debtsOf(db, customerId) } : null;
}
