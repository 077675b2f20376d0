import { randomUUID } from 'node:crypto';

import { jsonBytes } from '@/contract/api';
import { orderCount } from '@/db/repos/order-lists';
import { moveOrder } from '@/db/repos/orders';
import { setAsidePage } from '@/db/repos/set-aside';
import { syncAfterChanges } from '@/sync/after-changes';
import { httpsBackend } from '@/sync/http-backend';

import { createMemoryBackend } from '../support/backend/memory-backend';
import { buyer, EVERYTHING, line } from '../support/shop';
import { OWNER, signedInShop, subscribe, SUBSCRIBED, syncInTurn } from '../support/synced-shop';

let backend, phone;

beforeEach(async () => {
  backend = await subscribe(createMemoryBackend({ pageRows: 300 }));
  phone = await signedInShop(backend);
  await syncInTurn(phone);
  backend.calls.length = 0;
});
afterEach(() => jest.useRealTimers());

const newPhone = () => signedInShop(backend, { profile: null });
const longLines = (count) => Array.from({ length: count }, () => line('க'.repeat(200), 1, 10));
const watchPushes = () => {
  const { mock } = jest.spyOn(backend, 'push');
  return () => mock.calls.map(([, rows]) => rows);
};

async function plantOnServer(changes) {
  const { accessToken } = await backend.login(OWNER);
  const stamp = { updatedAt: 1, deviceId: randomUUID(), seen: {}, deleted: false };
  const row = { type: 'item', id: randomUUID(), format: 1, ...stamp, data: {}, ...changes };
  await backend.push(accessToken, [row]);
}

test('a sync is pull, push, pull, and only a pull when nothing is waiting', async () => {
  await phone.place();
  await syncInTurn(phone, phone);
  expect(backend.calls).toEqual(['pull', 'push', 'pull', 'pull']);
  expect(await phone.pending()).toBe(0);
});

test('syncs asked for together run once', async () => {
  await Promise.all([phone.sync(), phone.sync(), phone.cloud.syncUnlessStopped()]);
  expect(backend.calls).toEqual(['pull']);
});

test('a call that takes 15 seconds keeps the queue and sets lastError', async () => {
  jest.useFakeTimers();
  await phone.place();
  backend.addFault({ method: 'push', delayMs: 15_000 });
  const syncing = phone.sync();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await syncing).toBe('timeout');
  expect(await phone.state()).toMatchObject({ lastError: 'timeout', hasWaiting: true });
});

test('after an unreachable server, only Sync now tries again', async () => {
  await phone.place();
  backend.addFault({ error: 'offline' });
  expect(await phone.sync()).toBe('offline');
  phone.restart();
  await phone.cloud.syncUnlessStopped();
  expect(backend.calls).toEqual(['pull']);
  await syncInTurn(phone);
  expect(await phone.state()).toMatchObject({ lastError: null, hasWaiting: false });
});

test('a push that was acknowledged leaves the queue only when a pull returns it', async () => {
  await phone.place();
  const push = backend.push;
  jest.spyOn(backend, 'push').mockImplementationOnce((...args) => {
    backend.addFault({ method: 'pull', error: 'offline' });
    return push(...args);
  });
  await phone.sync();
  expect(await phone.pending()).toBe(4);
});

test('a 401 gets one refresh, whose tokens outlive the app', async () => {
  await backend.expireAccessTokens();
  await syncInTurn(phone);
  phone.restart();
  await syncInTurn(phone);
  expect(backend.calls).toEqual(['pull', 'refresh', 'pull', 'pull']);
});

test('a second 401 asks for sign-in, after which the queue goes through', async () => {
  await phone.place();
  backend.addFault({ method: 'pull', error: 'unauthorized', times: 2 });
  expect(await phone.sync()).toBe('unauthorized');
  expect(backend.calls).toEqual(['pull', 'refresh', 'pull']);
  await phone.cloud.signIn(OWNER);
  await syncInTurn(phone);
  expect(await phone.pending()).toBe(0);
});

test('a refresh whose reply is lost signs nobody out', async () => {
  await backend.expireAccessTokens();
  backend.addFault({ method: 'refresh', error: 'timeout', replyLost: true });
  expect(await phone.sync()).toBe('timeout');
  await syncInTurn(phone);
});

test('a lapsed plan stops syncing and keeps the records, and renewing starts it again', async () => {
  const id = await phone.place();
  await backend.setPlan(OWNER.email, { cloudExpiresAt: 1 });
  expect(await phone.sync()).toBe('plan_inactive');
  expect(phone.accountsHeard.at(-1).cloudExpiresAt).toBe(1);
  expect(await phone.order(id)).not.toBeNull();

  await backend.setPlan(OWNER.email, SUBSCRIBED);
  await phone.cloud.checkAccount();
  await phone.cloud.syncUnlessStopped();
  expect(await phone.state()).toMatchObject({ lastError: null, hasWaiting: false });
});

test('Sync now after a renewal refreshes the cached plan', async () => {
  await backend.setPlan(OWNER.email, { cloudExpiresAt: 1 });
  await phone.sync();
  await backend.setPlan(OWNER.email, SUBSCRIBED);
  await phone.sync();
  expect(phone.accountsHeard.at(-1)).toMatchObject(SUBSCRIBED);
});

test('once synced, a phone whose clock is a year slow still wins with the later edit', async () => {
  const id = await phone.place();
  const slow = await signedInShop(backend, { profile: null, time: Date.now() - 365 * 86_400_000 });
  await syncInTurn(phone, slow);
  await phone.write(moveOrder, id, 'New', 'Processing');
  await phone.write(moveOrder, id, 'Processing', 'Delivered');
  slow.clock.time += 3_600_000;
  await slow.write(moveOrder, id, 'New', 'Processing');
  await syncInTurn(phone, slow, phone);
  expect((await phone.order(id)).status).toBe('Processing');
});

