import fc from 'fast-check';

import { Refusal } from '@/contract/problems';
import { STATUS_STEPS } from '@/contract/records';
import { cancelOrder, reopenOrder } from '@/db/repos/cancelling';
import { customersPage } from '@/db/repos/customers';
import { payLumpSum } from '@/db/repos/lump-sum';
import { moveOrder, removeOrder, reviseOrder } from '@/db/repos/orders';
import { removePayment } from '@/db/repos/payments';

import { buyer, entry, EVERYTHING } from './shop';

// Random days in a shop, played through the repos and into a paper notebook that shares no code
// with them. The notebook also says which actions the rules should refuse.

const HOUR = 3_600_000;
// A few days before clocks change in America, and some weeks before Europe's.
export const OPENING = Date.UTC(2027, 2, 8);

export const sum = (rows, key) => rows.reduce((total, row) => total + row[key], 0);
const localDay = (time) => new Date(time).toLocaleDateString('sv');
const nthDay = (days) => new Date(OPENING + days * 24 * HOUR).toISOString().slice(0, 10);

const action = (kind, fields = {}) =>
  fc.record({ kind: fc.constant(kind), which: fc.nat(), hours: fc.nat(40), ...fields });
const orderFields = {
  customer: fc.constantFrom('Nimal', 'කුමාරි', 'கவிதா'),
  lines: fc.array(
    fc.record({
      name: fc.constantFrom('Cake', 'Bun', 'වඩේ'),
      qty: fc.integer({ min: 1, max: 9999 }),
      unitPrice: fc.nat(500_00),
      saveItem: fc.boolean(),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  discount: fc.nat(60_00),
  deliveryFee: fc.nat(300_00),
};
const share = fc.constantFrom(0.1, 0.5, 1, 1.2);
const paymentFields = {
  share,
  daysAgo: fc.nat(3),
  method: fc.constantFrom('cash', 'bank', 'card', 'other'),
};

export const anyActions = fc.array(
  fc.oneof(
    {
      weight: 3,
      arbitrary: action('place', { ...orderFields, share: fc.oneof(fc.constant(0), share) }),
    },
    { weight: 3, arbitrary: action('pay', paymentFields) },
    { weight: 3, arbitrary: action('move', { to: fc.constantFrom(...STATUS_STEPS) }) },
    { weight: 2, arbitrary: action('undo') },
    { weight: 2, arbitrary: action('lumpSum', paymentFields) },
    action('revise', orderFields),
    action('correct', paymentFields),
    action('unpay'),
    action('remove'),
    {
      weight: 2,
      arbitrary: action('cancel', { ...paymentFields, share: fc.oneof(fc.constant(0), share) }),
    },
    action('refund', paymentFields),
    action('reopen'),
  ),
  { minLength: 10, maxLength: 50, size: 'max' },
);

export const anyRange = fc
  .tuple(fc.nat(20), fc.nat(30))
  .map(([start, days]) => ({ from: nthDay(start), to: nthDay(start + days) }));

const subtotalOf = ({ lines }) =>
  lines.reduce(
    (total, { qty, unitPrice }) => total + Math.floor((qty * unitPrice + 500) / 1000),
    0,
  );
const totalOf = (order) => subtotalOf(order) - order.discount + order.deliveryFee;
const livePayments = (order) => order.payments.filter((payment) => !payment.deleted);
const paidOn = (order) => sum(livePayments(order), 'amount');
const balanceOf = (order) => totalOf(order) - paidOn(order);
/** Whatever is done, what an order holds stays between nothing and its total. */
const canHold = (order, more) => paidOn(order) + more >= 0 && more <= balanceOf(order);
const entryOf = ({ customer, lines, discount, deliveryFee }) =>
  entry({ buyer: buyer(customer), lines, discount, deliveryFee });

/** Runs a write, which must succeed exactly when the notebook allows it. */
async function attempt(allowed, write, note) {
  const [outcome] = await Promise.allSettled([write()]);
  if (!allowed) return expect(outcome.reason).toBeInstanceOf(Refusal);
  if (outcome.status === 'rejected') throw outcome.reason;
  note(outcome.value);
}

export async function playOnPaperToo(shop, actions) {
  const orders = [];
  const undos = [];
  shop.clock.time = OPENING;

  function savePayment(order, payment, { share, daysAgo, method }) {
    const room = balanceOf(order) + (payment?.amount ?? 0);
    const amount = Math.round(room * share);
    const details = {
      method,
      paidAt: localDay(shop.clock.time - daysAgo * 24 * HOUR),
      ...(payment && { id: payment.id }),
    };
    return attempt(
      !order.deleted &&
        (payment || !order.cancelled) &&
        amount > 0 &&
        canHold(order, amount - (payment?.amount ?? 0)),
      () => shop.pay(order.id, amount / 100, details),
      (id) =>
        payment
          ? Object.assign(payment, details, { amount })
          : order.payments.push({ ...details, id, amount }),
    );
  }

  const moves = {
    place(step) {
      const advance = Math.max(0, Math.round(totalOf(step) * step.share));
      const day = localDay(shop.clock.time);
      return attempt(
        step.discount <= subtotalOf(step) && advance <= totalOf(step),
        async () => shop.order(await shop.place({ ...entryOf(step), advance })),
        ({ id, payments }) =>
          orders.push({
            ...step,
            id,
            day,
            number: orders.length + 1,
            status: 'New',
            payments: advance
              ? [{ id: payments[0].id, amount: advance, method: 'cash', paidAt: day }]
              : [],
          }),
      );
    },
    revise: (step, order) =>
      attempt(
        !order.deleted && step.discount <= subtotalOf(step) && paidOn(order) <= totalOf(step),
        () => shop.write(reviseOrder, order.id, entryOf(step)),
        () => Object.assign(order, step),
      ),
    pay: (step, order) => savePayment(order, undefined, step),
    correct: (step, order) =>
      savePayment(
        order,
        livePayments(order).find(({ amount }) => amount > 0),
        step,
      ),
    async lumpSum({ share, daysAgo, method }, { customer }) {
      const theirs = orders.filter(
        (order) => order.customer === customer && !order.deleted && !order.cancelled,
      );
      const owed = theirs.reduce((total, order) => total + balanceOf(order), 0);
      const handed = Math.round(owed * share);
      const details = { method, paidAt: localDay(shop.clock.time - daysAgo * 24 * HOUR) };
      const [{ id: customerId }] = await shop.read(customersPage, customer, EVERYTHING);
      let reversal;
      await attempt(
        handed > 0 && handed <= owed,
        () => shop.write(payLumpSum, customerId, { ...details, amount: handed, note: null }, owed),
        (result) => (reversal = result),
      );
      if (!reversal) return;

      const made = [];
      let left = handed;
      for (const order of theirs) {
        const amount = Math.min(left, balanceOf(order));
        if (!amount) continue;
        left -= amount;
        const { payments } = await shop.order(order.id);
        const { id } = payments.find((each) => !order.payments.some(({ id }) => id === each.id));
        order.payments.push({ ...details, id, amount });
        made.push({ order, payment: order.payments.at(-1) });
      }
      const canGo = ({ order, payment }) =>
        !order.deleted && (payment.deleted || canHold(order, -payment.amount));
      undos.push({
        reversal,
        allowed: () => made.every(canGo),
        note: () => made.forEach(({ payment }) => (payment.deleted = true)),
      });
    },
    unpay(_, order) {
      const payment = livePayments(order).at(-1);
      if (!payment) return;
      const allowed = () => !order.deleted && canHold(order, payment.amount);
      return attempt(
        !order.deleted && canHold(order, -payment.amount),
        () => shop.write(removePayment, payment.id),
        (reversal) => {
          payment.deleted = true;
          undos.push({ reversal, allowed, note: () => (payment.deleted = false) });
        },
      );
    },
    move({ to }, order) {
      const from = order.status;
      const oneStep = Math.abs(STATUS_STEPS.indexOf(from) - STATUS_STEPS.indexOf(to)) === 1;
      const allowed = () => !order.deleted && !order.cancelled && [from, to].includes(order.status);
      return attempt(
        allowed() && oneStep,
        () => shop.write(moveOrder, order.id, from, to),
        (reversal) => {
          order.status = to;
          undos.push({ reversal, allowed, note: () => (order.status = from) });
        },
      );
    },
    cancel({ share, method }, order) {
      const refund = Math.round(paidOn(order) * share);
      const paidAt = localDay(shop.clock.time);
      return attempt(
        !order.deleted && !order.cancelled && refund <= paidOn(order),
        () =>
          shop.write(cancelOrder, order.id, { refund, method }).then(() => shop.order(order.id)),
        ({ payments }) => {
          order.cancelled = paidAt;
          order.kept = paidOn(order) - refund;
          const { id } =
            payments.find((each) => !order.payments.some(({ id }) => id === each.id)) ?? {};
          if (refund) order.payments.push({ id, amount: -refund, method, paidAt });
        },
      );
    },
    refund({ share, method }, order) {
      const amount = -Math.round(paidOn(order) * share);
      const details = { method, paidAt: localDay(shop.clock.time) };
      return attempt(
        !order.deleted && order.cancelled && amount < 0 && canHold(order, amount),
        () => shop.pay(order.id, amount / 100, details),
        (id) => order.payments.push({ ...details, id, amount }),
      );
    },
    reopen: (_, order) =>
      attempt(
        !order.deleted && order.cancelled,
        () => shop.write(reopenOrder, order.id),
        () => (order.cancelled = null),
      ),
    remove: (_, order) =>
      attempt(
        true,
        () => shop.write(removeOrder, order.id),
        (reversal) => {
          order.deleted = true;
          undos.push({ reversal, allowed: () => true, note: () => (order.deleted = false) });
        },
      ),
    undo({ which }) {
      const [undo] = undos.splice(which % undos.length, 1);
      return undo && attempt(undo.allowed(), () => shop.write(undo.reversal), undo.note);
    },
  };

  for (const step of actions) {
    shop.clock.time += step.hours * HOUR;
    const order = orders[step.which % orders.length];
    if (order || step.kind === 'place') await moves[step.kind](step, order);
  }

  const shown = orders.filter((order) => !order.deleted);
  return {
    created: orders.length,
    orders: shown.map((order) => ({
      ...order,
      payments: livePayments(order),
      total: totalOf(order),
      paid: paidOn(order),
      balance: balanceOf(order),
      quoted: totalOf(order),
      charged: totalOf(order),
      ...(order.cancelled && { status: 'Cancelled', total: 0, balance: 0, charged: paidOn(order) }),
    })),
  };
}
