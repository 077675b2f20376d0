import { amend } from '@/db/amend';
import { rebaseEdit } from '@/db/rebase';
import { rebaseOrderEdit } from '@/db/rebase-order';
import { readCustomer } from '@/db/repos/customers';
import { removeOrder, reviseOrder } from '@/db/repos/orders';
import { removePayment } from '@/db/repos/payments';

import { buyer, entry, line, openShop } from '../support/shop';

// `opened` is what a form started from. Each test changes the order behind its back, as a pull does.
let shop, id, opened, cake, bun;

const typed = (changes) =>
  entry({ buyer: { id: opened.customerId }, lines: [cake, bun], ...changes });
const elsewhere = (changes) => shop.write(reviseOrder, id, typed(changes));
async function save(changes) {
  const rebased = await shop.read(rebaseOrderEdit, opened, typed(changes));
  await shop.write(reviseOrder, id, rebased.entry);
  return { conflicts: rebased.conflicts, ...(await shop.order(id)) };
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
    conflicts: [],
    discount: 50_00,
    notes: 'No nuts',
    lines: [{ name: 'Cake', qty: 3000, unitPrice: 900_00 }, { name: 'Tea' }],
  });
});

test('the same change on both sides is no conflict', async () => {
  await elsewhere({ discount: 50_00, lines: [cake] });
  expect((await save({ discount: 50_00, lines: [cake] })).conflicts).toEqual([]);
});

test('two values for one field conflict, and the conflict names that field alone', async () => {
  await elsewhere({ discount: 50_00 });
  const [{ ours, current }] = (await save({ discount: 80_00, notes: 'No nuts' })).conflicts;
  expect(current.discount).toBe(50_00);
  expect(ours).toEqual({ ...current, discount: 80_00 });
});

test('removing a line conflicts with changing it, whichever side does which', async () => {
  await elsewhere({ lines: [{ ...cake, qty: 2000 }] });
  const { conflicts, lines } = await save({ lines: [{ ...bun, qty: 9000 }] });
  expect(conflicts.map(({ ours }) => [ours.name, ours.deleted])).toEqual([
    ['Cake', true],
    ['Bun', false],
  ]);
  expect(lines).toMatchObject([{ id: bun.id, qty: 9000 }]);
});

test('the rules are checked on the two changes together', async () => {
  await elsewhere({ discount: 600_00 });
  await expect(save({ lines: [cake] })).rejects.toThrow('paymentsExceedTotal');
});

test('saving a payment that was deleted meanwhile is a conflict', async () => {
  const [payment] = opened.payments;
  await shop.write(removePayment, payment.id);
  const { conflicts } = await shop.read(rebaseEdit, 'payment', payment, { note: 'Slip 4' });
  expect(conflicts).toMatchObject([{ ours: { deleted: false }, current: { deleted: true } }]);
});

test('an order is not deleted with money that its confirmation did not name', async () => {
  await shop.pay(id, 100);
  await expect(shop.write(removeOrder, id, opened.paid)).rejects.toThrow('changedSince');
});

test("a line that keeps the form's name is not linked to the other phone's item", async () => {
  await elsewhere({ lines: [{ ...cake, name: 'Tart', saveItem: true }, bun] });
  const { lines } = await save({ lines: [{ ...cake, name: 'Pie' }, bun] });
  expect(lines[0]).toMatchObject({ name: 'Pie', itemId: null });
});

