import { count, desc, eq, sql } from 'drizzle-orm';

import type { Customer, Profile } from '@/contract/records';
import type { Debt } from '@/lib/debts';

import { recordById } from '../record-tables';
import { customers, orderSummaries as summaries } from '../schema';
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
  const owing = db
    .select({
      id: summaries.customerId,
      outstanding: sumOf(summaries.balance).as('outstanding'),
      debtCount: sql<number>`count(*)`.as('debt_count'),
      since: sql<number>`min(${summaries.createdAt})`.as('since'),
    })
    .from(summaries)
    .where(ordersWhere({ owing: true }))
    .groupBy(summaries.customerId)
    .orderBy(desc(sql`outstanding`), sql`since`, summaries.customerId)
    .limit(page.limit)
    .offset(page.offset)
    .as('owing');
  const { id, outstanding, debtCount, since } = owing;
  return db
    .select({ id, outstanding, debtCount, since, name: customers.name })
    .from(owing)
    .leftJoin(customers, eq(customers.id, id))
    .orderBy(desc(outstanding), sql`${since}`, id);
}

export async function debtorCount(db: Db): Promise<number> {
  // Grouping follows the index, where counting distinct ids would build a tree of them.
  const debtors = db
    .select({ id: summaries.customerId })
    .from(summaries)
    .where(ordersWhere({ owing: true }))
    .groupBy(summaries.customerId)
    .as('debtors');
  const [row] = await db.select({ all: count() }).from(debtors);
  return row?.all ?? 0;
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
