import { readToRepeat } from '@/db/repos/order-detail';
import { reviseOrder } from '@/db/repos/orders';
import { readDispatch } from '@/db/repos/parcels';

import { buyer, entry, openShop } from '../support/shop';

const [HOME, OFFICE] = ['5, Temple Road', '88, Galle Road'];
const dueDate = '2027-01-09';

test('an order that goes elsewhere moves neither the customer nor their other parcels', async () => {
  const shop = await openShop();
  const labels = async () =>
    (await shop.read(readDispatch, { day: dueDate })).parcels.map(
      ({ recipient }) => recipient.address,
    );
  const { customerId: id } = await shop.order(await shop.place({ buyer: buyer('Nimal'), dueDate }));
  await shop.place({ buyer: { id, address: HOME }, dueDate });
  const gift = await shop.place({ buyer: { id, address: OFFICE }, dueDate });
  expect(await labels()).toEqual([HOME, HOME, OFFICE]);
  expect((await shop.read(readToRepeat, gift)).customer.address).toBe(HOME);

  await shop.write(reviseOrder, gift, entry({ buyer: { id }, dueDate, notes: 'Ring twice' }));
  expect((await shop.order(gift)).customer.address).toBe(OFFICE);
  await shop.write(reviseOrder, gift, entry({ buyer: { id, address: null }, dueDate }));
  expect(await labels()).toEqual([HOME, HOME, HOME]);
});
