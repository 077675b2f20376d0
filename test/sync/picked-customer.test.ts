import { amend } from '@/db/amend';
import { rebaseNewOrder, rebaseOrderEdit } from '@/db/rebase-order';
import { reviseOrder } from '@/db/repos/orders';
import { customerPart, draftToEdit } from '@/lib/order-draft';
import { readDraft } from '@/lib/order-entry';

import { buyer, LKR, openShop } from '../support/shop';

const [LOCAL_PHONE, REMOTE_PHONE] = ['0711111111', '0722222222'];
const PHONE_CONFLICT = { ours: { phone: LOCAL_PHONE }, current: { phone: REMOTE_PHONE } };

let shop, customer, otherOrder;

beforeEach(async () => {
  shop = await openShop();
  const nimal = buyer('Nimal', { address: '5, Temple Road' });
  ({ customer } = await shop.order(await shop.place({ buyer: nimal })));
  otherOrder = await shop.order(await shop.place());
});

const pickCustomer = (order, changes = {}) =>
  readDraft({ ...draftToEdit(order, LKR), ...customerPart(customer), ...changes }, LKR).entry;

test("a new order reports a conflict on its picked customer's details", async () => {
  const entry = pickCustomer(otherOrder, { phone: LOCAL_PHONE });
  await shop.write(amend, 'customer', customer.id, { phone: REMOTE_PHONE });
  expect((await shop.read(rebaseNewOrder, entry)).conflicts).toMatchObject([PHONE_CONFLICT]);
});

test("an edited order reports a conflict on a newly picked customer's details", async () => {
  const entry = pickCustomer(otherOrder, { phone: LOCAL_PHONE });
  await shop.write(amend, 'customer', customer.id, { phone: REMOTE_PHONE });
  const { conflicts } = await shop.read(rebaseOrderEdit, otherOrder, entry);
  expect(conflicts).toMatchObject([PHONE_CONFLICT]);
});

test("picking the order's customer again saves the address that the form shows", async () => {
  const orderId = await shop.place({ buyer: { id: customer.id, address: '88, Galle Road' } });
  const opened = await shop.order(orderId);
  const { entry } = await shop.read(rebaseOrderEdit, opened, pickCustomer(opened));
  await shop.write(reviseOrder, orderId, entry);
  expect((await shop.order(orderId)).customer.address).toBe('5, Temple Road');
});
