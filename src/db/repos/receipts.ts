import type { Language, Profile } from '@/contract/records';

import { amend } from '../amend';
import { recordById } from '../record-tables';
import type { Db } from '../sql';
import type { Tx } from '../transaction';
import { readOrder, type Order } from './order-detail';
import { readProfile } from './profile';

export interface ReceiptRecords {
  order: Order;
  business: Profile;
  /** Null until one is chosen for the order's customer. */
  language: Language | null;
}

/** Null when the order is deleted or was never there. */
export async function readReceiptRecords(db: Db, orderId: string): Promise<ReceiptRecords | null> {
  const order = await readOrder(db, orderId);
  const business = await readProfile(db);
  if (!order || !business) return null;
  const customer = await recordById(db, 'customer', order.customerId);
  return { order, business, language: customer?.language ?? null };
}

export function rememberLanguage(tx: Tx, customerId: string, language: Language): Promise<void> {
  return amend(tx, 'customer', customerId, { language });
}
