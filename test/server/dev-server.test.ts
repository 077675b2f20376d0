import { createHttpBackend } from '@/sync/http-backend';

import { nameScratchDatabase } from './support/database';
import { bearer, post, refusalOf, startDatabaseLine } from './support/network';
import { ROOT, runNode } from './support/release';
import { startScratchDevServer } from './support/scratch-server';
import { DAY_MS, makeRows, outcomeOf, pullAll, signUp } from './support/shops';
import { urlOfDatabase } from '../../dev/server/databases';
import { startDevServer } from '../../dev/server/start';
import { TEST_PASSWORD } from '../../dev/server/test-logins';

const PREVIEW = 'http://localhost:8081';
const database = nameScratchDatabase();
let app;
let backend;

async function start() {
  app = await startDevServer({ databaseName: database.name, port: 0 });
  backend = createHttpBackend(app.listeningOrigin);
}
beforeAll(start);
afterEach(() => jest.restoreAllMocks());
afterAll(async () => {
  await app.close();
  await database.drop();
});

const tokenOf = async (email) =>
  (await backend.login({ email, password: TEST_PASSWORD })).accessToken;

test.each([
  ['cloud@kadebook.test', 'ok'],
  ['lapsed@kadebook.test', 'plan_inactive'],
  ['free@kadebook.test', 'plan_inactive'],
])('%s signs in, and syncing gives %s', async (email, outcome) => {
  expect(await outcomeOf(backend.pull(await tokenOf(email), null))).toBe(outcome);
});

test('it keeps to loopback, and keeps its rows from one start to the next', async () => {
  const [token, rows] = [await tokenOf('cloud@kadebook.test'), makeRows(2)];
  await backend.push(token, rows);
  await app.close();
  await start();
  expect(app.addresses()).toMatchObject([{ address: '127.0.0.1' }]);
  expect((await pullAll(backend, token)).rows).toEqual(rows);
});

test('the plan route changes what it is given, for the signed-in account alone', async () => {
  const [buyer, neighbour] = [await signUp(backend), await signUp(backend)];
  const route = `${app.listeningOrigin}/dev/plan`;
  const cloudExpiresAt = Date.now() + DAY_MS;
  await post(route, { proUnlocked: true }, bearer(buyer.accessToken));
  await post(route, { cloudExpiresAt }, bearer(buyer.accessToken));

  expect(await backend.getAccount(buyer.accessToken)).toMatchObject({
    proUnlocked: true,
    cloudExpiresAt,
  });
  expect(await backend.getAccount(neighbour.accessToken)).toEqual(neighbour.account);
  expect(await refusalOf(post(route, { proUnlocked: true }))).toBe('401 unauthorized');
  expect(await refusalOf(post(route, {}, bearer(buyer.accessToken)))).toBe('400 invalid_request');
});

test('mail goes to the console', async () => {
  const log = jest.spyOn(console, 'log').mockImplementation();
  await backend.requestPasswordReset('free@kadebook.test');
  expect(log).toHaveBeenCalledWith(
    expect.stringMatching(/^Mail to free@kadebook.test: .*\n\d{8}\n/),
  );
});

test('the preview may call it and read its refusals, and other sites may not', async () => {
  const ask = (method, origin) =>
    app.inject({
      method,
      url: '/account',
      headers: { origin, 'access-control-request-method': 'DELETE' },
    });
  const allowed = { 'access-control-allow-origin': PREVIEW };
  expect(await ask('OPTIONS', PREVIEW)).toMatchObject({
    statusCode: 204,
    headers: { ...allowed, 'access-control-allow-methods': 'GET, POST, DELETE' },
  });
  expect(await ask('DELETE', PREVIEW)).toMatchObject({ statusCode: 401, headers: allowed });
  const { headers } = await ask('OPTIONS', 'http://localhost:8081.example.test');
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

test('it never uses the database that DATABASE_URL names', () => {
  const host = 'postgres://owner:pass@db.example.test:6543';
  const DATABASE_URL = `${host}/kadebook?sslmode=verify-full&dbname=kadebook`;
  jest.replaceProperty(process, 'env', { DATABASE_URL });
  expect(urlOfDatabase('kadebook_dev')).toBe(`${host}/kadebook_dev?sslmode=verify-full`);
});

test('a scratch one serves a preview on any local port, keeps its mail, and leaves no database', async () => {
  const server = await startScratchDevServer();
  try {
    const [email, origin] = ['free@kadebook.test', 'http://127.0.0.1:49152'];
    const reply = await post(`${server.url}/auth/reset/request`, { email }, { origin });
    expect(reply.headers.get('access-control-allow-origin')).toBe(origin);
    expect(server.lastResetCode(email)).toMatch(/^\d{8}$/);
  } finally {
    await server.stop();
  }
  const { name } = server.database;
  expect(await database.query(`select from pg_database where datname = '${name}'`)).toEqual([]);
});

test('without PostgreSQL it says so in one line, and does not fail the command', async () => {
  const line = await startDatabaseLine(database.url);
  line.cut();
  const program = runNode(ROOT, ['--import=tsx', 'dev/server.ts'], { DATABASE_URL: line.url });
  expect(await program.exitCode).toBe(0);
  expect(program.output()).toMatch(
    /^The app runs without accounts and sync. PostgreSQL is not available: .+\n$/,
  );
});
