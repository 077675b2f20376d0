import { Refusal } from '@/contract/problems';
import type { Stored } from '@/contract/records';
import type { TypedRecord } from '@/lib/envelope';
import { orderProblem } from '@/lib/order-rules';
import { subtotalOf, totalOf } from '@/lib/totals';

import { amend, stillThere } from '../amend';
import { recordById } from '../record-tables';
import type { Tx } from '../transaction';
import { removeCustomer } from './customers';
import { removeItem, saveItem } from './items';
import { linesOf, paymentsOf, readOrder, readSummary } from './order-detail';
import { removeOrder } from './orders';
import { removePayment, savePayment } from './payments';
import { readProfile, saveProfile } from './profile';

type Figures = Parameters<typeof orderProblem>[0];

const totalFor = (figures: Figures): number => totalOf(subtotalOf(figures.lines), figures);

/** An order that a merge left unsound may take several steps to mend, so it need only be no worse. */
function checkChange(before: Figures, after: Figures): void {
  const problem = orderProblem(after);
  const noWorse =
    problem?.code === orderProblem(before)?.code && totalFor(after) >= totalFor(before);
  if (problem && !noWorse) throw new Refusal(problem.code);
}

async function putOrderBack(tx: Tx, order: Stored<'order'>): Promise<void> {
  const current = stillThere(await recordById(tx.db, 'order', order.id));
  const lines = await linesOf(tx.db, order.id);
  const paid = (await paymentsOf(tx.db, order.id)).reduce((sum, { amount }) => sum + amount, 0);
  checkChange({ ...current, lines, paid }, { ...order, lines, paid });
  await tx.save('order', [order]);
}

async function putLineBack(tx: Tx, line: Stored<'orderLine'>): Promise<void> {
  const order = stillThere(await readOrder(tx.db, line.orderId));
  const others = order.lines.filter(({ id }) => id !== line.id);
  checkChange(order, { ...order, lines: line.deleted ? others : [...others, line] });
  await tx.save('orderLine', [line]);
}

/** Makes an earlier version of a record the current one, as a new edit under the usual rules. */
export async function putVersionBack(tx: Tx, { type, record }: TypedRecord): Promise<unknown> {
  const { id, deleted } = record;
  switch (type) {
    case 'profile': {
      // The amounts are in today's currency, whatever the profile said then.
      const { currency } = stillThere(await readProfile(tx.db));
      return saveProfile(tx, { ...record, currency });
    }
    case 'customer':
      return deleted ? removeCustomer(tx, id) : tx.save(type, [record]);
    case 'item':
      return deleted ? removeItem(tx, id) : saveItem(tx, id, record);
    case 'order':
      return deleted ? removeOrder(tx, id) : putOrderBack(tx, record);
    case 'orderStatus':
      stillThere(await readSummary(tx.db, id));
      return amend(tx, type, id, {
        status: record.status,
        statusChangedAt: tx.now,
      });
    case 'orderLine':
      return putLineBack(tx, record);
    case 'payment':
      return deleted ? removePayment(tx, id) : savePayment(tx, record);
  }
}
