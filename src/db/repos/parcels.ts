import { and, eq } from 'drizzle-orm';

import type { Day, Profile } from '@/contract/records';
import type { Contact } from '@/lib/order-draft';
import type { OrderNumber } from '@/lib/order-number';

import { customers, orders, orderSummaries as summaries } from '../schema';
import type { Db } from '../sql';
import { contactColumns, deliveryAddress } from './customers';
import { dueWithin } from './due';
import { BY_DATE, ordersWhere } from './order-lists';
import { readProfile } from './profile';

/** All that a courier is told of an order. Notes are not read, so no label can show them. */
export interface Parcel extends OrderNumber {
  /** Null while an order's customer has not reached this phone. */
  recipient: Contact | null;
  balance: number;
}

export interface Dispatch {
  sender: Profile;
  parcels: Parcel[];
}

/** One order, or the open orders that are due on a day. A cancelled order is never sent. */
export type ParcelChoice = { orderId: string } | { day: Day };

export async function readDispatch(db: Db, choice: ParcelChoice): Promise<Dispatch | null> {
  const { number, twin, balance } = summaries;
  const parcels = await db
    .select({ number, twin, balance, recipient: { ...contactColumns, address: deliveryAddress } })
    .from(summaries)
    .innerJoin(orders, eq(orders.id, summaries.id))
    .leftJoin(customers, eq(customers.id, summaries.customerId))
    .where(
      'day' in choice
        ? dueWithin({ from: choice.day, to: choice.day })
        : and(eq(summaries.id, choice.orderId), ordersWhere({ standing: true })),
    )
    .orderBy(summaries.attention, ...BY_DATE);
  const sender = await readProfile(db);
  return sender && { sender, parcels };
}
