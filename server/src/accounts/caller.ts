import type { Account } from '@/contract/api';
import { and, eq, gt, sql } from 'drizzle-orm';

import { toAccount } from './accounts';
import { fingerprint } from './secrets';
import { now, nowInMicroseconds } from '../db/clock';
import type { Connection, Database } from '../db/database';
import { perConnection } from '../db/per-connection';
import { accounts, tokens } from '../db/schema';

/** Who sent a request, with all that is needed to answer a pull that finds nothing new. */
export interface Caller {
  account: Account;
  signInId: string;
  lastStamp: number | null;
  serverTime: number;
}

/** Nearly every request asks this, so it is built and planned only once. */
const callerQuery = perConnection((db: Connection) => {
  const { id, email, proUnlocked, cloudExpiresAt, lastStamp } = accounts;
  return db
    .select({
      account: { id, email, proUnlocked, cloudExpiresAt },
      signInId: tokens.signInId,
      lastStamp,
      nowInMicroseconds,
    })
    .from(tokens)
    .innerJoin(accounts, eq(accounts.id, tokens.accountId))
    .where(
      and(eq(tokens.accessHash, sql.placeholder('accessHash')), gt(tokens.accessExpiresAt, now)),
    )
    .prepare('find_caller');
});

export async function findCaller(
  database: Database,
  accessToken: string,
): Promise<Caller | undefined> {
  const accessHash = fingerprint(accessToken);
  const [found] = await database.run((db) => callerQuery(db).execute({ accessHash }));
  return (
    found && {
      account: toAccount(found.account),
      signInId: found.signInId,
      lastStamp: found.lastStamp,
      serverTime: Math.floor(found.nowInMicroseconds / 1000),
    }
  );
}
