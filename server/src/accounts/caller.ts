import type { Account } from '@/contract/api';
import { and, eq, gt } from 'drizzle-orm';


import { toAccount } from './accounts';
import { fingerprint } from './secrets';
import { now, nowInMicroseconds } from '../db/clock';
import type { Database } from '../db/database';
import { accounts, tokens } from '../db/schema';

/** Who sent a request, with all that is needed to answer a pull that finds nothing new. */
export interface Caller {
  account: Account;
  signInId: string;
  lastStamp: number | null;
  serverTime: number;
}

export async function findCaller(
  database: Database,
  accessToken: string,
): Promise<Caller | undefined> {
  const { id, email, proUnlocked, cloudExpiresAt, lastStamp } = accounts;
  const [found] = await database.run((db) =>
    db
      .select({
        account: { id, email, proUnlocked, cloudExpiresAt },
        signInId: tokens.signInId,
        lastStamp,
        nowInMicroseconds,
      })
      .from(tokens)
      .innerJoin(accounts, eq(accounts.id, tokens.accountId))
      .where(and(eq(tokens.accessHash, fingerprint(accessToken)), gt(tokens.accessExpiresAt, now)))
      // Nearly every request asks this, and a named statement is planned once for each connection.
      .prepare('find_caller')
      .execute(),
  );
  return (
    found && {
      account: toAccount(found.account),
      signInId: found.signInId,
      lastStamp: found.lastStamp,
      serverTime: Math.floor(found.nowInMicroseconds / 1000),
    }
  );
}