describe('the customer section of the order editor', () => {
  const [HOME, OFFICE, SCHOOL] = ['5, Temple Road', '88, Galle Road', '2, School Lane'];
  const withCustomerDetails = (details) => ({ buyer: { id: opened.customerId, ...details } });
  const updateCustomer = (changes) => shop.write(amend, 'customer', opened.customerId, changes);

  beforeEach(async () => {
    await updateCustomer({ address: HOME });
    opened = await shop.order(id);
  });

  test.each([
    ['name', 'Nimal', 'Kamal'],
    ['phone', '0711111111', '0722222222'],
  ])('two values for the %s conflict', async (field, localValue, remoteValue) => {
    await updateCustomer({ [field]: remoteValue });
    expect((await save(withCustomerDetails({ [field]: localValue }))).conflicts).toMatchObject([
      { type: 'customer', ours: { [field]: localValue }, current: { [field]: remoteValue } },
    ]);
  });

  test('two delivery addresses conflict', async () => {
    await elsewhere(withCustomerDetails({ address: OFFICE }));
    expect((await save(withCustomerDetails({ address: SCHOOL }))).conflicts).toMatchObject([
      { ours: { deliverTo: SCHOOL }, current: { deliverTo: OFFICE } },
    ]);
  });

  test("a delivery address conflicts with a change of the customer's own address", async () => {
    await updateCustomer({ address: OFFICE });
    expect((await save(withCustomerDetails({ address: SCHOOL }))).conflicts).toMatchObject([
      { ours: { deliverTo: SCHOOL }, current: { deliverTo: OFFICE } },
    ]);
  });

  test("a cleared address is compared as the customer's own address", async () => {
    await elsewhere(withCustomerDetails({ address: OFFICE }));
    expect((await save(withCustomerDetails({ address: null }))).conflicts).toMatchObject([
      { ours: { deliverTo: HOME }, current: { deliverTo: OFFICE } },
    ]);
  });

  test('another customer conflicts with the delivery address that it would erase', async () => {
    await elsewhere(withCustomerDetails({ address: OFFICE }));
    expect((await save({ buyer: buyer('Kamal') })).conflicts).toMatchObject([
      { ours: { deliverTo: null }, current: { deliverTo: OFFICE } },
    ]);
  });

  test("another customer does not conflict with the first customer's own address", async () => {
    await updateCustomer({ address: OFFICE });
    expect((await save({ buyer: buyer('Kamal') })).conflicts).toEqual([]);
  });

  test('edited details conflict with a reassignment of the order, and are not dropped', async () => {
    await elsewhere({ buyer: buyer('Kamal') });
    expect(await save(withCustomerDetails({ phone: '0711111111' }))).toMatchObject({
      conflicts: [{ ours: { customerId: opened.customerId } }],
      customer: { name: 'Sample Cakes', phone: '0711111111' },
    });
  });

  test('an unedited section accepts a reassignment of the order', async () => {
    await elsewhere({ buyer: buyer('Kamal', { address: OFFICE }) });
    expect(await save({ notes: 'No nuts' })).toMatchObject({
      conflicts: [],
      customer: { name: 'Kamal', address: OFFICE },
    });
  });

  test('a conflict has the name of a customer who is not stored yet', async () => {
    await elsewhere({ buyer: buyer('Kamal') });
    const [{ ours, customerNames }] = (await save({ buyer: buyer('Nimal') })).conflicts;
    expect(customerNames[ours.customerId]).toBe('Nimal');
  });

  test('changes to different details are merged', async () => {
    await elsewhere(withCustomerDetails({ name: 'Kamal', address: OFFICE }));
    expect(await save(withCustomerDetails({ phone: '0711111111' }))).toMatchObject({
      conflicts: [],
      customer: { name: 'Kamal', phone: '0711111111', address: OFFICE },
    });
  });

  test('equal changes do not conflict', async () => {
    const changes = withCustomerDetails({ name: 'Kamal', phone: '0711111111', address: OFFICE });
    await elsewhere(changes);
    expect((await save(changes)).conflicts).toEqual([]);
  });
});

test('a deleted customer who is shown for their orders still has field conflicts', async () => {
  await shop.write(amend, 'customer', opened.customerId, { deleted: true });
  const customer = await shop.read(readCustomer, opened.customerId);
  await shop.write(amend, 'customer', customer.id, { notes: 'Remote' });
  const { conflicts } = await shop.read(rebaseEdit, 'customer', customer, { notes: 'Local' });
  expect(conflicts).toMatchObject([{ ours: { notes: 'Local' }, current: { notes: 'Remote' } }]);
});
