import { and, count, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';

import { Refusal } from '@/contract/problems';
import type { Customer } from '@/contract/records';
import type { CustomerEntry } from '@/lib/forms';
import type { Contact } from '@/lib/order-draft';
import { looksLikePhone, phoneFragments, phoneKeys, sharePhone } from '@/lib/phone';
import { searchKey } from '@/lib/search-key';

import { amend } from '../amend';
import type { Reversal } from '../book';
import { closestFirst, nameMatches } from '../name-search';
import { recordById } from '../record-tables';
import { customers } from '../schema';
import type { Db, Page } from '../sql';
import type { Tx } from '../transaction';

export type ListedCustomer = Contact & { outstanding: number };
export type CustomerAccount = Customer & { orderCount: number; spent: number; outstanding: number };

const ofOrders = sql`from order_summaries s where s.customer_id = customers.id`;
const outstanding = sql<number>`(select coalesce(sum(max(s.balance, 0)), 0) ${ofOrders})`;

// Another phone, or Undo, can give a deleted customer an order again.
const isShown = sql`(not customers.deleted or exists (select 1 ${ofOrders}))`;
export const isListedCustomer = sql`(customers.saved and ${isShown})`;

export const contactColumns = {
  id: customers.id,
  name: customers.name,
  phone: customers.phone,
  address: customers.address,
};

/** For a query that has the order too. */
export const deliveryAddress = sql<
  string | null
>`coalesce(orders.deliver_to, ${customers.address})`;

/** By name, or by phone when the search is at least `minDigits` digits and nothing else. */
export function customerMatches(search: string, minDigits = 3): SQL | undefined {
  const fragments = looksLikePhone(search, minDigits) ? phoneFragments(search) : [];
  return or(
    nameMatches(customers, search),
    ...fragments.map((digits) => sql`instr(' ' || ${customers.phoneKey}, ${digits})`),
  );
}

/** People remember how a number ends, so those that end in the digits come first. */
export function closestCustomers(search: string): SQL[] {
  const byName = closestFirst(customers, search);
  if (!looksLikePhone(search, 1)) return byName;
  const ending = `${search.replace(/\D/g, '')} `;
  return [...byName, sql`instr(${customers.phoneKey} || ' ', ${ending}) = 0`];
}

export function customersPage(db: Db, search: string, page: Page): Promise<ListedCustomer[]> {
  // Balances are added up for the page alone, after sorting.
  const found = db
    .select(contactColumns)
    .from(customers)
    .where(and(customerMatches(search), isListedCustomer))
    .orderBy(...closestCustomers(search), customers.nameKey)
    .limit(page.limit)
    .offset(page.offset)
    .as('customers');
  const { id, name, phone, address } = found;
  return db.select({ id, name, phone, address, outstanding }).from(found);
}

export async function customerCount(db: Db): Promise<number> {
  const [row] = await db.select({ all: count() }).from(customers).where(isListedCustomer);
  return row?.all ?? 0;
}

export const accountColumns = {
  ...getTableColumns(customers),
  orderCount: sql<number>`(select count(*) ${ofOrders})`,
  // This is an order's total or, for a cancelled one, what was kept.
  spent: sql<number>`(select coalesce(sum(s.paid + s.balance), 0) ${ofOrders})`,
  outstanding,
};

export async function readCustomer(db: Db, id: string): Promise<CustomerAccount | null> {
  const [customer] = await db
    .select(accountColumns)
    .from(customers)
    .where(and(eq(customers.id, id), isShown));
  return customer ?? null;
}

/** Saved customers who have this whole number, however either was spelled. */
export async function customersWithPhone(db: Db, phone: string): Promise<Contact[]> {
  const hasNumber = phoneKeys(phone).map(
    (key) => sql`instr(' ' || ${customers.phoneKey} || ' ', ${` ${key} `})`,
  );
  if (hasNumber.length === 0) return [];
  return db
    .select(contactColumns)
    .from(customers)
    .where(and(or(...hasNumber), isListedCustomer))
    .limit(5);
}

/**
 * The saved customer who is meant by details that were typed and not picked: the only one of that
 * name with that phone or, if no phone was typed, with no other address. A doubt makes a new
 * customer, because joining two people's debts is worse than listing one person twice.
 */
export async function recogniseCustomer(
  db: Db,
  typed: Omit<Contact, 'id'>,
): Promise<Contact | null> {
  const namesakes = await db
    .select(contactColumns)
    .from(customers)
    .where(and(eq(customers.nameKey, searchKey(typed.name)), isListedCustomer));
  const address = searchKey(typed.address ?? '');
  const [match, rival] = namesakes.filter((known) =>
    typed.phone?.trim()
      ? sharePhone(known.phone, typed.phone)
      : !address || address === searchKey(known.address ?? ''),
  );
  // With one name and one phone, two records are one person whom two phones each added.
  return match && (!rival || typed.phone?.trim()) ? match : null;
}

export async function saveCustomer(tx: Tx, id: string, entry: CustomerEntry): Promise<void> {
  const before = await recordById(tx.db, 'customer', id);
  await tx.save('customer', [
    { language: null, createdAt: tx.now, ...before, ...entry, id, deleted: false },
  ]);
}

export async function removeCustomer(tx: Tx, id: string): Promise<Reversal> {
  if ((await readCustomer(tx.db, id))?.orderCount) throw new Refusal('customerHasOrders');
  await amend(tx, 'customer', id, { deleted: true });
  return (undo) => amend(undo, 'customer', id, { deleted: false });
}
