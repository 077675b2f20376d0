import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

import { withDatabase, withRelease } from './support/hooks';
import { until } from './support/locks';
import { bearer, listenOnLoopback, post, refusalOf, startDatabaseLine } from './support/network';
import { addressOnceListening, ROOT, runNode } from './support/release';
import { clientOf } from './support/scratch-server';
import { makeRows, outcomeOf, PASSWORD, signUp, subscribe, tally } from './support/shops';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/server/test-logins';

const release = withRelease();
const database = withDatabase();
const inRelease = (file) => path.join(release.folder, file);

beforeAll(() => {
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1';
  const names = '-subj /CN=localhost -addext subjectAltName=IP:127.0.0.1';
  const args = `${request} ${names} -keyout key.pem -out cert.pem`.split(' ');
  execFileSync('openssl', args, { cwd: release.folder, stdio: 'pipe' });
});

async function start(settings = {}) {
  const server = await release.startServer({ DATABASE_URL: database.url, ...settings });
  return { ...server, ...clientOf(server.url, database) };
}

async function outputOnceStopped(server) {
  server.process.kill('SIGTERM');
  expect(await server.exitCode).toBe(0);
  return server.output();
}

test('it has no dev route, no test login and no door for a browser', async () => {
  const server = await start();
  expect(await database.query('select from accounts')).toEqual([]);
  for (const email of Object.keys(TEST_LOGINS)) {
    expect(await outcomeOf(server.login({ email, password: TEST_PASSWORD }))).toBe(
      'invalid_credentials',
    );
  }

  const headers = {
    ...bearer((await signUp(server)).accessToken),
    origin: 'http://localhost:8081',
  };
  const reply = await post(`${server.url}/dev/plan`, { proUnlocked: true }, headers);
  expect(await refusalOf(reply)).toBe('404 not_found');
  expect(reply.headers.has('access-control-allow-origin')).toBe(false);

  const code = readFileSync(inRelease('main.js'), 'utf8');
  expect(
    ['/dev/plan', 'kadebook.test', TEST_PASSWORD].filter((word) => code.includes(word)),
  ).toEqual([]);
});

test('its one dependency is the password hasher, at an exact version', () => {
  const { dependencies } = JSON.parse(readFileSync(inRelease('package.json'), 'utf8'));
  expect(dependencies).toEqual({ '@node-rs/argon2': expect.stringMatching(/^[\d.]+$/) });
});

test('it also runs from the checkout, on loopback', async () => {
  const settings = { DATABASE_URL: database.url, PORT: '0' };
  const server = runNode(ROOT, ['--import=tsx', 'server/src/main.ts'], settings);
  const url = await addressOnceListening(server);
  const health = await fetch(`${url}/health`).finally(() => outputOnceStopped(server));
  expect([new URL(url).hostname, health.status]).toEqual(['127.0.0.1', 200]);
});

test('given a certificate, it speaks HTTPS', async () => {
  const { url } = await start({
    TLS_CERT_FILE: 'cert.pem',
    TLS_KEY_FILE: 'key.pem',
    HOST: '127.0.0.1',
  });
  const [reply] = await once(
    get(`${url}/health`, { ca: readFileSync(inRelease('cert.pem')) }),
    'response',
  );
  expect(await text(reply)).toBe('{"status":"ok"}');
});

test('a flood from one account is refused, and holds up neither others nor health checks', async () => {
  const server = await start({ REQUESTS_PER_MINUTE: '3' });
  const [flooder, neighbour] = [await signUp(server), await signUp(server)];
  expect(await tally(5, () => server.getAccount(flooder.accessToken))).toEqual({
    ok: 3,
    too_many_requests: 2,
  });
  expect(await outcomeOf(server.getAccount(neighbour.accessToken))).toBe('ok');
  for (let check = 0; check < 5; check += 1) {
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
  }
});

