import { cancelOrder, keepOnCancelled } from '@/db/repos/cancelling';
import { moveOrder, removeOrder, reviseOrder } from '@/db/repos/orders';
import { takePayment } from '@/db/repos/payments';
import { putEditBack, replacedEditsPage } from '@/db/repos/replaced-edits';

import { createMemoryBackend } from '../support/backend/memory-backend';
import { buyer, entry, EVERYTHING, line } from '../support/shop';
import { signedInShop, subscribe, syncInTurn } from '../support/synced-shop';

// Two phones change different records of one order while apart.
let a, b, id;
const replacedOn = (phone) => phone.read(replacedEditsPage, null, EVERYTHING);
const cancelOnA = () => a.write(cancelOrder, id, { refund: 1000_00, method: 'cash' });

beforeEach(async () => {
  const backend = await subscribe(createMemoryBackend());
  a = await signedInShop(backend);
  b = await signedInShop(backend, { profile: null });
  id = await a.place({ advance: 1000_00 });
  await syncInTurn(a, b);
  b.clock.time += 1000;
});

test('lines changed on an order that was deleted elsewhere can be put back with it', async () => {
  await a.write(removeOrder, id);
  await b.write(reviseOrder, id, entry({ lines: [line('Wedding cake', 1, 45_000)] }));
  await syncInTurn(b, a, b);
  expect(await b.order(id)).toBeNull();
  await b.write(putEditBack, (await replacedOn(b))[0]);
  await syncInTurn(b, a);
  expect((await a.order(id)).total).toBe(45_000_00);
});

test("a deletion that knew of the other phone's work troubles nobody", async () => {
  await b.write(moveOrder, id, 'New', 'Processing');
  await syncInTurn(b, a);
  await a.write(removeOrder, id);
  await syncInTurn(a, b);
  expect(await replacedOn(b)).toEqual([]);
});

test('a later status tap does not undo a cancellation', async () => {
  await cancelOnA();
  await b.write(moveOrder, id, 'New', 'Processing');
  await syncInTurn(a, b, a);
  expect(await a.order(id)).toMatchObject({ status: 'Cancelled', paid: 0, flaw: null });
});

test('a payment that meets a cancellation needs attention until the owner decides', async () => {
  await cancelOnA();
  await b.pay(id, 2000);
  await syncInTurn(a, b, a);
  expect(await a.order(id)).toMatchObject({ flaw: 'paidThoughCancelled', attention: '2' });
  await a.write(keepOnCancelled, id, 2000_00);
  await syncInTurn(a, b);
  expect(await b.order(id)).toMatchObject({ flaw: null, attention: null });
});

test('a payment being typed when the deletion arrives brings the order back', async () => {
  const [advance] = (await b.order(id)).payments;
  await a.write(removeOrder, id);
  await syncInTurn(a, b);
  await b.write((tx) => takePayment(tx, { ...advance, id: tx.newId() }));
  await syncInTurn(b, a);
  expect((await a.order(id)).paid).toBe(2000_00);
});

test('a customer whom both phones added is not added a third time', async () => {
  const sita = { buyer: buyer('Sita', { phone: '0771112223 0112345678' }) };
  await a.place(sita);
  await b.place(sita);
  await syncInTurn(a, b);
  await b.place({ buyer: buyer('Sita', { phone: '077 111 2223' }) });
  expect((await b.dump()).customers).toHaveLength(3);
});
