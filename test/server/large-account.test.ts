import { withServer } from './support/hooks';
import { makeRows, PHONE_A, subscribe } from './support/shops';
import { findCaller } from '../../server/src/accounts/caller';
import { pull } from '../../server/src/sync/pull';
import { push } from '../../server/src/sync/push';

const server = withServer();

const storeRows = (count, whichAccounts) =>
  server.database.query(`
    insert into records
      (account_id, type, id, device_id, stamp, updated_at, format, bytes, deleted, seen, data)
    select id, 'payment', gen_random_uuid(), '${PHONE_A}', n, n, 1, 200, false, '{}', '{}'
    from accounts, generate_series(1, ${count}) as n where ${whichAccounts} order by n`);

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

test.each([1, 100])(
  'syncing reads only what it needs of a shop that grew large after %i others',
  async (others) => {
    // The planner's statistics are taken before the shop exists, and never again.
    await server.database.query(`
    truncate accounts cascade;
    alter table records set (autovacuum_enabled = false);
    insert into accounts (email, password_hash) select n, '' from generate_series(1, ${others}) as n`);
    await storeRows(10_000 / others, 'true');
    await server.database.query('analyze records');

    const { account, accessToken } = await subscribe(server);
    await storeRows(20_000, `id = '${account.id}'`);
    await server.push(accessToken, makeRows(1));
    const caller = await findCaller(server.database, accessToken);
    const rows = makeRows(200);

    expect(await rowsReadBy((database) => push(database, caller.account.id, rows))).toBe(0);
    expect(await rowsReadBy((database) => push(database, caller.account.id, rows))).toBe(200);
    expect(await rowsReadBy((database) => pull(database, caller, null))).toBeLessThan(1010);
  },
);
