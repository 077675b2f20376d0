import assert from 'node:assert/strict';

import { contentOf, versionName } from './ledger';
import { TABLES } from './phone';

const sum = (values) => values.reduce((total, value) => total + value, 0);

function allAgree([first, ...others]) {
  for (const table of [...Object.values(TABLES), 'order_summaries']) {
    const rowsOn = (phone) => phone.select(`select * from ${table} order by id`);
    const expected = rowsOn(first);
    for (const other of others) {
      assert.deepEqual(rowsOn(other), expected, `Phones disagree about ${table}`);
    }
  }
}

function currentVersion(phone, type, id) {
  const table = TABLES[type];
  const sql = `select *, ${contentOf(phone, table, table)} content from ${table} where id = ?`;
  const [row] = phone.select(sql, [id]);
  assert.ok(row, `A record is lost: ${type}/${id}`);
  return { ...row, name: versionName(type, id, row.device_id, row.updated_at) };
}

function everyPaymentIsThere(phone, { edits }) {
  for (const { type, id } of edits.values()) {
    if (type !== 'payment') continue;
    const payment = currentVersion(phone, type, id);
    if (payment.counted || payment.deleted) continue;
    const order = edits.get(currentVersion(phone, 'order', payment.order_id).name);
    const deletedKnowingly = order?.content === 'deleted' && order.paymentsInView.includes(id);
    assert.ok(deletedKnowingly, `A payment is hidden: ${id}`);
  }
}

function noEditVanished(phones, { versions, edits, superseded, reviewed }) {
  const listed = phones
    .flatMap((phone) => phone.select('select version from replaced_edits'))
    .map(({ version }) => JSON.parse(version))
    .map(({ type, id, deviceId, updatedAt }) => versionName(type, id, deviceId, updatedAt));

  // Two owners who made the very same change need it accounted for only once.
  const outcome = ({ type, id, content }) => `${type}/${id} ${content}`;
  const known = [...superseded, ...reviewed, ...listed].flatMap((name) => versions.get(name) ?? []);
  const accountedFor = new Set(known.map(outcome));
  for (const edit of edits.values()) {
    const isCurrent = edit.content === currentVersion(phones[0], edit.type, edit.id).content;
    assert.ok(
      isCurrent || accountedFor.has(outcome(edit)),
      `An edit vanished: ${edit.name} ${edit.content}`,
    );
  }
}

function totalsAreRight(phone) {
  const live = (table, id) =>
    phone.select(`select * from ${table} where order_id = ? and not deleted`, [id]);
  for (const summary of phone.select('select * from order_summaries')) {
    const order = currentVersion(phone, 'order', summary.id);
    const amounts = live('order_lines', order.id).map((line) =>
      Number((BigInt(line.qty) * BigInt(line.unit_price) + 500n) / 1000n),
    );
    const total = Math.max(0, sum(amounts) - order.discount + order.delivery_fee);
    const cancelled = order.cancelled_at !== null;
    const paid = sum(live('payments', order.id).map(({ amount }) => amount));
    assert.deepEqual(
      [summary.total, summary.paid, summary.balance],
      cancelled ? [0, paid, 0] : [total, paid, total - paid],
      `Cached totals are wrong: ${order.id}`,
    );
  }
}

function numbersAreUnique(phone) {
  const repeated = 'select number from order_summaries group by number, twin having count(*) > 1';
  assert.deepEqual(phone.select(repeated), [], 'Two orders show the same number');
}

function isAtRest(phone) {
  const [state] = phone.select(`select
    (select count(*) from sync_queue) + (select count(*) from staged_pages)
      + (select count(*) from set_aside) waiting,
    next_order_no > (select coalesce(max(number), 0) from orders)
      and orders_created_count >= (select count(*) from orders) covered from local_state`);
  assert.equal(state.waiting, 0, 'A queue is not empty');
  assert.ok(state.covered, 'The counters do not cover every order');
}

/** Called after every step. */
export function countersNeverFall(phone) {
  const [now] = phone.select('select next_order_no a, orders_created_count b from local_state');
  const before = phone.counters ?? now;
  assert.ok(now.a >= before.a && now.b >= before.b, 'A counter fell');
  phone.counters = now;
}

export function checkSettled(phones, ledger) {
  phones.forEach(ledger.collect);
  allAgree(phones);
  everyPaymentIsThere(phones[0], ledger);
  noEditVanished(phones, ledger);
  totalsAreRight(phones[0]);
  numbersAreUnique(phones[0]);
  phones.forEach(isAtRest);
}
