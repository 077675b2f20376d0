import { STATUS_STEPS } from '@/contract/records';
import { cancelOrder, reopenOrder } from '@/db/repos/cancelling';
import { removeCustomer, saveCustomer } from '@/db/repos/customers';
import { debtsOf } from '@/db/repos/debts';
import { removeItem, saveItem } from '@/db/repos/items';
import { payLumpSum } from '@/db/repos/lump-sum';
import { readSummary } from '@/db/repos/order-detail';
import { moveOrder, placeOrder, removeOrder } from '@/db/repos/orders';
import { removePayment, savePayment } from '@/db/repos/payments';
import { dismissEdit, putEditBack, replacedEditsPage } from '@/db/repos/replaced-edits';
import { dayOf } from '@/lib/days';
import { owedOn } from '@/lib/debts';

import { anyLine } from './forms';
import { versionName } from './ledger';
import { buyer, entry, EVERYTHING } from '../../support/shop';

// What an owner can do in one write, with how often they do it. One that gives a function can be
// undone.

const CUSTOMERS = 'select id from customers where not deleted';

export function takeOrder(tx, { dice, anyId }) {
  const regular = dice.chance(0.6) && anyId(CUSTOMERS);
  const order = entry({
    buyer: regular ? { id: regular } : buyer(dice.pick(['Nimal', 'කුමාරි', 'கவிதா'])),
    lines: Array.from({ length: dice.between(1, 3) }, () => anyLine(dice)),
    deliveryFee: dice.pick([0, 300_00]),
    advance: dice.pick([0, 0, 50_00]),
  });
  return placeOrder(tx, tx.newId(), order, { proUnlocked: true });
}

async function pay(tx, { dice, anyOrder }) {
  const orderId = anyOrder();
  const balance = (await readSummary(tx.db, orderId))?.balance ?? 0;
  const amount = Math.ceil(balance * dice.pick([0.2, 0.5, 1]));
  const details = { method: 'cash', paidAt: dayOf(tx.now), note: null };
  await savePayment(tx, { ...details, id: tx.newId(), orderId, amount });
}

async function paySeveral(tx, { dice, anyId }) {
  const customerId = anyId('select customer_id as id from order_summaries where balance > 0');
  const owed = owedOn(await debtsOf(tx.db, customerId));
  const amount = Math.ceil(owed * dice.pick([0.3, 0.8, 1]));
  return payLumpSum(
    tx,
    customerId,
    { amount, method: 'cash', paidAt: dayOf(tx.now), note: null },
    owed,
  );
}

async function cancelOrReopen(tx, { dice, anyOrder }) {
  const order = await readSummary(tx.db, anyOrder());
  if (order?.status === 'Cancelled') return reopenOrder(tx, order.id);
  const refund = Math.max(0, Math.floor(order?.paid * dice.pick([0, 0.5, 1])));
  return order && cancelOrder(tx, order.id, { refund, method: 'cash' });
}

async function refundSome(tx, { dice, anyId }) {
  const orderId = anyId("select id from order_summaries where status = 'Cancelled' or balance < 0");
  const details = { method: 'bank', paidAt: dayOf(tx.now), note: null };
  await savePayment(tx, { ...details, id: tx.newId(), orderId, amount: -dice.between(1, 50_00) });
}

async function moveStatus(tx, { dice, anyOrder }) {
  const order = await readSummary(tx.db, anyOrder());
  const to = order?.status === 'Processing' ? dice.pick(STATUS_STEPS) : 'Processing';
  return order && moveOrder(tx, order.id, order.status, to);
}

async function reviewReplacedEdit(tx, { dice, onceSaved, ledger }) {
  const edit = dice.pick(await replacedEditsPage(tx.db, null, EVERYTHING));
  if (!edit) return;
  const { id, deviceId, updatedAt } = edit.ours;
  onceSaved(() => ledger.reviewed.add(versionName(edit.type, id, deviceId, updatedAt)));
  return dice.chance(0.6) ? putEditBack(tx, edit) : dismissEdit(tx, edit.id);
}

const addCustomer = (tx) => saveCustomer(tx, tx.newId(), buyer('Ruwan', { notes: null }));
const addItem = (tx, { dice }) =>
  saveItem(tx, tx.newId(), { ...anyLine(dice), defaultPrice: 100_00, unit: null, active: true });

export const ACTIONS = [
  [3, takeOrder],
  [5, pay],
  [2, paySeveral],
  [4, moveStatus],
  [2, cancelOrReopen],
  [1, refundSome],
  [2, reviewReplacedEdit],
  [1, addCustomer],
  [1, addItem],
  [2, (tx, { anyOrder }) => removeOrder(tx, anyOrder())],
  [1, (tx, { anyId }) => removePayment(tx, anyId('select id from payments where counted'))],
  [1, (tx, { anyId }) => removeCustomer(tx, anyId(CUSTOMERS))],
  [1, (tx, { anyId }) => removeItem(tx, anyId('select id from items where not deleted'))],
];
