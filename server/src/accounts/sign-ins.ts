import type { Credentials, SignIn } from '@/contract/api';
import { and, eq, gt, ne, sql } from 'drizzle-orm';

import { minutesFromNow, now } from '../db/clock';
import type { Connection, Database } from '../db/database';
import { accounts, tokens } from '../db/schema';
import { Refusal } from '../refusal';
import { findAccount, insertAccount, lockAccount, type StoredAccount, toAccount } from './accounts';
import type { Caller } from './caller';
import { fingerprint, hashSecret, matchesSecret, newToken } from './secrets';
import { forgetAttempts, spendAttempt } from './throttle';

const ACCESS_TOKEN_MINUTES = 60;
const REFRESH_TOKEN_MINUTES = 180 * 24 * 60;

async function issueTokens(
  tx: Connection,
  account: StoredAccount,
  lineage?: { signInId: string; predecessorHash: string },
): Promise<SignIn> {
  const accessToken = newToken();
  const refreshToken = newToken();
  await tx.insert(tokens).values({
    ...lineage,
    accountId: account.id,
    accessHash: fingerprint(accessToken),
    refreshHash: fingerprint(refreshToken),
    accessExpiresAt: minutesFromNow(ACCESS_TOKEN_MINUTES),
    expiresAt: minutesFromNow(REFRESH_TOKEN_MINUTES),
  });
  return { accessToken, refreshToken, account: toAccount(account) };
}

const ofSignIn = (accountId: string, signInId: string) =>
  and(eq(tokens.accountId, accountId), eq(tokens.signInId, signInId));

export async function register(
  database: Database,
  { email, password }: Credentials,
): Promise<SignIn> {
  const passwordHash = await hashSecret(password);
  return database.transaction(async (tx) => {
    const account = await insertAccount(tx, email, passwordHash);
    if (!account) throw new Refusal('email_taken');
    await forgetAttempts(tx, email, 'password');
    return issueTokens(tx, account);
  });
}

export async function login(database: Database, { email, password }: Credentials): Promise<SignIn> {
  await spendAttempt(database, 'password', email);
  const checked = await findAccount(database, email);
  const matches = await matchesSecret(password, checked?.passwordHash);
  if (!checked || !matches) throw new Refusal('invalid_credentials');

  return database.transaction(async (tx) => {
    const account = await lockAccount(tx, checked.id);
    // The password may have been reset while it was being checked.
    if (account?.passwordHash !== checked.passwordHash) throw new Refusal('invalid_credentials');
    await forgetAttempts(tx, email, 'password');
    return issueTokens(tx, account);
  });
}

/**
 * The token and all its successors stay valid, because a reply may never reach the phone. Using a
 * token shows that the phone has it, and so ends its predecessor and that one's other successors.
 */
export async function refresh(database: Database, refreshToken: string): Promise<SignIn> {
  const usedHash = fingerprint(refreshToken);
  const isUsed = and(eq(tokens.refreshHash, usedHash), gt(tokens.expiresAt, now));
  const [holder] = await database.run((db) =>
    db
      .select({ id: accounts.id, email: accounts.email })
      .from(tokens)
      .innerJoin(accounts, eq(accounts.id, tokens.accountId))
      .where(isUsed),
  );
  if (!holder) throw new Refusal('unauthorized');
  await spendAttempt(database, 'refresh', holder.email);

  return database.transaction(async (tx) => {
    const account = await lockAccount(tx, holder.id);
    // The sign-in may have ended while this waited for the lock.
    const [used] = await tx.select({ signInId: tokens.signInId }).from(tokens).where(isUsed);
    if (!account || !used) throw new Refusal('unauthorized');
    await tx
      .delete(tokens)
      .where(
        and(
          ofSignIn(account.id, used.signInId),
          ne(tokens.refreshHash, usedHash),
          sql`${tokens.predecessorHash} is distinct from ${usedHash}`,
        ),
      );
    return issueTokens(tx, account, { signInId: used.signInId, predecessorHash: usedHash });
  });
}

export function logout(database: Database, { account, signInId }: Caller): Promise<void> {
  return database.transaction(async (tx) => {
    await lockAccount(tx, account.id);
    await tx.delete(tokens).where(ofSignIn(account.id, signInId));
  });
}
