import { API_LIMITS, type PushReply, rowKey, type RowVersion, supersedes } from '@/contract/api';
import {
  checkRows,
  hasMixedCurrencies,
  isProfileRow,
  type SizedRow,
} from '@/contract/push-validation';
import { PROFILE_ID } from '@/contract/record-types';
import { and, eq, sql } from 'drizzle-orm';

import { lockAccount } from '../accounts/accounts';
import type { Connection, Database } from '../db/database';
import { accounts, records, stampRanges } from '../db/schema';
import { Refusal } from '../refusal';

type StoredVersion = RowVersion & { type: string; id: string; bytes: number };

async function readStoredVersions(
  tx: Connection,
  accountId: string,
  pushed: SizedRow[],
): Promise<Map<string, StoredVersion>> {
  const types = sql.param(pushed.map(({ row }) => row.type));
  const ids = sql.param(pushed.map(({ row }) => row.id));
  // The limit keeps this one lookup for each key, where a join might read the whole account.
  const { rows } = await tx.execute<StoredVersion>(sql`
    select stored.*
    from unnest(${types}::text[], ${ids}::uuid[]) as pushed (type, id),
    lateral (
      select type, id, updated_at::float8 as "updatedAt", device_id as "deviceId", bytes
      from records
      where account_id = ${accountId} and type = pushed.type and id = pushed.id
      limit 1
    ) as stored`);
  return new Map(rows.map((version) => [rowKey(version), version]));
}

/** Two first syncs can both pull an empty account, so only the server can refuse the second. */
async function checkCurrency(tx: Connection, accountId: string, pushed: SizedRow[]): Promise<void> {
  const pushedProfiles = pushed.filter(({ row }) => isProfileRow(row)).map(({ row }) => row.data);
  if (pushedProfiles.length === 0) return;
  const storedRows = await tx
    .select({ data: records.data })
    .from(records)
    .where(
      and(
        eq(records.accountId, accountId),
        eq(records.type, 'profile'),
        eq(records.id, PROFILE_ID),
      ),
    );
  const storedProfiles = storedRows.map(({ data }) => JSON.parse(data));
  if (hasMixedCurrencies([...storedProfiles, ...pushedProfiles])) {
    throw new Refusal('currency_mismatch');
  }
}

/** The rows that beat what is stored, each key once, in the order that they were sent. */
function pickWinners(pushed: SizedRow[], stored: Map<string, StoredVersion>): SizedRow[] {
  const winners = new Map<string, SizedRow>();
  for (const candidate of pushed) {
    const key = rowKey(candidate.row);
    const rival = winners.get(key)?.row ?? stored.get(key);
    if (!rival || supersedes(candidate.row, rival)) winners.set(key, candidate);
  }
  return [...winners.values()];
}

async function writeRecords(
  tx: Connection,
  accountId: string,
  winners: SizedRow[],
  firstStamp: number,
): Promise<void> {
  const values = winners.map(({ row, bytes }, position) => ({
    account_id: accountId,
    id: row.id,
    device_id: row.deviceId,
    stamp: firstStamp + position,
    updated_at: row.updatedAt,
    format: row.format,
    bytes,
    deleted: row.deleted,
    type: row.type,
    seen: JSON.stringify(row.seen),
    data: JSON.stringify(row.data),
  }));
  await tx.execute(sql`
    insert into records
    select * from json_populate_recordset(null::records, ${JSON.stringify(values)})
    on conflict (account_id, type, id) do update set
      device_id = excluded.device_id, stamp = excluded.stamp, updated_at = excluded.updated_at,
      format = excluded.format, bytes = excluded.bytes, deleted = excluded.deleted,
      seen = excluded.seen, data = excluded.data`);
}

/**
 * Stamps are taken under the account's lock, which is held until the commit. So an account's rows
 * become visible in the order of their stamps, and no pull can step past one that is yet to commit.
 */
async function storeRows(tx: Connection, accountId: string, pushed: SizedRow[]): Promise<void> {
  const account = await lockAccount(tx, accountId);
  if (!account) throw new Refusal('unauthorized');
  await checkCurrency(tx, accountId, pushed);

  const stored = await readStoredVersions(tx, accountId, pushed);
  const winners = pickWinners(pushed, stored);
  if (winners.length === 0) return;

  const growth = winners.reduce(
    (sum, { row, bytes }) => sum + bytes - (stored.get(rowKey(row))?.bytes ?? 0),
    0,
  );
  const storedBytes = account.storedBytes + growth;
  if (storedBytes > API_LIMITS.accountBytes) throw new Refusal('storage_full');

  const firstStamp = Math.max(account.nowInMicroseconds, (account.lastStamp ?? 0) + 1);
  const lastStamp = firstStamp + winners.length - 1;
  await writeRecords(tx, accountId, winners, firstStamp);
  await tx.insert(stampRanges).values({ accountId, firstStamp, lastStamp });
  await tx.update(accounts).set({ lastStamp, storedBytes }).where(eq(accounts.id, accountId));
}

export async function push(
  database: Database,
  accountId: string,
  rows: unknown[],
): Promise<PushReply> {
  const { accepted, rejected } = checkRows(rows);
  await database.transaction((tx) => storeRows(tx, accountId, accepted));
  return { rejected };
}