test('a push holds at most 256 KB, parents first, and never part of an order', async () => {
  for (let order = 0; order < 8; order++) {
    await phone.place({ buyer: buyer(`Buyer ${order}`), lines: longLines(90), advance: 100 });
  }
  const pushes = watchPushes();
  await syncInTurn(phone);

  expect(pushes().length).toBeGreaterThan(2);
  expect(pushes()[0].slice(0, 8)).toMatchObject(Array(8).fill({ type: 'customer' }));
  for (const rows of pushes()) {
    expect(jsonBytes({ rows })).toBeLessThanOrEqual(256 * 1024);
    const parts = rows.filter(({ type }) => type !== 'customer');
    expect(parts).toHaveLength(93 * parts.filter(({ type }) => type === 'order').length);
  }
});

test('after a timeout, pushes are smaller', async () => {
  for (let order = 0; order < 20; order++) await phone.place({ lines: longLines(20) });
  const pushes = watchPushes();
  backend.addFault({ method: 'push', error: 'timeout' });
  await phone.sync();
  await syncInTurn(phone);
  const [first, ...later] = pushes().map((rows) => jsonBytes({ rows }));
  expect(first).toBeGreaterThan(200 * 1024);
  expect(Math.max(...later)).toBeLessThanOrEqual(64 * 1024);
});

test('an interrupted pull shows nothing, resumes where it was, and is applied with progress', async () => {
  for (let order = 0; order < 6; order++) await phone.place({ lines: longLines(190) });
  await syncInTurn(phone);
  const other = await newPhone();
  const pull = backend.pull;
  const { mock } = jest.spyOn(backend, 'pull').mockImplementation((...args) => {
    if (mock.calls.length === 3) backend.addFault({ error: 'offline' });
    return pull(...args);
  });
  expect(await other.sync()).toBe('offline');
  expect(await other.read(orderCount)).toBe(0);

  other.restart();
  await syncInTurn(other);
  expect(await other.read(orderCount)).toBe(6);
  expect(mock.calls.filter(([, since]) => since === null)).toHaveLength(1);
  expect(other.activities).toContainEqual({ step: 'applying', share: 600 / 1154 });
});

test('an everyday sync never holds the app', async () => {
  await phone.place();
  await syncInTurn(phone);
  expect(phone.activities.filter((activity) => activity?.step === 'applying')).toEqual([]);
});

test('an order saved while a pull is being applied is stored, and so is the pull', async () => {
  const other = await newPhone();
  await syncInTurn(other);
  await phone.place();
  await syncInTurn(phone);

  let saving;
  const query = other.connection.query;
  jest.spyOn(other.connection, 'query').mockImplementation((sql, params) => {
    if (sql.includes('insert into "orders"')) saving ??= other.place();
    return query(sql, params);
  });
  await syncInTurn(other);
  expect((await other.order(await saving)).number).toBe(2);
  expect(await other.read(orderCount)).toBe(2);
});

test('a server restored from a backup is given back what it lost', async () => {
  const restore = await backend.backUp();
  const id = await phone.place();
  await syncInTurn(phone);
  await restore();
  await syncInTurn(phone);
  const other = await newPhone();
  await syncInTurn(other);
  expect(await other.order(id)).toEqual(await phone.order(id));
});

test('an unreadable row is set aside, and blocks no other', async () => {
  await plantOnServer({ data: { name: 'Odd', defaultPrice: 'free' } });
  const id = await phone.place();
  const other = await newPhone();
  await syncInTurn(phone, other, other);
  expect(await other.order(id)).not.toBeNull();
  expect(await other.read(setAsidePage, EVERYTHING)).toMatchObject([
    { reason: 'unreadable', row: { data: { name: 'Odd' } } },
  ]);
});

test('a refused row is set aside, and goes through once the server takes it', async () => {
  await phone.place();
  const push = backend.push;
  jest.spyOn(backend, 'push').mockImplementationOnce((token, [first, ...rest]) => {
    return push(token, [{ ...first, format: 0 }, ...rest]);
  });
  await syncInTurn(phone);
  expect(await phone.state()).toMatchObject({ setAsideCount: 1, hasWaiting: false });
  await syncInTurn(phone);
  expect(await phone.state()).toMatchObject({ setAsideCount: 0, hasWaiting: false });
});

test('a newer format stops the sync and changes nothing', async () => {
  const other = await newPhone();
  await syncInTurn(other);
  await phone.place();
  await syncInTurn(phone);
  await plantOnServer({ format: 2 });
  const before = await other.dump();
  expect(await other.sync()).toBe('updateToSync');
  expect({ ...(await other.dump()), sync_state: before.sync_state }).toEqual(before);
});

test('changes made here start one sync a few seconds later, and pulled ones start none', async () => {
  jest.useFakeTimers();
  const other = await newPhone();
  const [here, there] = [jest.fn(), jest.fn()];
  syncAfterChanges(phone.book, here);
  syncAfterChanges(other.book, there);
  await phone.pay(await phone.place(), 100);
  expect(here).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(5000);
  await syncInTurn(phone, other);
  await jest.advanceTimersByTimeAsync(5000);
  expect([here, there].map(({ mock }) => mock.calls.length)).toEqual([1, 0]);
});

test('a release takes only an https address', () => {
  const refused = [undefined, '', 'http://sync.example.com', 'sync.example.com', 'https://'];
  expect(refused.map((address) => httpsBackend(address))).toEqual(refused.map(() => undefined));
  expect(httpsBackend('https://sync.example.com')).toBeDefined();
});
