import { readConfig } from '../../server/src/config';

const DATABASE_URL = 'postgres://kadebook:s3cret@127.0.0.1/kadebook';
const read = (settings) => readConfig({ DATABASE_URL, ...settings });

test('a database address is enough, and empty settings count as unset', () => {
  expect(read({ HOST: '', SMTP_URL: '' })).toEqual({
    databaseUrl: DATABASE_URL,
    poolSize: 10,
    host: '127.0.0.1',
    port: 3000,
    logLevel: 'info',
  });
});

test.each([
  [{ HOST: '::1' }, '::1'],
  [{ TLS_PROXY: '127.0.0.1, ::1' }, '127.0.0.1'],
  [{ TLS_PROXY: '127.0.0.1', HOST: '0.0.0.0' }, '0.0.0.0'],
  [{ TLS_PROXY: '192.0.2.0/24' }, '0.0.0.0'],
  [{ TLS_PROXY: '192.0.2.1', HOST: '192.0.2.2' }, '192.0.2.2'],
])('with %j it would listen on %s', (settings, host) => {
  expect(read(settings).host).toBe(host);
});

test.each([
  ['smtp://mail.example.test', true],
  ['smtp://127.0.0.1.example.test', true],
  ['smtp://localhost:25', false],
  ['smtp://[::1]:25', false],
])('mail to %s needs encryption: %s', (SMTP_URL, requireTLS) => {
  expect(read({ SMTP_URL, MAIL_FROM: 'help@example.test' }).smtp).toMatchObject({ requireTLS });
});

test.each([
  [{ DATABASE_URL: undefined }, /^DATABASE_URL must be PostgreSQL's address/],
  [{ DATABASE_URL: 'mysql://root:s3cret@127.0.0.1' }, /^DATABASE_URL must be/],
  [{ PORT: 'http' }, /^PORT must be a whole number from 0 to 65535$/],
  [{ PORT: '65536' }, /^PORT must be/],
  [{ DATABASE_POOL_SIZE: '0' }, /^DATABASE_POOL_SIZE must be/],
  [{ HOST: '0.0.0.0' }, /^HOST must be a loopback address unless/],
  [{ HOST: '::' }, /^HOST must be a loopback address unless/],
  [{ HOST: 'example.test' }, /^HOST must be an IP address$/],
  [{ TLS_PROXY: 'true' }, /^TLS_PROXY must list the proxy's addresses/],
  [{ TLS_PROXY: '0.0.0.0/0' }, /^TLS_PROXY must list/],
  [{ TLS_KEY_FILE: __filename }, /must be set together$/],
  [
    { TLS_CERT_FILE: __filename, TLS_KEY_FILE: __filename },
    /must be a PEM certificate and its key/,
  ],
  [{ TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'missing.pem' }, /ENOENT/],
  [{ SMTP_URL: 'smtps://me:s3cret@mail.example.test' }, /^SMTP_URL and MAIL_FROM must be set/],
  [{ SMTP_URL: 'me:s3cret@mail.example.test' }, /^SMTP_URL must be/],
  [{ REQUESTS_PER_MINUTE: '0' }, /^REQUESTS_PER_MINUTE must be/],
  [{ LOG_LEVEL: 'loud' }, /^LOG_LEVEL must be/],
])('%j is refused in one line that quotes no password', (settings, message) => {
  expect(() => read(settings)).toThrow(message);
  expect(() => read(settings)).not.toThrow(/s3cret|\n/);
});
