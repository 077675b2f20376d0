import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { checkRows } from '@/contract/push-validation';
import { RECORD_TYPES } from '@/contract/record-types';
import { readCustomer, removeCustomer } from '@/db/repos/customers';
import { ordersPage } from '@/db/repos/order-lists';
import { moveOrder, removeOrder } from '@/db/repos/orders';
import { readProfile, saveProfile } from '@/db/repos/profile';
import { setSyncState } from '@/db/repos/sync-state';
import { readLocalState } from '@/db/transaction';
import { batchesOf } from '@/lib/batches';
import { fromRow, toRow } from '@/lib/envelope';
import { orderLabel } from '@/lib/order-number';

import { anyActions, playOnPaperToo } from '../support/notebook';
import { edit, receive, replacedOn, rowsOf, send, twoPhones } from '../support/rows';
import { EVERYTHING, line, openShop, PROFILE, rupees } from '../support/shop';

const FULL_ORDER = { advance: rupees(500), lines: [line('Cake', 2, 1500, { saveItem: true })] };

describe('the row envelope', () => {
  test('every type of record comes back from its row, which the server accepts', async () => {
    const rows = await rowsOf((await twoPhones(FULL_ORDER)).early);
    expect(rows.map(({ type }) => type)).toEqual(RECORD_TYPES);
    expect(checkRows(rows).rejected).toEqual([]);
    expect(rows.map(fromRow).map(({ type, record }) => toRow(type, record))).toEqual(rows);
    expect(JSON.stringify(rows)).not.toMatch(/nameKey|soundKey|phoneKey|counted/);
  });

  test.each([
    ['payment', { format: 2, extra: 1 }, {}, { reason: 'newerFormat' }],
    ['payment', { type: 'expense' }, {}, { reason: 'unknownType' }],
    ['payment', { updatedAt: '1' }, {}, { reason: 'badEnvelope', field: 'updatedAt' }],
    ['payment', {}, { amount: 10.5 }, { reason: 'badData', field: 'amount' }],
    ['payment', {}, { paidAt: '2027-02-30' }, { reason: 'badData', field: 'paidAt' }],
    ['orderLine', {}, { unitPrice: 99_999_999_999 }, { reason: 'badData', field: 'unitPrice' }],
    ['profile', {}, { currency: 'ZZZ' }, { reason: 'badData', field: 'currency' }],
    ['profile', { id: randomUUID() }, {}, { reason: 'badData', field: 'id' }],
  ])('a spoilt %s row says why it cannot be read (%#)', async (type, envelope, data, fault) => {
    const [row] = await rowsOf((await twoPhones(FULL_ORDER)).early, [type]);
    expect(fromRow({ ...row, ...envelope, data: { ...row.data, ...data } })).toEqual(fault);
  });

  test('an unreadable row blocks no other', async () => {
    const { early, orderId } = await twoPhones();
    const fresh = await openShop({ profile: null });
    const rows = await rowsOf(early);
    expect(await receive(fresh, [null, ...rows])).toMatchObject({
      taken: rows.length,
      unreadable: [{ index: 0, reason: 'badEnvelope' }],
    });
    expect((await fresh.order(orderId)).total).toBe(rupees(3000));
  });
});

describe('two edits of one record', () => {
  test('the later wins on both phones, and the loser is kept where it was made', async () => {
    const { early, late, orderId } = await twoPhones();
    await edit(early, 'order', orderId, { discount: 100 });
    await edit(late, 'order', orderId, { discount: 200 });
    await early.takeQueue();
    expect((await send(early, late)).taken).toBe(0);
    expect((await send(late, early)).taken).toBe(1);

    expect(await rowsOf(early)).toEqual(await rowsOf(late));
    expect((await early.order(orderId)).total).toBe(rupees(2998));
    expect(await replacedOn(early)).toMatchObject([{ id: orderId, data: { discount: 100 } }]);
    expect(await replacedOn(late)).toEqual([]);
  });

  test('on a tie the higher device id wins, whichever comes first in a batch', async () => {
    const { early, late, orderId } = await twoPhones();
    const [row] = await rowsOf(early, ['order']);
    const [low, high] = ['0', 'f'].map((digit) => ({
      ...row,
      updatedAt: row.updatedAt + 1,
      deviceId: digit + row.deviceId.slice(1),
      data: { ...row.data, notes: digit },
    }));
    await receive(early, [low, high]);
    await receive(late, [high, low]);
    for (const phone of [early, late]) expect((await phone.order(orderId)).notes).toBe('f');
  });

  test('an edit made on top of ours replaces nothing', async () => {
    const { early, late, orderId } = await twoPhones();
    await edit(early, 'order', orderId, { discount: 100 });
    await send(early, late);
    await edit(late, 'order', orderId, { discount: 200 });
    await send(late, early);
    expect((await early.order(orderId)).discount).toBe(200);
    expect(await replacedOn(early)).toEqual([]);
  });

  test('doing the same thing on both phones replaces nothing', async () => {
    const { early, late, orderId } = await twoPhones();
    for (const phone of [early, late]) {
      await phone.write(moveOrder, orderId, 'New', 'Processing');
      await phone.write(removeOrder, orderId);
    }
    expect((await send(late, early)).taken).toBe(2);
    expect(await replacedOn(early)).toEqual([]);
  });

  test.each([
    ['backup', 1],
    ['server', 0],
  ])("another phone's edit that came from a %s is kept %i times", async (source, kept) => {
    const { early, late, orderId } = await twoPhones();
    await edit(early, 'order', orderId, { discount: 100 });
    await edit(late, 'order', orderId, { discount: 200 });
    const third = await openShop({ profile: null });
    await send(early, third, { source });
    await send(late, third);
    expect(await replacedOn(third)).toHaveLength(kept);
  });
});

