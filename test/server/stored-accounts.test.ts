import { withServer } from './support/hooks';
import { holdPushes, holdWritesTo, untilWaiting } from './support/locks';
import { dump } from './support/scratch-server';
import { makeRows, outcomeOf, PASSWORD, signUp, subscribe } from './support/shops';
import { fingerprint } from '../../server/src/accounts/secrets';
import { buildApp } from '../../server/src/app';
import { connectDatabase } from '../../server/src/db/database';
import { sweepExpired } from '../../server/src/db/sweep';

const server = withServer();

async function tracesOf(texts) {
  const everything = await dump(server.database);
  return texts.filter((text) => everything.includes(text));
}

/** Stops `first` inside its transaction, lets `second` queue behind it, and then releases both. */
async function race(hold, first, second) {
  const release = await hold;
  const outcomes = [outcomeOf(first())];
  await untilWaiting(server.database, 1);
  outcomes.push(outcomeOf(second()));
  await untilWaiting(server.database, 2);
  await release();
  return Promise.all(outcomes);
}

test('a route needs sign-in unless it says otherwise', async () => {
  const app = await buildApp({
    database: connectDatabase(server.database.url),
    logLevel: 'silent',
  });
  app.get('/added-later', async () => 'private');
  const { accessToken } = await signUp(server);
  const statusWith = async (authorization) =>
    (await app.inject({ url: '/added-later', headers: { authorization } })).statusCode;

  for (const header of ['', 'Bearer', 'Bearer wrong', accessToken, `Basic ${accessToken}`]) {
    expect(await statusWith(header)).toBe(401);
  }
  expect(await statusWith(`Bearer ${accessToken}`)).toBe(200);
  await app.close();
});

test('passwords, tokens and codes are stored only as hashes', async () => {
  const { email, accessToken, refreshToken } = await signUp(server);
  await server.requestPasswordReset(email);
  const code = server.lastResetCode(email);
  expect(await tracesOf([email, PASSWORD, accessToken, refreshToken, code])).toEqual([email]);

  const argon2id = expect.stringMatching(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  const hashes = await server.database.query(
    `select password_hash, code_hash from accounts join reset_codes on account_id = id where email = '${email}'`,
  );
  expect(hashes).toEqual([{ password_hash: argon2id, code_hash: argon2id }]);
});

test('refresh tokens and codes expire, and are swept away afterwards', async () => {
  const { email, credentials, refreshToken } = await signUp(server);
  await server.requestPasswordReset(email);
  for (const table of ['tokens', 'reset_codes', 'attempts']) {
    await server.database.query(`update ${table} set expires_at = now()`);
  }
  const reset = server.confirmPasswordReset({ ...credentials, code: server.lastResetCode(email) });
  expect(await outcomeOf(reset)).toBe('invalid_code');
  expect(await outcomeOf(server.refresh(refreshToken))).toBe('unauthorized');

  await server.login(credentials);
  await sweepExpired(server.database);
  expect(await server.database.query('select from tokens')).toHaveLength(1);
  expect(await server.database.query('select from reset_codes')).toHaveLength(0);
  expect(await server.database.query('select kind from attempts order by kind')).toEqual([
    { kind: 'address' },
    { kind: 'resetCode' },
  ]);
});

describe('deleting an account', () => {
  test('leaves nothing of it in any table', async () => {
    const { email, account, accessToken, refreshToken } = await subscribe(server);
    await server.push(accessToken, makeRows(3, { data: { name: 'Sample Cakes' } }));
    await server.refresh(refreshToken);
    await server.requestPasswordReset(email);
    await outcomeOf(server.login({ email, password: 'a wrong guess' }));

    const marks = [email, fingerprint(email), account.id, fingerprint(accessToken), 'Sample Cakes'];
    expect(await tracesOf(marks)).toEqual(marks);
    await server.deleteAccount(accessToken);
    expect(await tracesOf(marks)).toEqual([]);
  });

  test('takes the rows of a push that was already writing', async () => {
    const { account, accessToken } = await subscribe(server);
    const outcomes = await race(
      holdPushes(server.database),
      () => server.push(accessToken, makeRows(50)),
      () => server.deleteAccount(accessToken),
    );
    expect(outcomes).toEqual(['ok', 'ok']);
    expect(await tracesOf([account.id])).toEqual([]);
  });

  test('refuses a push that was already let in', async () => {
    const { account, accessToken } = await subscribe(server);
    const outcomes = await race(
      holdWritesTo(server.database, 'attempts'),
      () => server.deleteAccount(accessToken),
      () => server.push(accessToken, makeRows(50)),
    );
    expect(outcomes).toEqual(['ok', 'unauthorized']);
    expect(await tracesOf([account.id])).toEqual([]);
  });
});

test('a refresh that races a sign-out does not outlive it', async () => {
  const { accessToken, refreshToken } = await signUp(server);
  const outcomes = await race(
    holdWritesTo(server.database, 'tokens'),
    () => server.logout(accessToken),
    () => server.refresh(refreshToken),
  );
  expect(outcomes).toEqual(['ok', 'unauthorized']);
});

test('a sign-in with the old password that races a reset does not outlive it', async () => {
  const { email, credentials } = await signUp(server);
  await server.requestPasswordReset(email);
  const reset = { email, code: server.lastResetCode(email), password: 'a brand new password' };
  const outcomes = await race(
    holdWritesTo(server.database, 'tokens'),
    () => server.confirmPasswordReset(reset),
    () => server.login(credentials),
  );
  expect(outcomes).toEqual(['ok', 'invalid_credentials']);
});
