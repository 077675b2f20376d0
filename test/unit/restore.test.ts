import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { isBackupDue } from '@/db/repos/backup-due';
import { RETURNABLE_TYPES } from '@/db/repos/bring-back';
import { removeCustomer } from '@/db/repos/customers';
import { readPeriodFigures } from '@/db/repos/dashboard';
import { itemCount, removeItem, saveItem } from '@/db/repos/items';
import { markMilestone } from '@/db/repos/milestones';
import { ordersPage } from '@/db/repos/order-lists';
import { removeOrder, reviseOrder } from '@/db/repos/orders';
import { removePayment } from '@/db/repos/payments';
import { readProfile, saveProfile } from '@/db/repos/profile';
import { readLocalState } from '@/db/transaction';
import { trialOrdersLeft } from '@/lib/trial';
import { surveyBackup } from '@/transfer/backup-survey';
import { mergeBackup } from '@/transfer/restore';

import { eraseShop } from '../../dev/shops/erase';
import { backupOf, picked, restoreOn } from '../support/files';
import { anyActions, playOnPaperToo } from '../support/notebook';
import { edit, replacedOn, rowsOf, send, twoPhones } from '../support/rows';
import { ALL_DAYS, entry, EVERYTHING, line, openShop, PROFILE, rupees } from '../support/shop';

const SAVED_CAKE = { advance: rupees(500), lines: [line('Cake', 2, 1500, { saveItem: true })] };
const HURRIED = { ...PROFILE, name: 'Typed in a hurry' };

const everythingIn = async (shop) => ({
  rows: await rowsOf(shop),
  orders: await shop.read(ordersPage, {}, EVERYTHING),
  figures: await shop.read(readPeriodFigures, ALL_DAYS),
  counters: await shop.read(readLocalState),
});

test('export, wipe and restore give back identical records, and a second restore changes nothing', async () => {
  const property = fc.asyncProperty(
    anyActions,
    fc.string({ unit: fc.oneof(fc.constantFrom(...'"\\{}[],\n'), fc.string({ unit: 'binary' })) }),
    fc.constantFrom('backup', 'zip'),
    fc.boolean(),
    async (actions, notes, choice, onboardsFirst) => {
      const shop = await openShop();
      const paper = await playOnPaperToo(shop, actions);
      await shop.place({ notes });
      const before = await everythingIn(shop);
      const file = await backupOf(shop, choice);

      await shop.write(eraseShop);
      if (onboardsFirst) await shop.write(saveProfile, HURRIED);
      expect((await restoreOn(shop, file)).counts).toMatchObject({
        order: paper.orders.length + 1,
        payment: paper.orders.flatMap(({ payments }) => payments).length,
      });
      expect(await everythingIn(shop)).toEqual(before);
      expect(await replacedOn(shop)).toEqual([]);
      expect(await shop.takeQueue()).toHaveLength(before.rows.length);

      const restored = await shop.dump();
      expect((await restoreOn(shop, file, RETURNABLE_TYPES)).hasNews).toBe(false);
      expect(await shop.dump()).toEqual(restored);
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 25 });
});

test('after orders 1 to 3 with 3 deleted, a fresh install goes on at 4 with 17 left', async () => {
  const old = await openShop();
  await old.place({ advance: rupees(100) });
  await old.place();
  await old.write(removeOrder, await old.place({ advance: rupees(900) }));
  const fresh = await openShop({ profile: null });
  await restoreOn(fresh, await backupOf(old));

  expect(await fresh.read(readPeriodFigures, ALL_DAYS)).toMatchObject({
    revenue: rupees(100),
    orderValue: rupees(6000),
  });
  expect(trialOrdersLeft((await fresh.read(readLocalState)).ordersCreatedCount)).toBe(17);
  expect((await fresh.order(await fresh.place())).number).toBe(4);
});

test('an old backup leaves newer work and the counters as they are', async () => {
  const shop = await openShop();
  const [revised, removed] = [await shop.place(), await shop.place()];
  const file = await backupOf(shop);
  await shop.write(reviseOrder, revised, entry({ lines: [line('Buns', 10, 80)], discount: 100 }));
  await shop.write(removeOrder, removed);
  await shop.write(saveProfile, { ...PROFILE, name: 'Renamed' });
  await shop.place();

  const before = await shop.dump();
  await restoreOn(shop, file);
  expect(await shop.dump()).toEqual(before);
});

test("a backup holds records and no part of the phone's own state", async () => {
  const shop = await openShop();
  await shop.write((tx) => tx.setLocal({ accountId: 'the-account' }));
  const { rows, ...head } = JSON.parse(await backupOf(shop));
  expect(rows).toEqual(await rowsOf(shop));
  expect(head).toEqual({
    app: 'kadebook',
    format: 1,
    createdAt: new Date(shop.clock.time).toISOString(),
    rowCount: 1,
  });
});

