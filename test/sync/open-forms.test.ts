import { rebaseEdit, rebaseOrderEdit } from '@/db/rebase';
import { removeOrder, reviseOrder } from '@/db/repos/orders';
import { removePayment } from '@/db/repos/payments';

import { entry, line, openShop } from '../support/shop';

// `opened` is what a form started from. Each test changes the order behind its back, as a pull does.
let shop, id, opened, cake, bun;

const typed = (changes) =>
  entry({ buyer: { id: opened.customerId }, lines: [cake, bun], ...changes });
const elsewhere = (changes) => shop.write(reviseOrder, id, typed(changes));
async function save(changes) {
  const rebased = await shop.read(rebaseOrderEdit, opened, typed(changes));
  await shop.write(reviseOrder, id, rebased.entry);
  return { clashes: rebased.clashes, ...(await shop.order(id)) };
}

beforeEach(async () => {
  shop = await openShop();
  id = await shop.place({ lines: [line('Cake', 1, 1000), line('Bun', 2, 100)], advance: 500_00 });
  opened = await shop.order(id);
  [cake, bun] = opened.lines.map((each) => ({ ...each, lineId: each.id }));
});

test('changes to different things both stay, without a question', async () => {
  await elsewhere({ discount: 50_00, lines: [{ ...cake, qty: 3000 }, line('Tea', 1, 60)] });
  expect(
    await save({ notes: 'No nuts', lines: [{ ...cake, unitPrice: 900_00 }, bun] }),
  ).toMatchObject({
    clashes: [],
    discount: 50_00,
    notes: 'No nuts',
    lines: [{ name: 'Cake', qty: 3000, unitPrice: 900_00 }, { name: 'Tea' }],
  });
});

test('the same change on both sides is no clash', async () => {
  await elsewhere({ discount: 50_00, lines: [cake] });
  expect((await save({ discount: 50_00, lines: [cake] })).clashes).toEqual([]);
});

test('two values for one field clash, and the clash names that field alone', async () => {
  await elsewhere({ discount: 50_00 });
  const [{ ours, current }] = (await save({ discount: 80_00, notes: 'No nuts' })).clashes;
  expect(current.discount).toBe(50_00);
  expect(ours).toEqual({ ...current, discount: 80_00 });
});

test('removing a line clashes with changing it, whichever side does which', async () => {
  await elsewhere({ lines: [{ ...cake, qty: 2000 }] });
  const { clashes, lines } = await save({ lines: [{ ...bun, qty: 9000 }] });
  expect(clashes.map(({ ours }) => [ours.name, ours.deleted])).toEqual([
    ['Cake', true],
    ['Bun', false],
  ]);
  expect(lines).toMatchObject([{ id: bun.id, qty: 9000 }]);
});

test('the rules are checked on the two changes together', async () => {
  await elsewhere({ discount: 600_00 });
  await expect(save({ lines: [cake] })).rejects.toThrow('paymentsExceedTotal');
});

test('saving a payment that was deleted meanwhile is a clash', async () => {
  const [payment] = opened.payments;
  await shop.write(removePayment, payment.id);
  const { clashes } = await shop.read(rebaseEdit, 'payment', payment, { note: 'Slip 4' });
  expect(clashes).toMatchObject([{ ours: { deleted: false }, current: { deleted: true } }]);
});

test('an order is not deleted with money that its confirmation did not name', async () => {
  await shop.pay(id, 100);
  await expect(shop.write(removeOrder, id, opened.paid)).rejects.toThrow('changedSince');
});
