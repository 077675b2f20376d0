import type { Account, Plan } from '@/contract/api';
import { eq, getTableColumns } from 'drizzle-orm';

import { forgetAttempts } from './throttle';
import { nowInMicroseconds } from '../db/clock';
import { type Connection, type Database, LONG_DEADLINE_MS } from '../db/database';
import { accounts } from '../db/schema';

export type StoredAccount = typeof accounts.$inferSelect;

export function toAccount(stored: Pick<StoredAccount, keyof Account>): Account {
  const { id, email, proUnlocked, cloudExpiresAt } = stored;
  return { id, email, proUnlocked, cloudExpiresAt: cloudExpiresAt?.getTime() ?? null };
}

export async function findAccount(
  database: Database,
  email: string,
): Promise<StoredAccount | undefined> {
  const [account] = await database.run((db) =>
    db.select().from(accounts).where(eq(accounts.email, email)),
  );
  return account;
}

/** Gives nothing if the email is taken. */
export async function insertAccount(
  db: Connection,
  email: string,
  passwordHash: string,
): Promise<StoredAccount | undefined> {
  const [account] = await db
    .insert(accounts)
    .values({ email, passwordHash })
    .onConflictDoNothing()
    .returning();
  return account;
}

/**
 * Every transaction that changes an account's rows, tokens or code starts here, so they happen one
 * at a time on however many servers. Gives nothing if the account has been deleted meanwhile.
 */
export async function lockAccount(
  tx: Connection,
  accountId: string,
): Promise<(StoredAccount & { nowInMicroseconds: number }) | undefined> {
  const [account] = await tx
    .select({ ...getTableColumns(accounts), nowInMicroseconds })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('update');
  return account;
}

/** Changes only the parts of the plan that are given. */
export async function changePlan(
  database: Database,
  email: string,
  { proUnlocked, cloudExpiresAt: expiry }: Partial<Plan>,
): Promise<StoredAccount | undefined> {
  const cloudExpiresAt = typeof expiry === 'number' ? new Date(expiry) : expiry;
  const [account] = await database.run((db) =>
    db
      .update(accounts)
      .set({ proUnlocked, cloudExpiresAt })
      .where(eq(accounts.email, email))
      .returning(),
  );
  return account;
}

export function deleteAccount(
  database: Database,
  { id, email }: Pick<Account, 'id' | 'email'>,
): Promise<void> {
  return database.transaction(async (tx) => {
    // The other tables follow through their foreign keys.
    await tx.delete(accounts).where(eq(accounts.id, id));
    await forgetAttempts(tx, email);
  }, LONG_DEADLINE_MS);
}
