import { withServer } from './support/hooks';
import { post, refusalOf } from './support/network';
import { newEmail, outcomeOf, PASSWORD, signUp, tally } from './support/shops';
import { fingerprint } from '../../server/src/accounts/secrets';

const server = withServer({ proxies: ['127.0.0.1'] });

const guess = (email) => server.login({ email, password: 'a wrong guess' });
const setCount = (subject, count) =>
  server.database.query(
    `update attempts set count = ${count} where subject_hash = '${fingerprint(subject)}'`,
  );

test('after ten wrong passwords sign-in waits, while phones that are signed in go on', async () => {
  const { email, credentials, refreshToken } = await signUp(server);
  expect(await tally(13, () => guess(email))).toEqual({
    invalid_credentials: 10,
    too_many_requests: 3,
  });

  const refused = await post(`${server.url}/auth/login`, credentials);
  expect(await refusalOf(refused)).toBe('429 too_many_requests');
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await outcomeOf(server.refresh(refreshToken))).toBe('ok');

  await server.database.query('update attempts set expires_at = now()');
  expect(await outcomeOf(server.login(credentials))).toBe('ok');
});

test('an unknown email is throttled alike, and can still register', async () => {
  const credentials = { email: newEmail(), password: PASSWORD };
  await guess(credentials.email).catch(() => setCount(credentials.email, 10));
  expect(await outcomeOf(guess(credentials.email))).toBe('too_many_requests');
  await server.register(credentials);
  expect(await outcomeOf(server.login(credentials))).toBe('ok');
});

test('signing in, or resetting the password, forgives the wrong guesses', async () => {
  const { email, credentials } = await signUp(server);
  await guess(email).catch(() => setCount(email, 9));
  await server.login(credentials);
  expect(await outcomeOf(guess(email))).toBe('invalid_credentials');

  await setCount(email, 10);
  await server.requestPasswordReset(email);
  await server.confirmPasswordReset({ ...credentials, code: server.lastResetCode(email) });
  expect(await outcomeOf(server.login(credentials))).toBe('ok');
});

test('a code gets ten guesses, and a new code brings no more', async () => {
  const { email, credentials } = await signUp(server);
  const confirm = (code) => server.confirmPasswordReset({ ...credentials, code });
  await server.requestPasswordReset(email);
  const wrong = server.lastResetCode(email).replace(/^\d/, (digit) => String((+digit + 1) % 10));
  expect(await tally(12, () => confirm(wrong))).toEqual({ invalid_code: 10, too_many_requests: 2 });

  await server.requestPasswordReset(email);
  expect(await outcomeOf(confirm(server.lastResetCode(email)))).toBe('too_many_requests');
});

test('an inbox gets five reset mails an hour', async () => {
  const { email } = await signUp(server);
  expect(await tally(7, () => server.requestPasswordReset(email))).toEqual({
    ok: 5,
    too_many_requests: 2,
  });
  expect(server.mails.filter(({ to }) => to === email)).toHaveLength(5);
});

test('an account cannot pile up tokens by refreshing', async () => {
  const { email, refreshToken } = await signUp(server);
  await server.refresh(refreshToken);
  await setCount(email, 299);
  expect(await tally(2, () => server.refresh(refreshToken))).toEqual({
    ok: 1,
    too_many_requests: 1,
  });
});

describe('by address', () => {
  const loginFrom = (forwardedFor, remoteAddress = '127.0.0.1') =>
    server.app
      .inject({
        method: 'POST',
        url: '/auth/login',
        remoteAddress,
        headers: { 'x-forwarded-for': forwardedFor },
        body: { email: newEmail(), password: PASSWORD },
      })
      .then((reply) => reply.json().error);

  test.each([
    ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.2'],
    ['2001:db8:0:1::', '2001:db8:0:1:2:3:4:5', '2001:db8:0:2::1'],
  ])('%s gets a thousand tries, shared with %s but not %s', async (address, same, other) => {
    await loginFrom(address);
    await setCount(address, 999);
    expect(await loginFrom(address)).toBe('invalid_credentials');
    expect(await loginFrom(same)).toBe('too_many_requests');
    expect(await loginFrom(other)).toBe('invalid_credentials');
  });

  test('only the proxy is believed about an address', async () => {
    await loginFrom('192.0.2.9');
    await setCount('192.0.2.9', 1000);
    expect(await loginFrom('192.0.2.10, 192.0.2.9')).toBe('too_many_requests');
    expect(await loginFrom('192.0.2.10', '192.0.2.9')).toBe('too_many_requests');
  });

  test.each(['nonsense', 'fe80::1%eth0'])('"%s" for an address is no fault', async (address) => {
    expect(await loginFrom(address)).toBe('invalid_credentials');
  });
});
