import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const instant = (name: string) => timestamp(name, { withTimezone: true });
const wholeNumber = (name: string) => bigint(name, { mode: 'number' });
const owner = () =>
  uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  proUnlocked: boolean('pro_unlocked').notNull().default(false),
  cloudExpiresAt: instant('cloud_expires_at'),
  lastStamp: wholeNumber('last_stamp'),
  storedBytes: wholeNumber('stored_bytes').notNull().default(0),
  createdAt: instant('created_at').notNull().defaultNow(),
});

/** One row for each pair of tokens handed out. Refreshing keeps the `signInId`. */
export const tokens = pgTable(
  'tokens',
  {
    refreshHash: text('refresh_hash').primaryKey(),
    accessHash: text('access_hash').notNull().unique(),
    predecessorHash: text('predecessor_hash'),
    accountId: owner(),
    signInId: uuid('sign_in_id').notNull().defaultRandom(),
    accessExpiresAt: instant('access_expires_at').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.expiresAt)],
);

export const resetCodes = pgTable('reset_codes', {
  accountId: owner().primaryKey(),
  codeHash: text('code_hash').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

/** How often an email or a network address has lately tried something. */
export const attempts = pgTable(
  'attempts',
  {
    subjectHash: text('subject_hash').notNull(),
    kind: text('kind').notNull(),
    count: integer('count').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.kind] })],
);

export const records = pgTable(
  'records',
  {
    accountId: owner(),
    id: uuid('id').notNull(),
    deviceId: uuid('device_id').notNull(),
    /** When the server stored this version, in microseconds. Pulls go in this order. */
    stamp: wholeNumber('stamp').notNull(),
    updatedAt: wholeNumber('updated_at').notNull(),
    format: integer('format').notNull(),
    bytes: integer('bytes').notNull(),
    deleted: boolean('deleted').notNull(),
    type: text('type').notNull(),
    // JSON kept as text, because jsonb refuses NUL and half an emoji.
    seen: text('seen').notNull(),
    data: text('data').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.type, table.id] }),
    // Every stamp is positive. The condition hides this index from lookups by key: the planner
    // would pick it for an account that it believes to be empty, and read all of that account.
    uniqueIndex()
      .on(table.accountId, table.stamp)
      .where(sql`stamp > 0`),
  ],
);

/** The stamps that each push took. A cursor outside all of them comes from before a restore. */
export const stampRanges = pgTable(
  'stamp_ranges',
  {
    accountId: owner(),
    firstStamp: wholeNumber('first_stamp').notNull(),
    lastStamp: wholeNumber('last_stamp').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.lastStamp] })],
);
