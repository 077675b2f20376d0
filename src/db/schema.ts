import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PulledRow, SyncRow } from '@/contract/api';
import type { ProblemCode } from '@/contract/problems';
import type { RecordType } from '@/contract/record-types';
import type {
  Language,
  PaymentMethod,
  PaymentStatus,
  Stage,
  Stamp,
  Status,
} from '@/contract/records';
import type { Flaw } from '@/lib/order-rules';

// The columns, for typed queries. `migrations/` creates the tables and their indexes.

const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull();

const synced = {
  id: text('id').primaryKey(),
  deleted: flag('deleted'),
  updatedAt: integer('updated_at').notNull(),
  deviceId: text('device_id').notNull(),
  seen: text('seen', { mode: 'json' }).$type<Stamp['seen']>().notNull(),
};
const contact = { name: text('name').notNull(), phone: text('phone'), address: text('address') };
const orderHeading = {
  number: integer('number').notNull(),
  customerId: text('customer_id').notNull(),
  dueDate: text('due_date'),
  createdAt: integer('created_at').notNull(),
};

export const profiles = sqliteTable('profiles', {
  ...synced,
  ...contact,
  currency: text('currency').notNull(),
  receiptFooter: text('receipt_footer'),
  bankDetails: text('bank_details'),
});

export const customers = sqliteTable('customers', {
  ...synced,
  ...contact,
  notes: text('notes'),
  saved: flag('saved'),
  language: text('language').$type<Language>(),
  createdAt: integer('created_at').notNull(),
  nameKey: text('name_key').notNull(),
  soundKey: text('sound_key').notNull(),
  phoneKey: text('phone_key').notNull(),
});

export const items = sqliteTable('items', {
  ...synced,
  name: text('name').notNull(),
  defaultPrice: integer('default_price').notNull(),
  unit: text('unit'),
  active: flag('active'),
  nameKey: text('name_key').notNull(),
  soundKey: text('sound_key').notNull(),
});

export const orders = sqliteTable('orders', {
  ...synced,
  ...orderHeading,
  discount: integer('discount').notNull(),
  deliveryFee: integer('delivery_fee').notNull(),
  notes: text('notes'),
  deliverTo: text('deliver_to'),
  cancelledAt: integer('cancelled_at'),
  keptOnCancelling: integer('kept_on_cancelling').notNull(),
  knownEdits: text('known_edits', { mode: 'json' }).$type<Stamp['seen']>().notNull(),
  knownPayments: text('known_payments', { mode: 'json' }).$type<string[]>().notNull(),
});

export const orderStatuses = sqliteTable('order_statuses', {
  ...synced,
  status: text('status').$type<Status>().notNull(),
  statusChangedAt: integer('status_changed_at').notNull(),
});

export const orderLines = sqliteTable('order_lines', {
  ...synced,
  orderId: text('order_id').notNull(),
  itemId: text('item_id'),
  name: text('name').notNull(),
  qty: integer('qty').notNull(),
  unit: text('unit'),
  unitPrice: integer('unit_price').notNull(),
  position: integer('position').notNull(),
  /** Rounded when the line is stored, so that SQL only ever adds. */
  amount: integer('amount').notNull(),
  /** The item's id or, for a line that was only typed, its name's search key. */
  itemKey: text('item_key').notNull(),
  /** When its order was taken. Null unless both the line and the order are shown. */
  soldAt: integer('sold_at'),
});

export const payments = sqliteTable('payments', {
  ...synced,
  orderId: text('order_id').notNull(),
  amount: integer('amount').notNull(),
  method: text('method').$type<PaymentMethod>().notNull(),
  paidAt: text('paid_at').notNull(),
  note: text('note'),
  createdAt: integer('created_at').notNull(),
  /** Part of the revenue: not deleted, and on an order that is shown. */
  counted: flag('counted'),
});

/** One row for each order that is shown, worked out from the records above. Never synced. */
export const orderSummaries = sqliteTable('order_summaries', {
  id: text('id').primaryKey(),
  ...orderHeading,
  twin: integer('twin').notNull(),
  status: text('status').$type<Stage>().notNull(),
  /** What the order comes to, cancelled or not. */
  quoted: integer('quoted').notNull(),
  /** What it counts for: 0, like its balance, once it is cancelled. */
  total: integer('total').notNull(),
  /** Payments less refunds. */
  paid: integer('paid').notNull(),
  balance: integer('balance').notNull(),
  paymentStatus: text('payment_status').$type<PaymentStatus | 'Cancelled'>().notNull(),
  flaw: text('flaw').$type<Flaw>(),
  attention: text('attention'),
  /** Lets a statement pass over the orders that have no payment in its period. */
  lastPaidAt: text('last_paid_at'),
});

/** One row for each customer with a positive balance. Only triggers on `order_summaries` write it. */
export const customerDebts = sqliteTable('customer_debts', {
  customerId: text('customer_id').primaryKey(),
  outstanding: integer('outstanding').notNull(),
  debtCount: integer('debt_count').notNull(),
});

/** This phone's edits that lost to one made elsewhere, until the owner has looked. Never synced. */
export const replacedEdits = sqliteTable('replaced_edits', {
  id: text('id').primaryKey(),
  version: text('version', { mode: 'json' }).$type<SyncRow>().notNull(),
  replacedAt: integer('replaced_at').notNull(),
});

/** When something last happened on this phone. Never synced. */
export const milestones = sqliteTable('milestones', {
  id: text('id').$type<'onboarded' | 'backedUp' | 'backupPutOff'>().primaryKey(),
  at: integer('at').notNull(),
});

/** The records whose latest version the server is not known to hold. */
export const syncQueue = sqliteTable('sync_queue', {
  type: text('type').$type<RecordType>().notNull(),
  id: text('id').notNull(),
});

/** The pages of a pull that is not complete yet. */
export const stagedPages = sqliteTable('staged_pages', {
  id: integer('id').primaryKey(),
  rowCount: integer('row_count').notNull(),
  rows: text('rows', { mode: 'json' }).$type<PulledRow[]>().notNull(),
});

/** Rows that the server refused, or that this phone could not read. */
export const setAside = sqliteTable('set_aside', {
  id: text('id').primaryKey(),
  reason: text('reason').$type<'refused' | 'unreadable'>().notNull(),
  row: text('row', { mode: 'json' }).$type<PulledRow>().notNull(),
});

/** A single row: who is signed in, and how syncing stands. */
export const syncState = sqliteTable('sync_state', {
  userId: text('user_id'),
  email: text('email'),
  /** A first pull from the records' account has been applied. */
  joined: flag('joined'),
  /** The server's stamp of the last row that was applied or staged. */
  lastPulledAt: integer('last_pulled_at'),
  lastSyncedAt: integer('last_synced_at'),
  lastError: text('last_error').$type<ProblemCode>(),
});

/** A single row of what belongs to this phone alone. */
export const localState = sqliteTable('local_state', {
  nextOrderNo: integer('next_order_no').notNull(),
  ordersCreatedCount: integer('orders_created_count').notNull(),
  /** The account that these records first synced with. */
  accountId: text('account_id'),
  /** The server's clock minus this phone's, in milliseconds. */
  clockOffset: integer('clock_offset').notNull(),
});
