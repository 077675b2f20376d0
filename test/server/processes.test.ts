import { once } from 'node:events';
import { connect } from 'node:net';

import { withDatabase, withRelease } from './support/hooks';
import { holdPushes, until, untilWaiting } from './support/locks';
import { refusalOf, startDatabaseLine } from './support/network';
import { clientOf } from './support/scratch-server';
import { idsOf, makeRows, outcomeOf, pullAll, signUp, subscribe, tally } from './support/shops';

const release = withRelease();
const database = withDatabase();

async function start(DATABASE_URL = database.url) {
  const server = await release.startServer({ DATABASE_URL });
  return { ...server, ...clientOf(server.url, database) };
}

test('pulls that race pushes through two servers miss no row', async () => {
  const servers = await Promise.all([start(), start()]);
  const { accessToken } = await subscribe(servers[0]);
  const sent = [];
  let isPushing = true;

  async function keepPushing(phone) {
    for (let turn = 0; turn < 25; turn += 1) {
      // Large pushes take longer to commit, which gives small ones the chance to overtake them.
      const rows = makeRows((phone + turn) % 5 === 0 ? 60 : 2);
      await servers[(phone + turn) % 2].push(accessToken, rows);
      sent.push(...rows);
    }
  }
  async function keepPulling(phone) {
    const batches = [];
    for (let turn = phone, since = null, isLast = false; !isLast; turn += 1) {
      isLast = !isPushing;
      const { rows, lastPulledAt } = await pullAll(servers[turn % 2], accessToken, since);
      if (rows.length > 0) batches.push(rows);
      since = lastPulledAt;
    }
    return batches;
  }

  const pushing = Promise.all([0, 1, 2, 3, 4, 5].map(keepPushing)).finally(
    () => (isPushing = false),
  );
  const [received] = await Promise.all([Promise.all([0, 1, 2].map(keepPulling)), pushing]);
  expect(sent).toHaveLength(2040);
  for (const batches of received) {
    expect(batches.length).toBeGreaterThan(1);
    expect(idsOf(batches.flat())).toEqual(idsOf(sent));
  }
});

test('guesses at a password are counted across servers', async () => {
  const servers = await Promise.all([start(), start()]);
  const { email } = await signUp(servers[0]);
  const outcomes = await tally(14, (turn) => servers[turn % 2].login({ email, password: 'guess' }));
  expect(outcomes).toEqual({ invalid_credentials: 10, too_many_requests: 4 });
});

describe('a killed server', () => {
  test('stores nothing of a push whose rows were written but not committed', async () => {
    const [doomed, survivor] = await Promise.all([start(), start()]);
    const { accessToken } = await subscribe(doomed);
    const [acknowledged, interrupted] = [makeRows(500), makeRows(500)];
    await doomed.push(accessToken, acknowledged);

    const resume = await holdPushes(database);
    const outcome = outcomeOf(doomed.push(accessToken, interrupted));
    await untilWaiting(database, 1);
    doomed.process.kill('SIGKILL');
    expect(await outcome).toBe('offline');
    await resume();

    const { rows, lastPulledAt } = await pullAll(survivor, accessToken);
    expect(rows).toEqual(acknowledged);
    await survivor.push(accessToken, interrupted);
    expect((await pullAll(survivor, accessToken, lastPulledAt)).rows).toEqual(interrupted);
  });

  test('keeps every push that it acknowledged under load, and no half of another', async () => {
    const [doomed, survivor] = await Promise.all([start(), start()]);
    const { accessToken } = await subscribe(doomed);
    const acknowledged = [];
    let pushes = 0;

    const outcomes = await tally(6, async () => {
      while (pushes < 1000) {
        const push = pushes++;
        await doomed.push(accessToken, makeRows(100, { data: { push } }));
        if (acknowledged.push(push) === 20) doomed.process.kill('SIGKILL');
      }
    });
    expect(outcomes).toEqual({ offline: 6 });

    const { rows } = await pullAll(survivor, accessToken);
    for (let push = 0; push < pushes; push += 1) {
      const stored = rows.filter(({ data }) => data.push === push).length;
      expect(acknowledged.includes(push) ? [100] : [0, 100]).toContain(stored);
    }
  });
});

test('on SIGTERM it takes no new request, finishes the one in flight, and exits', async () => {
  const server = await start();
  const silentConnection = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(silentConnection, 'connect');
  const { account, accessToken } = await subscribe(server);
  const resume = await holdPushes(database);
  const outcome = outcomeOf(server.push(accessToken, makeRows(5)));
  await untilWaiting(database, 1);

  server.process.kill('SIGTERM');
  await until(async () => (await outcomeOf(server.getAccount(accessToken))) === 'offline');
  await resume();

  expect(await outcome).toBe('ok');
  expect(await server.exitCode).toBe(0);
  expect(
    await database.query(`select from records where account_id = '${account.id}'`),
  ).toHaveLength(5);
});

test('it answers 503 while the database is away, and recovers by itself', async () => {
  const line = await startDatabaseLine(database.url);
  const server = await start(line.url);
  const { credentials, accessToken, refreshToken } = await subscribe(server);
  const rows = makeRows(5);

  const resume = await holdPushes(database);
  const interrupted = outcomeOf(server.push(accessToken, rows));
  await untilWaiting(database, 1);
  line.cut();
  expect(await interrupted).toBe('unavailable');
  await resume();

  expect(await refusalOf(fetch(`${server.url}/health`))).toBe('503 unavailable');
  expect(await outcomeOf(server.login(credentials))).toBe('unavailable');
  expect(await outcomeOf(server.refresh(refreshToken))).toBe('unavailable');
  expect(await tally(30, () => server.pull(accessToken, null))).toEqual({ unavailable: 30 });

  line.mend();
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
  expect((await pullAll(server, accessToken)).rows).toEqual([]);
  await server.push(accessToken, rows);
  expect((await pullAll(server, accessToken)).rows).toEqual(rows);
});
