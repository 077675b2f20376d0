import { eq, getTableColumns, not, or, sql } from 'drizzle-orm';

import type { RecordType } from '@/contract/record-types';
import type { Item, Stored } from '@/contract/records';
import type { DayRange } from '@/lib/periods';

import { RECORD_TABLES } from '../record-tables';
import {
  customers,
  items,
  orderLines,
  orders,
  orderSummaries as summaries,
  payments,
} from '../schema';
import { selectInBatches, type Selection } from '../selection';
import type { Db } from '../sql';
import { accountColumns, isListedCustomer, type CustomerAccount } from './customers';
import { BY_DATE, ordersWhere } from './order-lists';
import { revenueWhere } from './payments';

// The filters are the Dashboard's own, so that a sheet adds up to the figure on the screen.

const ofOrder = {
  orderId: summaries.id,
  number: summaries.number,
  twin: summaries.twin,
  customerName: customers.name,
};
const itsCustomer = eq(customers.id, summaries.customerId);

export function exportedOrders(db: Db, range: DayRange) {
  const columns = {
    ...getTableColumns(summaries),
    customerName: customers.name,
    phone: customers.phone,
    address: customers.address,
    subtotal: sql<number>`(select coalesce(sum(l.amount), 0) from order_lines l
      where l.order_id = orders.id and not l.deleted)`,
    discount: orders.discount,
    deliveryFee: orders.deliveryFee,
    notes: orders.notes,
  };
  const choice = { from: summaries, where: ordersWhere({ range }), orderBy: BY_DATE };
  return selectInBatches(db, choice, (inBatch, order) =>
    db
      .select(columns)
      .from(summaries)
      .innerJoin(orders, eq(orders.id, summaries.id))
      .leftJoin(customers, itsCustomer)
      .where(inBatch)
      .orderBy(order),
  );
}

export function exportedLines(db: Db, range: DayRange) {
  const { name, qty, unitPrice, amount } = orderLines;
  const { createdAt } = summaries;
  const itsOrder = eq(summaries.id, orderLines.orderId);
  const choice = {
    from: orderLines,
    join: sql`join ${summaries} on ${itsOrder} and ${not(orderLines.deleted)}`,
    where: ordersWhere({ range }),
    orderBy: [...BY_DATE, orderLines.position, orderLines.id],
  };
  return selectInBatches(db, choice, (inBatch, order) =>
    db
      .select({ ...ofOrder, createdAt, name, qty, unit: items.unit, unitPrice, amount })
      .from(orderLines)
      .innerJoin(summaries, itsOrder)
      .leftJoin(customers, itsCustomer)
      .leftJoin(items, eq(items.id, orderLines.itemId))
      .where(inBatch)
      .orderBy(order),
  );
}

export function exportedPayments(db: Db, range: DayRange) {
  const { id, amount, method, paidAt, note, createdAt } = payments;
  const choice = { from: payments, where: revenueWhere(range), orderBy: [paidAt, createdAt] };
  return selectInBatches(db, choice, (inBatch, order) =>
    db
      .select({ ...ofOrder, id, amount, method, paidAt, note })
      .from(payments)
      .innerJoin(summaries, eq(summaries.id, payments.orderId))
      .leftJoin(customers, itsCustomer)
      .where(inBatch)
      .orderBy(order),
  );
}

/** One-off buyers too, or the balances would not add up to the total outstanding. */
export function exportedCustomers(db: Db): Promise<Selection<CustomerAccount>> {
  const where = or(isListedCustomer, accountColumns.orderCount);
  const choice = { from: customers, where, orderBy: [customers.nameKey] };
  return selectInBatches(db, choice, (inBatch, order) =>
    db.select(accountColumns).from(customers).where(inBatch).orderBy(order),
  );
}

export function exportedItems(db: Db): Promise<Selection<Item>> {
  const choice = { from: items, where: not(items.deleted), orderBy: [items.nameKey] };
  return selectInBatches(db, choice, (inBatch, order) =>
    db.select().from(items).where(inBatch).orderBy(order),
  );
}

/** Deleted ones too. */
export function everyRecord<T extends RecordType>(db: Db, type: T): Promise<Selection<Stored<T>>> {
  const table = RECORD_TABLES[type as RecordType];
  return selectInBatches(db, { from: table }, async (inBatch, order) => {
    const records = await db.select().from(table).where(inBatch).orderBy(order);
    return records as unknown as Stored<T>[];
  });
}
