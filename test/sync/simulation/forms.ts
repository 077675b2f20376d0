import assert from 'node:assert/strict';

import { PROFILE_ID } from '@/contract/record-types';
import { rebaseEdit } from '@/db/rebase';
import { rebaseOrderEdit } from '@/db/rebase-order';
import { recordById } from '@/db/record-tables';
import { saveCustomer } from '@/db/repos/customers';
import { saveItem } from '@/db/repos/items';
import { readOrder } from '@/db/repos/order-detail';
import { reviseOrder } from '@/db/repos/orders';
import { savePayment } from '@/db/repos/payments';
import { saveProfile } from '@/db/repos/profile';
import { dataOf } from '@/lib/versions';

// Each of these opens a form, changes one thing in it, and gives its Save, which may be pressed
// many pulls later. Saving must store that one thing and leave all else as it then is.

export const anyLine = (dice) => ({
  name: dice.pick(['Cake', 'Bun', 'වඩේ', 'லட்டு']),
  qty: dice.between(1, 5000),
  unitPrice: dice.between(100, 900_00),
  saveItem: dice.chance(0.3),
});

function recordForm(type, idsSql, save, change) {
  return async ({ book }, { dice, anyId }) => {
    const id = anyId(idsSql);
    const opened = await book.read((db) => recordById(db, type, id));
    if (!opened) return null;
    const typed = change(dice);
    const stored = async (db) => dataOf(type, await recordById(db, type, id));
    return async (tx) => {
      const before = await stored(tx.db);
      const edited = { ...dataOf(type, opened), ...typed };
      const { entry } = await rebaseEdit(tx.db, type, opened, edited);
      await save(tx, id, entry);
      const changed = Object.entries(typed).filter(([field, value]) => value !== opened[field]);
      const expected = { ...before, ...Object.fromEntries(changed) };
      assert.deepEqual(await stored(tx.db), expected, 'A form undid a change');
    };
  };
}

const pricesOf = (lines) =>
  lines.map(({ name, qty, unitPrice }) => `${qty} ${name} at ${unitPrice}`).sort();
const chargesOf = ({ discount, deliveryFee, dueDate, notes }) => ({
  discount,
  deliveryFee,
  dueDate,
  notes,
});

async function orderForm({ book }, { dice, anyOrder }) {
  const opened = await book.read((db) => readOrder(db, anyOrder()));
  if (!opened) return null;
  const target = dice.pick(opened.lines);
  const without = (lines) => lines.filter(({ id }) => id !== target?.id);
  const [added, more] = [anyLine(dice), dice.between(1, 2000)];
  const changes = [
    () => ({ discount: opened.discount + more }),
    () => ({ notes: `${opened.notes ?? 'Note'} ${more}` }),
    (lines) => ({ lines: [...lines, added] }),
    (lines) => ({ lines: without(lines) }),
  ];
  const requantify = (lines) => ({
    lines: [...without(lines), { ...target, qty: target.qty + more }],
  });
  const change = dice.pick(target ? [...changes, requantify] : changes);

  return async (tx) => {
    const before = await readOrder(tx.db, opened.id);
    const typed = { ...opened, ...change(opened.lines) };
    const { entry } = await rebaseOrderEdit(tx.db, opened, {
      ...chargesOf(typed),
      buyer: opened.customer
        ? { id: opened.customerId }
        : { name: 'Walk-in', phone: null, address: null, saved: false },
      lines: typed.lines.map((line) => ({ ...line, lineId: line.id })),
    });
    await reviseOrder(tx, opened.id, entry);

    const expected = { ...before, ...change(before.lines) };
    const after = await readOrder(tx.db, opened.id);
    assert.deepEqual(chargesOf(after), chargesOf(expected), 'A form undid a change');
    assert.deepEqual(pricesOf(after.lines), pricesOf(expected.lines), 'A form undid a change');
  };
}

const oneOf =
  (...choices) =>
  (dice) =>
    dice.pick(choices)(dice.between(1, 99_999));

export const FORMS = [
  orderForm,
  orderForm,
  orderForm,
  recordForm(
    'customer',
    'select id from customers where not deleted',
    saveCustomer,
    oneOf(
      (n) => ({ notes: `Note ${n}` }),
      (n) => ({ address: `${n} Lake Road` }),
    ),
  ),
  recordForm(
    'item',
    'select id from items where not deleted',
    saveItem,
    oneOf(
      (n) => ({ defaultPrice: n }),
      (n) => ({ unit: `box of ${n}` }),
    ),
  ),
  recordForm(
    'payment',
    'select id from payments where counted',
    (tx, id, payment) => savePayment(tx, { ...payment, id }),
    oneOf(
      (n) => ({ amount: n }),
      (n) => ({ note: `Slip ${n}` }),
    ),
  ),
  recordForm(
    'profile',
    `select '${PROFILE_ID}' id`,
    (tx, _, profile) => saveProfile(tx, profile),
    oneOf(
      (n) => ({ name: `Shop ${n}` }),
      (n) => ({ receiptFooter: `Thanks ${n}` }),
    ),
  ),
];
