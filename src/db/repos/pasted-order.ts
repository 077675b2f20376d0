import { and, eq, not } from 'drizzle-orm';

import type { PastedOrder } from '@/lib/message/fill-draft';
import { readMessage, type MessageReading, type MessageSetting } from '@/lib/message/read-message';
import { mayBeOnePerson } from '@/lib/message/same-person';
import type { Contact } from '@/lib/order-draft';

import { items } from '../schema';
import { selectMany } from '../selection';
import type { Db } from '../sql';
import { customersWithPhone, recogniseCustomer } from './customers';
import { readProfile } from './profile';

/** By the whole phone number or the exact name. In doubt, the editor offers those who might fit. */
async function savedWriter(db: Db, reading: MessageReading): Promise<Contact | null> {
  const { phone } = reading;
  // The chat's name is the owner's own for that person, wherever this order goes.
  const address = reading.name ? reading.address : null;
  const name = reading.name ?? reading.sender;
  const named = name && (await recogniseCustomer(db, { name, phone, address }));
  if (named) return named;

  const [holder, rival] = await customersWithPhone(db, phone ?? '');
  if (!holder || rival) return null;
  // A gift's order gives the number of whoever receives it, and families share a phone.
  if (reading.name && !mayBeOnePerson(reading.name, holder.name)) return null;
  const namesake = name && (await recogniseCustomer(db, { name, phone: null, address: null }));
  return namesake ? null : holder;
}

/** Reads a message against this shop's items and customers. It stores nothing. */
export async function readPastedOrder(
  db: Db,
  message: string,
  setting: Pick<MessageSetting, 'today' | 'currency'>,
): Promise<PastedOrder> {
  const { id, name, nameKey, unit, defaultPrice } = items;
  const onSale = await selectMany(db, {
    columns: { id, name, nameKey, unit, defaultPrice },
    from: items,
    where: and(not(items.deleted), eq(items.active, true)),
  });
  const reading = readMessage(message, { ...setting, items: onSale, shop: await readProfile(db) });
  return { ...reading, message, customer: await savedWriter(db, reading) };
}