test('a file that turns out cut off during the merge changes nothing', async () => {
  const bytes = await backupOf((await twoPhones()).early);
  const fresh = await openShop({ profile: HURRIED });
  const survey = await fresh.read(surveyBackup, picked(bytes));
  const before = await fresh.dump();
  const merging = fresh.write(mergeBackup, { ...survey, file: picked(bytes.subarray(0, -50)) });
  await expect(merging).rejects.toMatchObject({ code: 'cutOff' });
  expect(await fresh.dump()).toEqual(before);
});

describe("the backup's profile", () => {
  const newPhone = (profile) => openShop({ profile, time: Date.UTC(2027, 5) });

  test('wins over a freshly onboarded one, and a later backup wins over that', async () => {
    const old = await openShop();
    const first = await backupOf(old);
    await old.write(saveProfile, { ...PROFILE, bankDetails: 'Sample Bank' });
    const fresh = await newPhone(HURRIED);
    await fresh.place();

    expect((await restoreOn(fresh, first)).hasNews).toBe(true);
    expect((await fresh.read(readProfile)).name).toBe('Test Bakes');
    await restoreOn(fresh, await backupOf(old));
    expect((await fresh.read(readProfile)).bankDetails).toBe('Sample Bank');
  });

  test('brings its currency to a shop that has no amounts yet', async () => {
    const fresh = await newPhone({ ...HURRIED, currency: 'JPY' });
    await restoreOn(fresh, await backupOf(await openShop()));
    expect((await fresh.read(readProfile)).currency).toBe('LKR');
  });

  test.each([
    ['has amounts', (shop) => shop.place()],
    ['has synced', (shop) => shop.write((tx) => tx.setLocal({ accountId: 'account' }))],
  ])('is refused in another currency once the shop %s', async (_, act) => {
    const shop = await newPhone({ ...HURRIED, currency: 'USD' });
    await act(shop);
    const before = await shop.dump();
    await expect(restoreOn(shop, await backupOf(await openShop()))).rejects.toMatchObject({
      code: 'otherCurrency',
      details: { ours: 'USD', theirs: 'LKR' },
    });
    expect(await shop.dump()).toEqual(before);
  });
});

describe('what was deleted since the backup', () => {
  test('comes back on request, as it last was, on every phone', async () => {
    const { early, late, orderId, order } = await twoPhones(SAVED_CAKE);
    const file = await backupOf(early);
    const [{ itemId }] = order.lines;
    await edit(late, 'order', orderId, { notes: 'Written after the backup' });
    await late.write(removePayment, order.payments[0].id);
    await late.write(removeOrder, orderId);
    await late.write(removeCustomer, order.customerId);
    await late.write(removeItem, itemId);
    await send(late, early);

    expect(await restoreOn(early, file, RETURNABLE_TYPES)).toMatchObject({
      leftDeleted: 0,
      deletedSince: {
        customer: [order.customerId],
        item: [itemId],
        order: [orderId],
        payment: [order.payments[0].id],
      },
    });
    expect(await early.takeQueue()).toEqual(RETURNABLE_TYPES);
    await send(early, late);
    expect(await late.order(orderId)).toMatchObject({
      paid: rupees(500),
      notes: 'Written after the backup',
    });
    expect(await late.read(itemCount)).toBe(1);
  });

  test('stays deleted where it would double a payment, a line or an item', async () => {
    const { early: shop, orderId, order } = await twoPhones(SAVED_CAKE);
    const file = await backupOf(shop);
    await shop.write(removePayment, order.payments[0].id);
    await shop.write(reviseOrder, orderId, entry({ lines: [line('Buns', 10, 80)] }));
    await shop.pay(orderId, 800);
    await shop.write(removeItem, order.lines[0].itemId);
    await shop.write(saveItem, randomUUID(), {
      name: 'cake',
      defaultPrice: 1,
      unit: null,
      active: true,
    });

    const before = await shop.dump();
    expect((await restoreOn(shop, file, RETURNABLE_TYPES)).leftDeleted).toBe(2);
    expect(await shop.dump()).toEqual(before);
  });
});

describe('a backup is due', () => {
  const dueOn = (shop, ...days) => Promise.all(days.map((day) => shop.read(isBackupDue, day)));
  beforeEach(() => setTimeZone('Asia/Colombo'));

  test('30 days after the first order, and 30 days after being put off', async () => {
    const shop = await openShop();
    expect(await dueOn(shop, '2028-01-01')).toEqual([false]);
    await shop.place();
    expect(await dueOn(shop, '2027-02-05', '2027-02-06')).toEqual([false, true]);
    await shop.write(markMilestone, 'backupPutOff', Date.UTC(2027, 2, 1));
    expect(await dueOn(shop, '2027-03-30', '2027-03-31')).toEqual([false, true]);
  });

  test('30 days after the last one, only if there are newer orders', async () => {
    const { early } = await twoPhones();
    const shop = await openShop({ profile: null, time: Date.UTC(2027, 1, 1) });
    await restoreOn(shop, await backupOf(early));
    expect(await dueOn(shop, '2028-01-01')).toEqual([false]);
    await shop.place();
    expect(await dueOn(shop, '2027-02-05', '2027-02-06')).toEqual([false, true]);
  });
});
