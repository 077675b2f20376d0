import { orderCount } from '@/db/repos/order-lists';
import { readProfile, saveProfile } from '@/db/repos/profile';
import { replacedEditCount } from '@/db/repos/replaced-edits';
import { readLocalState } from '@/db/transaction';

import { createMemoryBackend } from '../support/backend/memory-backend';
import { backupOf, restoreOn } from '../support/files';
import { PROFILE } from '../support/shop';
import { NEIGHBOUR, OWNER, signedInShop, subscribe, syncInTurn } from '../support/synced-shop';

let backend, phone;
const DOLLARS = { ...PROFILE, currency: 'USD' };

beforeEach(async () => {
  backend = await subscribe(createMemoryBackend({ pageRows: 4 }));
  await subscribe(backend, NEIGHBOUR);
  phone = await signedInShop(backend);
  await phone.place();
  await phone.place();
  await syncInTurn(phone);
});

async function ordersIn(login) {
  const fresh = await signedInShop(backend, { login, profile: null });
  await syncInTurn(fresh);
  return fresh.read(orderCount);
}

test("the account's profile wins at a first sync, and the counters rise", async () => {
  const profile = { ...DOLLARS, name: 'Typed later' };
  const other = await signedInShop(backend, { profile, time: Date.now() + 60_000 });
  await syncInTurn(other, phone);
  expect([await other.read(readProfile), await phone.read(readProfile)]).toEqual([
    PROFILE,
    PROFILE,
  ]);
  expect(await other.read(replacedEditCount)).toBe(0);
  expect(await other.read(readLocalState)).toMatchObject({ nextOrderNo: 3, ordersCreatedCount: 2 });
});

test('the currency is locked by the first sync', async () => {
  await expect(phone.write(saveProfile, DOLLARS, { currencyConfirmed: true })).rejects.toThrow(
    'currencyLocked',
  );
});

test('amounts in two currencies are never merged, in either direction', async () => {
  const other = await signedInShop(backend, { profile: DOLLARS });
  await other.place();
  expect(await other.sync()).toBe('accountCurrency');
  expect([await other.read(orderCount), await ordersIn(OWNER)]).toEqual([1, 2]);
});

test('signing out forgets the tokens, offline too, and keeps the records and the queue', async () => {
  await phone.place();
  backend.addFault({ method: 'logout', error: 'offline' });
  await phone.cloud.signOut();
  expect(phone.keychain.size).toBe(0);
  await phone.sync();
  expect([await phone.read(orderCount), await ordersIn(OWNER)]).toEqual([3, 2]);

  await phone.cloud.signIn(OWNER);
  await syncInTurn(phone);
  expect(await ordersIn(OWNER)).toBe(3);
});

test('nothing reaches another account until the owner chooses to copy it in', async () => {
  await phone.cloud.signIn(NEIGHBOUR);
  expect(await phone.sync()).toBe('otherAccount');
  expect(await ordersIn(NEIGHBOUR)).toBe(0);
  await phone.cloud.copyRecordsIn();
  await syncInTurn(phone);
  expect([await ordersIn(NEIGHBOUR), await ordersIn(OWNER)]).toEqual([2, 2]);
});

test('removing the records leaves no tombstones, and keeps the trial count', async () => {
  await phone.cloud.signIn(NEIGHBOUR);
  await phone.cloud.removeRecords();
  await syncInTurn(phone);
  const { local_state: _, sync_state: __, ...tables } = await phone.dump();
  expect(Object.values(tables).flat()).toEqual([]);
  expect((await phone.read(readLocalState)).ordersCreatedCount).toBe(2);
  expect([await ordersIn(NEIGHBOUR), await ordersIn(OWNER)]).toEqual([0, 2]);
});

test('a phone with no shop yet can try one account after another', async () => {
  const other = await signedInShop(backend, { login: NEIGHBOUR, profile: null });
  await syncInTurn(other);
  await other.cloud.signIn(OWNER);
  await syncInTurn(other);
  expect(await other.read(orderCount)).toBe(2);
});

test("one account's half-finished pull never lands in the next", async () => {
  const other = await signedInShop(backend);
  const pull = backend.pull;
  const { mock } = jest.spyOn(backend, 'pull').mockImplementation(async (...args) => {
    const page = await pull(...args);
    if (mock.calls.length === 2) await other.cloud.signIn(NEIGHBOUR);
    return page;
  });
  await other.sync();
  await syncInTurn(other);
  expect((await other.dump()).customers).toEqual([]);
  expect(await ordersIn(NEIGHBOUR)).toBe(0);
});

test('deleting the account keeps the records, ready for a new account', async () => {
  await phone.cloud.deleteAccount();
  expect(await phone.state()).toMatchObject({ userId: null, lastPulledAt: null });
  await expect(backend.login(OWNER)).rejects.toThrow('invalid_credentials');
  await phone.cloud.signIn(NEIGHBOUR);
  await syncInTurn(phone);
  expect(await ordersIn(NEIGHBOUR)).toBe(2);
});

test('a database carried to a new phone without its tokens asks for sign-in', async () => {
  phone.keychain.clear();
  phone.restart();
  expect(await phone.sync()).toBe('unauthorized');
});

test("a shop with its own name and orders joins an account's shop only on the owner's word", async () => {
  const other = await signedInShop(backend, { profile: { ...PROFILE, name: 'Sita Sarees' } });
  await other.place();
  expect(await other.sync()).toBe('otherShop');
  expect([await other.read(orderCount), await ordersIn(OWNER)]).toEqual([1, 2]);
  await other.cloud.copyRecordsIn();
  await syncInTurn(other);
  expect(await ordersIn(OWNER)).toBe(3);
});

test('a profile that was given up, and returns from a backup, buries no later edit', async () => {
  const ahead = await signedInShop(backend, { time: Date.now() + 86_400_000 });
  const oldBackup = await backupOf(ahead);
  await syncInTurn(ahead);
  await ahead.write(saveProfile, { ...PROFILE, bankDetails: 'Sample Bank' });
  await restoreOn(phone, oldBackup);
  await syncInTurn(ahead, phone, ahead);
  expect(await ahead.read(replacedEditCount)).toBe(1);
});
