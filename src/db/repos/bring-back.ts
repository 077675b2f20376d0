import { Refusal } from '@/contract/problems';

import { amend, stillThere, UNDELETED } from '../amend';
import { recordById } from '../record-tables';
import type { Tx } from '../transaction';
import { saveItem } from './items';
import { savePayment } from './payments';

/** Parents first. A removed line is an edit to its order, so it is not offered. */
export const RETURNABLE_TYPES = ['customer', 'item', 'order', 'payment'] as const;

export type ReturnableType = (typeof RETURNABLE_TYPES)[number];
export type DeletedIds = Record<ReturnableType, string[]>;

const UNDELETE: Record<ReturnableType, (tx: Tx, id: string) => Promise<void>> = {
  customer: (tx, id) => amend(tx, 'customer', id, { deleted: false }),
  item: async (tx, id) => saveItem(tx, id, stillThere(await recordById(tx.db, 'item', id))),
  order: (tx, id) => amend(tx, 'order', id, UNDELETED),
  async payment(tx, id) {
    // It is checked against a balance that this same write may have changed.
    await tx.refreshOrders();
    await savePayment(tx, stillThere(await recordById(tx.db, 'payment', id)));
  },
};

/**
 * Undeletes records as they last were, each as a new edit. Resolves to how many stay deleted because
 * a rule refuses them, such as a payment on an order that has since been paid in full.
 */
export async function bringBack(tx: Tx, deleted: Partial<DeletedIds>): Promise<number> {
  let refused = 0;
  for (const type of RETURNABLE_TYPES) {
    for (const id of deleted[type] ?? []) {
      await UNDELETE[type](tx, id).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        refused += 1;
      });
    }
  }
  return refused;
}