test('whatever keeps it from starting is said in one line', async () => {
  const line = await startDatabaseLine(database.url);
  line.cut();
  const takenPort = new URL((await start()).url).port;

  for (const [settings, reason] of [
    [{}, 'DATABASE_URL must be'],
    [{ DATABASE_URL: line.url }, 'PostgreSQL is not available'],
    [{ DATABASE_URL: database.url.replace(database.name, `${database.name}x`) }, 'does not exist'],
    [{ DATABASE_URL: database.url, PORT: takenPort }, 'address already in use'],
  ]) {
    const server = release.run('main.js', [], settings);
    expect(await server.exitCode).toBe(1);
    expect(server.output()).toMatch(
      new RegExp(`^The Kadebook server did not start. .*${reason}.*\n$`),
    );
  }
});

test('its log holds no secret and no record, even when a query fails', async () => {
  const server = await start();
  const { email, accessToken, refreshToken } = await subscribe(server);
  const rows = (name) => makeRows(1, { data: { name } });
  await server.push(accessToken, rows('Sample Cakes'));
  await server.refresh(refreshToken);
  await post(`${server.url}/auth/login`, `{"password": ${PASSWORD}`);
  await fetch(`${server.url}/${accessToken}?email=${email}`);
  await fetch(`${server.url}/%zz?email=${email}`);

  await database.query(`alter table records add check (data not like '%Refused Cakes%')`);
  expect(await outcomeOf(server.push(accessToken, rows('Refused Cakes')))).toBe('internal');

  const log = await outputOnceStopped(server);
  expect(log).toContain('"route":"/sync/push","status":200');
  expect(log).toContain('violates check constraint');
  for (const secret of [email, 'kiribath', accessToken, refreshToken, 'Cakes']) {
    expect(log).not.toContain(secret);
  }
});

describe('with a mail server', () => {
  let smtp;
  afterEach(() => new Promise((closed) => smtp.close(closed)));

  async function startWithMail(handlers) {
    smtp = new SMTPServer({
      cert: readFileSync(inRelease('cert.pem')),
      key: readFileSync(inRelease('key.pem')),
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, done) =>
        done(null, { user: `${username} ${password}` }),
      ...handlers,
    });
    return start({
      SMTP_URL: `smtp://kadebook:p%40ss@127.0.0.1:${await listenOnLoopback(smtp.server)}`,
      MAIL_FROM: 'Kadebook <help@example.test>',
      NODE_EXTRA_CA_CERTS: 'cert.pem',
    });
  }

  test('the mailed code resets the password, and stays out of the log', async () => {
    let mail;
    const server = await startWithMail({
      async onData(stream, { secure, user, envelope }, done) {
        const code = Buffer.from((await text(stream)).split('\r\n\r\n')[1], 'base64')
          .toString()
          .slice(0, 8);
        mail = {
          secure,
          user,
          from: envelope.mailFrom.address,
          to: envelope.rcptTo[0].address,
          code,
        };
        done();
      },
    });
    const { email } = await signUp(server);
    await server.requestPasswordReset(email);
    await until(() => mail);
    expect(mail).toMatchObject({
      secure: true,
      user: 'kadebook p@ss',
      from: 'help@example.test',
      to: email,
    });

    const credentials = { email, password: 'a brand new password' };
    await server.confirmPasswordReset({ ...credentials, code: mail.code });
    expect(await outcomeOf(server.login(credentials))).toBe('ok');
    expect(await outputOnceStopped(server)).not.toContain(mail.code);
  });

  test('refused mail shows in the log, without its recipient, and not in the reply', async () => {
    const server = await startWithMail({
      onRcptTo: ({ address }, _session, done) => done(new Error(`No mailbox ${address}`)),
    });
    const { email } = await signUp(server);
    expect(await outcomeOf(server.requestPasswordReset(email))).toBe('ok');
    const log = await outputOnceStopped(server);
    expect(log).toContain('"responseCode":550,"msg":"mail was not sent"');
    expect(log).not.toContain(email);
  });
});
