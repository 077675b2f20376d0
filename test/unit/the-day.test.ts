import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { cancelOrder } from '@/db/repos/cancelling';
import { dueOrdersPage, readDueCounts, schedulePage } from '@/db/repos/due';
import { removeItem, saveItem } from '@/db/repos/items';
import { moveOrder, removeOrder } from '@/db/repos/orders';
import { readDispatch } from '@/db/repos/parcels';
import { linesToMakePage, readWorkloads } from '@/db/repos/to-make';
import { toMakeText } from '@/documents/to-make-text';
import { i18n } from '@/i18n';
import { formatterFor } from '@/i18n/formatter';
import { addDays } from '@/lib/days';
import { daysBefore } from '@/lib/due';
import { morningsAhead } from '@/lib/mornings';

import { sum } from '../support/notebook';
import { EVERYTHING, line, LKR, openShop, rupees } from '../support/shop';

const TODAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const WEEK = { from: TODAY, to: '2027-01-14' };

const FATES = {
  New: () => undefined,
  Processing: (shop, id) => shop.write(moveOrder, id, 'New', 'Processing'),
  async Delivered(shop, id) {
    await FATES.Processing(shop, id);
    await shop.write(moveOrder, id, 'Processing', 'Delivered');
  },
  Cancelled: (shop, id) => shop.write(cancelOrder, id, { refund: 0, method: 'cash' }),
  deleted: (shop, id) => shop.write(removeOrder, id),
};
const anyOrder = fc.record({
  dueDate: fc.option(fc.integer({ min: -4, max: 8 }).map((days) => addDays(TODAY, days))),
  fate: fc.constantFrom('New', 'New', ...Object.keys(FATES)),
  notes: fc.constantFrom(null, 'No nuts'),
  advance: fc.constantFrom(0, rupees(10)),
  lines: fc.array(
    fc
      .tuple(fc.constantFrom('Cake', 'cake', 'කිරිබත්'), fc.constantFrom(0.1, 0.2, 1.5, 12))
      .map(([name, qty]) => line(name, qty, 100)),
    { minLength: 1, maxLength: 3 },
  ),
});
const ids = (orders) => orders.map(({ id }) => id);

test('Due, To make and the labels agree with any orders', async () => {
  const anyOrders = fc.array(anyOrder, { maxLength: 30, size: 'max' });
  const property = fc.asyncProperty(anyOrders, async (plans) => {
    const shop = await openShop();
    const open = [];
    for (const { fate, ...plan } of plans) {
      const id = await shop.place(plan);
      await FATES[fate](shop, id);
      if (plan.dueDate && /New|Processing/.test(fate)) open.push({ id, ...plan });
      const { parcels } = await shop.read(readDispatch, { orderId: id });
      expect(parcels).toHaveLength(/Cancelled|deleted/.test(fate) ? 0 : 1);
    }
    open.sort((a, b) => a.dueDate.localeCompare(b.dueDate));
    const dueIn = ({ from, to }) => open.filter(({ dueDate }) => from <= dueDate && dueDate <= to);
    const overdue = open.filter(({ dueDate }) => dueDate < TODAY);
    const coming = open.slice(overdue.length);

    const paged = [];
    for (let offset = 0; offset === paged.length; offset += 2) {
      paged.push(...(await shop.read(schedulePage, TODAY, { offset, limit: 2 })));
    }
    expect(ids(paged)).toEqual(ids([...overdue.slice(0, 3), ...coming]));
    expect(ids(await shop.read(dueOrdersPage, daysBefore(TODAY), EVERYTHING))).toEqual(
      ids(overdue),
    );
    const byDay = {};
    for (const { dueDate } of coming) byDay[dueDate] = (byDay[dueDate] ?? 0) + 1;
    expect(await shop.read(readDueCounts, TODAY)).toEqual({ overdue: overdue.length, byDay });

    const loads = await shop.read(readWorkloads, WEEK);
    const linesOf = (orders) => orders.flatMap(({ lines }) => lines);
    const daily = loads.filter(({ day }) => day);
    expect(sum(daily, 'qty')).toBe(sum(linesOf(dueIn(WEEK)), 'qty'));
    for (const { day, item, ...load } of loads) {
      const range = day ? { from: day, to: day } : WEEK;
      const isIt = ({ name }) => name.toLowerCase() === load.name.toLowerCase();
      const asking = dueIn(range).filter(({ lines }) => lines.some(isIt));
      expect(load).toMatchObject({
        qty: sum(linesOf(asking).filter(isIt), 'qty'),
        orders: asking.length,
        ordersWithNotes: asking.filter(({ notes }) => notes).length,
      });
      const behind = await shop.read(linesToMakePage, { range, item }, EVERYTHING);
      expect(sum(behind, 'qty')).toBe(load.qty);
    }

    for (const day of Object.keys(byDay)) {
      const { parcels } = await shop.read(readDispatch, { day });
      expect(parcels.map(({ balance }) => balance)).toEqual(
        dueIn({ from: day, to: day }).map(({ lines, advance }) => sum(lines, 'qty') * 10 - advance),
      );
    }
  });
  await fc.assert(property, { seed: 6, numRuns: 20 });
});

test('the shared list follows a renamed item, keeps units apart, and has no notes', async () => {
  const shop = await openShop();
  const [byWeight, byPiece] = [randomUUID(), randomUUID()];
  const save = (id, name, unit) =>
    shop.write(saveItem, id, { name, unit, defaultPrice: 0, active: true });
  await save(byWeight, 'Buter cake', 'kg');
  await shop.place({ dueDate: TODAY, lines: [line('Buter cake', 1.5, 9, { itemId: byWeight })] });
  await shop.place({
    dueDate: SATURDAY,
    lines: [line('Buter cake', 3.5, 9, { itemId: byWeight })],
  });
  await save(byWeight, 'Butter cake', 'kg');
  await shop.write(removeItem, byWeight);
  await shop.place({ dueDate: SATURDAY, lines: [line('butter cake', 8, 9)], notes: 'Slow payer' });
  await save(byPiece, 'Butter cake', 'pieces');
  await shop.place({ dueDate: SATURDAY, lines: [line('Butter cake', 40, 9, { itemId: byPiece })] });

  const loads = await shop.read(readWorkloads, WEEK);
  expect(toMakeText(i18n.t, formatterFor('en', LKR), loads, TODAY).split('\n\n')).toEqual([
    'To make',
    'Altogether\n• Butter cake: 5 kg\n• Butter cake: 48 pieces',
    'Friday 8 Jan\n• Butter cake: 1.5 kg',
    'Saturday 9 Jan\n• Butter cake: 3.5 kg\n• Butter cake: 48 pieces',
  ]);
});

test('each morning counts earlier days as overdue, and keeps its hour when the clocks change', () => {
  setTimeZone('America/Los_Angeles');
  const counts = { overdue: 1, byDay: { '2027-03-12': 2, '2027-03-14': 4 } };
  const sunday = { at: Date.parse('2027-03-14T07:00-07:00'), due: 4, overdue: 3 };
  const friday = Date.parse('2027-03-12T07:00-08:00');
  expect(morningsAhead(counts, 7, friday - 1)).toEqual([
    { at: friday, due: 2, overdue: 1 },
    sunday,
  ]);
  expect(morningsAhead(counts, 7, friday)).toEqual([sunday]);
});
