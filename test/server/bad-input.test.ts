import fc from 'fast-check';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { API_ERROR_STATUS, API_LIMITS, jsonBytes } from '@/contract/api';

import { withServer } from './support/hooks';
import { bearer, post, refusalOf } from './support/network';
import { makeRow, makeRows, outcomeOf, pullAll, subscribe } from './support/shops';

const server = withServer();
let token;
let accountId;
beforeEach(async () => {
  const shop = await subscribe(server);
  [token, accountId] = [shop.accessToken, shop.account.id];
});

const send = (path, body, headers = {}) =>
  post(server.url + path, body, { ...bearer(token), ...headers });
const get = (path) => fetch(server.url + path, { headers: bearer(token) });
const storedRows = async () => (await pullAll(server, token)).rows;

const brokenEmoji = Buffer.from('{"rows":["\xf0\x9f\x8d"]}', 'latin1');

test.each([
  ['cut-off JSON', '{"rows":[', '400 invalid_json'],
  ['a bare NUL', '{"rows":["\0"]}', '400 invalid_json'],
  ['three bytes of a four-byte emoji', brokenEmoji, '400 invalid_json'],
  ['nothing', '', '400 invalid_request'],
  ['null', 'null', '400 invalid_request'],
  ['rows that are no list', { rows: {} }, '400 invalid_request'],
  ['400,000 open brackets', '['.repeat(400_000), '400 invalid_json'],
  ['one byte too many', '{"rows":[]}'.padEnd(API_LIMITS.pushBytes + 1), '413 too_large'],
])('a push of %s is refused', async (_name, body, refusal) => {
  expect(await refusalOf(send('/sync/push', body))).toBe(refusal);
});

test.each([
  ['nested 200,000 deep', '['.repeat(200_000) + ']'.repeat(200_000), 'row_too_deep'],
  ['too large to be a number', '1e999', 'invalid_row'],
  ['a number that parsing would round', '9007199254740993', 'invalid_row'],
])('a value that is %s costs only its own row', async (_name, json, error) => {
  const [good, bad] = [makeRow(), makeRow({ data: { value: 'HERE' } })];
  const body = JSON.stringify({ rows: [bad, good] }).replace('"HERE"', json);
  const reply = await (await send('/sync/push', body)).json();
  expect(reply).toEqual({ rejected: [{ type: bad.type, id: bad.id, error }] });
  expect(await storedRows()).toEqual([good]);
});

test.each(['text/plain', 'application/xml', 'nonsense'])('a %s body is refused', async (type) => {
  const reply = send('/sync/push', { rows: [] }, { 'content-type': type });
  expect(await refusalOf(reply)).toBe('415 unsupported_media_type');
});

test('only a push may be large', async () => {
  const body = { email: 'nimal@example.test', password: 'x'.repeat(9000) };
  expect(await refusalOf(send('/auth/login', body))).toBe('413 too_large');
});

test('signing out takes an empty body that calls itself JSON', async () => {
  expect((await send('/auth/logout', '')).status).toBe(204);
});

test.each(['', 'null', '-1', '1.5', '1e3', '%00', '1&since=2', '9'.repeat(16), '9'.repeat(400)])(
  'a pull since "%s" is refused',
  async (since) => {
    expect(await refusalOf(get(`/sync/pull?since=${since}`))).toBe('400 invalid_request');
  },
);

test('an unknown or malformed path gets a code', async () => {
  expect(await refusalOf(get('/orders'))).toBe('404 not_found');
  expect(await refusalOf(get('/sync/push'))).toBe('404 not_found');
  expect(await refusalOf(get('/account%zz'))).toBe('400 invalid_request');
});

test('a request that is not readable as HTTP gets a code', async () => {
  expect(await refusalOf(get(`/sync/pull?since=${'9'.repeat(20_000)}`))).toBe('413 too_large');

  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write('GET /account HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer \0\r\n\r\n');
  expect(await readText(socket)).toMatch(/^HTTP\/1.1 400 .*\r\n\r\n{"error":"invalid_request"}$/s);
});

test('no mix of wrong values in any body is a fault of the server', async () => {
  const paths = ['register', 'login', 'refresh', 'reset/request', 'reset/confirm'].map(
    (name) => `/auth/${name}`,
  );
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('\0', 'password\ud83c', 'nimal@example.test', '12345678', '😀'.repeat(300)),
  );
  const fields = { email: value, password: value, code: value, refreshToken: value, rows: value };
  const body = fc.oneof(fc.record(fields, { requiredKeys: [] }), value);

  const property = fc.asyncProperty(
    fc.constantFrom(...paths, '/sync/push'),
    body,
    async (path, sent) => {
      const reply = await send(path, JSON.stringify(sent));
      const text = await reply.text();
      expect(reply.status).toBeLessThan(500);
      if (!reply.ok) expect(API_ERROR_STATUS[JSON.parse(text).error]).toBe(reply.status);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 200 });
});

test('a full account takes no push that grows it, and loses nothing', async () => {
  const [first, second, third] = makeRows(3);
  const nearlyFull = API_LIMITS.accountBytes - jsonBytes(first) - jsonBytes(second);
  await server.database.query(
    `update accounts set stored_bytes = ${nearlyFull} where id = '${accountId}'`,
  );

  await server.push(token, [first]);
  expect(await outcomeOf(server.push(token, [second, third]))).toBe('storage_full');
  expect(await storedRows()).toEqual([first]);

  const editOfSameSize = { ...first, updatedAt: first.updatedAt + 1 };
  await server.push(token, [second]);
  await server.push(token, [second, editOfSameSize]);
  expect(await outcomeOf(server.push(token, [third]))).toBe('storage_full');
  expect(await storedRows()).toEqual([second, editOfSameSize]);
});

test('a pulled page is compressed, and no cache may keep it', async () => {
  await server.push(token, makeRows(20));
  const { headers } = await get('/sync/pull');
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toBe('no-store');
});
