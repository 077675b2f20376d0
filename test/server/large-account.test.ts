import { withServer } from './support/hooks';
import { makeRows, PHONE_A, subscribe } from './support/shops';
import { findCaller } from '../../server/src/accounts/caller';
import { pull } from '../../server/src/sync/pull';
import { push } from '../../server/src/sync/push';

const server = withServer();

async function shopWithRows(count) {
  const { account, accessToken } = await subscribe(server);
  await server.database.query(`
    insert into records
      (account_id, type, id, device_id, stamp, updated_at, format, bytes, deleted, seen, data)
    select '${account.id}', 'payment', gen_random_uuid(), '${PHONE_A}', n, n, 1, 200, false, '{}', '{}'
    from generate_series(1, ${count}) as n`);
  await server.push(accessToken, makeRows(1));
  return findCaller(server.database, accessToken);
}

/** How many stored rows PostgreSQL reads for the call. */
async function rowsReadBy(call) {
  const readSoFar = async (tx) => {
    const { rows } = await tx.execute(
      `select seq_tup_read + idx_tup_fetch as read from pg_stat_xact_user_tables where relname = 'records'`,
    );
    return Number(rows[0].read);
  };
  let read;
  await call({
    transaction: (work) =>
      server.database.transaction(async (tx) => {
        const before = await readSoFar(tx);
        await work(tx);
        read = (await readSoFar(tx)) - before;
      }),
  });
  return read;
}

test("syncing reads only what it needs of a shop that has outgrown the planner's statistics", async () => {
  await server.database.query('alter table records set (autovacuum_enabled = false)');
  await shopWithRows(5000);
  await server.database.query('analyze records');
  const caller = await shopWithRows(20_000);
  const rows = makeRows(200);

  expect(await rowsReadBy((database) => push(database, caller.account.id, rows))).toBe(0);
  expect(await rowsReadBy((database) => push(database, caller.account.id, rows))).toBe(200);
  expect(await rowsReadBy((database) => pull(database, caller, null))).toBeLessThan(1010);
});
