import { RECORD_TYPES } from '@/contract/record-types';
import { amend } from '@/db/amend';
import { mergeRows } from '@/db/merge';
import { RECORD_TABLES } from '@/db/record-tables';
import { raiseCounters } from '@/db/repos/counters';
import { replacedEdits } from '@/db/schema';
import { toRow } from '@/lib/envelope';

import { openShop } from './shop';

/** Every record of a shop as it would travel, in an order that does not depend on the phone. */
export async function rowsOf(shop, types = RECORD_TYPES) {
  const rows = [];
  for (const type of types) {
    const table = RECORD_TABLES[type];
    const records = await shop.read((db) => db.select().from(table).orderBy(table.id));
    rows.push(...records.map((record) => toRow(type, record)));
  }
  return rows;
}

export const receive = (shop, rows, options = {}) =>
  shop.write(async (tx) => {
    const outcome = await mergeRows(tx, rows, { source: 'server', ...options });
    await raiseCounters(tx);
    return outcome;
  });

export const send = async (from, to, options = {}) => receive(to, await rowsOf(from), options);

export const edit = (shop, type, id, changes) => shop.write(amend, type, id, changes);

export const replacedOn = async (shop) =>
  (await shop.read((db) => db.select().from(replacedEdits))).map(({ version }) => version);

/** Two phones in step, holding one order. The second's clock is a minute ahead, so its edits win. */
export async function twoPhones(order = {}) {
  const early = await openShop();
  const orderId = await early.place(order);
  const late = await openShop({ profile: null, time: early.clock.time + 60_000 });
  await send(early, late);
  await early.takeQueue();
  return { early, late, orderId, order: await early.order(orderId) };
}
