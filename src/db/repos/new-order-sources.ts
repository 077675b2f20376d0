import type { Contact, RepeatableOrder } from '@/lib/order-draft';

import { recordById } from '../record-tables';
import type { Db } from '../sql';
import { readLocalState } from '../transaction';
import { readCustomer } from './customers';
import { readToRepeat } from './order-detail';

/** The id of the order to repeat, or of the customer to order for. */
export type NewOrderParams = { repeat?: string; customer?: string };

export interface NewOrderSources {
  ordersCreatedCount: number;
  /** True when the app was killed between saving the order `draftId` and deleting its draft. */
  isDraftSaved: boolean;
  orderToRepeat: RepeatableOrder | null;
  customer: Contact | null;
}

/** The stored data that the form of a new order starts from. */
export async function readNewOrderSources(
  db: Db,
  params: NewOrderParams,
  draftId?: string,
): Promise<NewOrderSources> {
  const savedDraft = draftId ? await recordById(db, 'order', draftId) : undefined;
  return {
    ordersCreatedCount: (await readLocalState(db)).ordersCreatedCount,
    isDraftSaved: savedDraft !== undefined,
    orderToRepeat: params.repeat ? await readToRepeat(db, params.repeat) : null,
    customer: params.customer ? await readCustomer(db, params.customer) : null,
  };
}
