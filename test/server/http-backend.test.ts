import { once } from 'node:events';
import { createServer } from 'node:http';

import { BACKEND_TIMEOUT_MS } from '@/contract/backend';
import { createHttpBackend } from '@/sync/http-backend';

import { listenOnLoopback } from './support/network';
import { makeRow, outcomeOf } from './support/shops';

const server = createServer();
let backend;
beforeAll(async () => {
  backend = createHttpBackend(`http://127.0.0.1:${await listenOnLoopback(server)}/api/`);
});
afterEach(() => jest.useRealTimers());
afterAll(() => server.close().closeAllConnections());

const answerWith = (status, body) =>
  server.once('request', (_request, response) => response.writeHead(status).end(body));

test.each([
  ["a Wi-Fi portal's page", 200, '<html>Sign in to Wi-Fi</html>', 'bad_reply'],
  ["a Wi-Fi portal's 401", 401, '{"error":"Unauthorized"}', 'bad_reply'],
  ["a firewall's 403", 403, 'Forbidden', 'bad_reply'],
  ['JSON of another shape', 200, '{}', 'bad_reply'],
  ["a proxy's 502", 502, 'Bad Gateway', 'unavailable'],
])('%s is taken for neither success nor a refusal', async (_name, status, body, code) => {
  answerWith(status, body);
  expect(await outcomeOf(backend.push('token', [makeRow()]))).toBe(code);
  answerWith(status, body);
  expect(await outcomeOf(backend.deleteAccount('token'))).toBe(code);
});

test('a dropped connection is offline', async () => {
  server.once('request', (request) => request.socket.destroy());
  expect(await outcomeOf(backend.getAccount('token'))).toBe('offline');
});

test.each([
  ['never starts', () => {}],
  ['stops halfway', (response) => new Promise((sent) => response.write('{"rows":[', sent))],
])('a reply that %s times out after 15 seconds', async (_name, stall) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const outcome = outcomeOf(backend.pull('token', 12));
  const [request, response] = await once(server, 'request');
  expect(request.url).toBe('/api/sync/pull?since=12');
  await stall(response);
  await jest.advanceTimersByTimeAsync(BACKEND_TIMEOUT_MS);
  expect(await outcome).toBe('timeout');
});

test('a partial body that resolves after the abort is a timeout', async () => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async (_url, { signal }) => ({
    status: 200,
    text: () => once(signal, 'abort').then(() => '{"rows":['),
  }));
  const outcome = outcomeOf(backend.pull('token', 12));
  await jest.advanceTimersByTimeAsync(BACKEND_TIMEOUT_MS);
  expect(await outcome).toBe('timeout');
});

test('a page is readable with a type of row from a later release in it', async () => {
  const page = {
    rows: [makeRow({ type: 'expense' })],
    lastPulledAt: 1,
    hasMore: false,
    serverTime: 1,
  };
  answerWith(200, JSON.stringify(page));
  expect(await backend.pull('token', null)).toEqual(page);
});
