import { and, getTableColumns, not, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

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
import { orderSubtotal } from '../summaries';
import {
  accountColumns,
  deliveryAddress,
  isListedCustomer,
  type CustomerAccount,
} from './customers';
import { BY_DATE, ordersWhere } from './order-lists';
import { revenueWhere } from './payments';

// The filters are the Dashboard's own, so that a sheet adds up to the figure on the screen.

/** Null while a sync has yet to bring the customer. */
const ofCustomer = (column: SQLiteColumn): SQL<string | null> => sql`${column}`;
const ofOrder = {
  number: summaries.number,
  twin: summaries.twin,
  createdAt: summaries.createdAt,
  customerName: ofCustomer(customers.name),
};
const withCustomer = sql`left join ${customers} on ${customers.id} = ${summaries.customerId}`;
const withOrder = (orderId: SQLiteColumn): SQL =>
  sql`join ${summaries} on ${summaries.id} = ${orderId} ${withCustomer}`;

/** The numbers of rows in the orders and payments sheets of `range`. */
export async function countExportedRows(
  db: Db,
  range: DayRange,
): Promise<{ orderCount: number; paymentCount: number }> {
  return {
    orderCount: await db.$count(summaries, ordersWhere({ range })),
    paymentCount: await db.$count(payments, revenueWhere(range)),
  };
}

export function exportedOrders(db: Db, range: DayRange) {
  const { discount, deliveryFee, notes } = orders;
  return selectInBatches(db, {
    columns: {
      ...getTableColumns(summaries),
      customerName: ofOrder.customerName,
      phone: ofCustomer(customers.phone),
      address: deliveryAddress,
      subtotal: orderSubtotal,
      discount,
      deliveryFee,
      notes,
    },
    from: summaries,
    joins: sql`left join ${orders} on ${orders.id} = ${summaries.id} ${withCustomer}`,
    where: ordersWhere({ range }),
    orderBy: BY_DATE,
  });
}

export function exportedLines(db: Db, range: DayRange) {
  const { id, orderId, name, qty, unitPrice, amount, position, deleted } = orderLines;
  return selectInBatches(db, {
    columns: {
      ...ofOrder,
      status: summaries.status,
      name,
      qty,
      unit: orderLines.unit,
      unitPrice,
      amount,
    },
    from: orderLines,
    joins: withOrder(orderId),
    where: and(ordersWhere({ range }), not(deleted)),
    orderBy: [...BY_DATE, position, id],
  });
}

export function exportedPayments(db: Db, range: DayRange) {
  const { id, orderId, amount, method, paidAt, note, createdAt } = payments;
  return selectInBatches(db, {
    columns: { ...ofOrder, id, amount, method, paidAt, note },
    from: payments,
    joins: withOrder(orderId),
    where: revenueWhere(range),
    orderBy: [paidAt, createdAt],
  });
}

/** One-off buyers too, or the balances would not add up to the total outstanding. */
export function exportedCustomers(db: Db): Promise<Selection<CustomerAccount>> {
  return selectInBatches(db, {
    columns: accountColumns,
    from: customers,
    where: or(isListedCustomer, accountColumns.orderCount),
    orderBy: [customers.nameKey],
  });
}

export function exportedItems(db: Db): Promise<Selection<Item>> {
  return selectInBatches(db, {
    columns: getTableColumns(items),
    from: items,
    where: not(items.deleted),
    orderBy: [items.nameKey],
  });
}

/** Deleted ones too. */
export function everyRecord(db: Db, type: RecordType): Promise<Selection<Stored<RecordType>>> {
  const from: SQLiteTable = RECORD_TABLES[type];
  const selection: Promise<Selection<unknown>> = selectInBatches(db, {
    columns: getTableColumns(from),
    from,
  });
  return selection as Promise<Selection<Stored<RecordType>>>;
}