test('a record leaves the queue only when the server returns that version or a later one', async () => {
  const { early, late, orderId, order } = await twoPhones();
  await edit(early, 'order', orderId, { discount: 100 });
  await edit(early, 'customer', order.customerId, { notes: 'Returned as it is' });
  await early.write(moveOrder, orderId, 'New', 'Processing');
  await send(early, late);
  await late.write(moveOrder, orderId, 'Processing', 'Delivered');
  await edit(early, 'order', orderId, { discount: 300 });
  await send(late, early);
  expect(await early.takeQueue()).toEqual(['order']);
});

describe('a profile that is made to win', () => {
  const onboardLater = ({ clock }) =>
    openShop({ profile: { ...PROFILE, name: 'Typed in a hurry' }, time: clock.time + 60_000 });

  test.each([
    ['server', []],
    ['backup', ['profile']],
  ])('from a %s keeps its stamp on a phone that never synced', async (source, queue) => {
    const old = await openShop();
    const fresh = await onboardLater(old);
    await send(old, fresh, { source, profileWins: true });
    expect(await rowsOf(fresh)).toEqual(await rowsOf(old));
    expect(await fresh.takeQueue()).toEqual(queue);
    expect(await replacedOn(fresh)).toEqual([]);
  });

  test.each(['server', 'backup'])(
    'from a %s wins on phones that hold the loser',
    async (source) => {
      const old = await openShop();
      const fresh = await onboardLater(old);
      const other = await openShop({ profile: null });
      await fresh.write(setSyncState, { joined: true });
      await send(fresh, other);
      await fresh.takeQueue();

      await send(old, fresh, { source, profileWins: true });
      expect(await fresh.takeQueue()).toEqual(['profile']);
      for (const phone of [other, old]) {
        await send(fresh, phone);
        expect((await phone.read(readProfile)).name).toBe('Test Bakes');
        expect(await rowsOf(phone)).toEqual(await rowsOf(fresh));
        expect(await replacedOn(phone)).toEqual([]);
      }
    },
  );

  test.each([
    ['edited', (shop) => shop.write(saveProfile, { ...PROFILE, bankDetails: 'Sample Bank' })],
    ['traded under', (shop) => shop.place()],
  ])('leaves one that the owner has %s in Replaced edits', async (_, act) => {
    const old = await openShop();
    const fresh = await onboardLater(old);
    await act(fresh);
    const own = await rowsOf(fresh, ['profile']);
    await send(old, fresh, { profileWins: true });
    expect(await fresh.read(readProfile)).toEqual(await old.read(readProfile));
    expect(await replacedOn(fresh)).toEqual(own);
  });
});

describe('after a merge', () => {
  async function exchange(a, b) {
    await send(a, b);
    await send(b, a);
    return [a, b];
  }

  test('twin numbers read alike on both phones, and the counters cover both', async () => {
    const { early, late } = await twoPhones();
    const ids = [await early.place(), await late.place()];
    for (const phone of await exchange(early, late)) {
      expect((await Promise.all(ids.map(phone.order))).map(orderLabel)).toEqual(['2', '2-B']);
      expect(await phone.read(readLocalState)).toMatchObject({
        nextOrderNo: 3,
        ordersCreatedCount: 3,
      });
    }
  });

  test('a payment that the deleting phone never saw brings back order and customer', async () => {
    const { early, late, orderId, order } = await twoPhones();
    await early.pay(orderId, 1000);
    await late.write(removeOrder, orderId);
    await late.write(removeCustomer, order.customerId);
    for (const phone of await exchange(early, late)) {
      expect((await phone.read(readCustomer, order.customerId)).outstanding).toBe(rupees(2000));
    }
  });

  test('an order paid on both phones keeps both payments and is flagged', async () => {
    const { early, late, orderId } = await twoPhones();
    for (const phone of [early, late]) await phone.pay(orderId, 3000);
    for (const phone of await exchange(early, late)) {
      expect(await phone.order(orderId)).toMatchObject({ paid: rupees(6000), flaw: 'overpaid' });
    }
  });
});

test('every version ever written, in any order and any batches, gives the same shop', async () => {
  const property = fc.asyncProperty(
    anyActions,
    fc.infiniteStream(fc.nat()),
    fc.integer({ min: 1, max: 40 }),
    async (actions, ranks, size) => {
      const source = await openShop();
      const snapshots = [rowsOf(source)];
      source.book.onChange(() => snapshots.push(rowsOf(source)));
      await playOnPaperToo(source, actions);
      const versions = new Set((await Promise.all(snapshots)).flat().map((r) => JSON.stringify(r)));
      const shuffled = [...versions]
        .map((text) => ({ row: JSON.parse(text), rank: ranks.next().value }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ row }) => row);

      const copy = await openShop({ profile: null });
      for (const batch of batchesOf(shuffled, size)) await receive(copy, batch);
      expect(await rowsOf(copy)).toEqual(await rowsOf(source));
      expect(await copy.read(ordersPage, {}, EVERYTHING)).toEqual(
        await source.read(ordersPage, {}, EVERYTHING),
      );
      expect((await receive(copy, shuffled)).taken).toBe(0);
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 15 });
});
