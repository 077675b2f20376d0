import { BACKEND_TIMEOUT_MS } from '@/contract/backend';

import { makeRows, outcomeOf, pullAll, subscribe } from './support/shops';
import { createMemoryBackend } from '../support/backend/memory-backend';

let backend;
let token;
beforeEach(async () => {
  jest.useFakeTimers();
  backend = createMemoryBackend({ pageRows: 2 });
  token = (await subscribe(backend)).accessToken;
});
afterEach(() => jest.useRealTimers());

test.each(['offline', 'unauthorized', 'plan_inactive'])(
  'one call can fail with %s',
  async (error) => {
    backend.addFault({ error });
    expect(await outcomeOf(backend.push(token, makeRows(1)))).toBe(error);
    expect((await pullAll(backend, token)).rows).toEqual([]);
    expect(backend.calls).toEqual(['register', 'push', 'pull']);
  },
);

test('one method can fail until further notice', async () => {
  backend.addFault({ method: 'push', error: 'unavailable', times: Infinity });
  expect(await outcomeOf(backend.push(token, []))).toBe('unavailable');
  expect(await outcomeOf(backend.pull(token, null))).toBe('ok');
  expect(await outcomeOf(backend.push(token, []))).toBe('unavailable');
  backend.clearFaults();
  expect(await outcomeOf(backend.push(token, []))).toBe('ok');
});

test('a push whose reply is lost is stored all the same', async () => {
  const rows = makeRows(3);
  backend.addFault({ error: 'timeout', replyLost: true });
  expect(await outcomeOf(backend.push(token, rows))).toBe('timeout');
  expect(await pullAll(backend, token)).toMatchObject({ rows, pages: { length: 2 } });
});

test.each([
  [2000, 2000, 'ok'],
  [60_000, BACKEND_TIMEOUT_MS, 'timeout'],
])('a call delayed by %i ms ends after %i ms with %s', async (delayMs, endsAfter, outcome) => {
  const ended = jest.fn();
  backend.addFault({ delayMs });
  outcomeOf(backend.getAccount(token)).then(ended);
  await jest.advanceTimersByTimeAsync(endsAfter - 1);
  expect(ended).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(ended).toHaveBeenCalledWith(outcome);
});
