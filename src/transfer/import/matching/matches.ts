import { heldCustomers, heldItems } from '@/db/repos/imported';
import type { Db } from '@/db/sql';
import type { OnProgress } from '@/lib/progress';

import { CustomerMatcher } from './customers';
import { matchItems, type ItemMatches } from './items';
import { matchOrders, type OrderMatches } from './orders';
import { visitPaced } from '../pace';
import type { FileContents } from '../reading/contents';

/** Which of a file's records the book has already, and which it would gain. */
export interface Matches {
  orders: OrderMatches;
  items: ItemMatches;
  customers: CustomerMatcher;
}

export async function matchContents(
  db: Db,
  contents: FileContents,
  onProgress?: OnProgress,
): Promise<Matches> {
  const orders = await matchOrders(db, contents.orders);
  const items = await matchItems(await heldItems(db), contents.items, orders.added);

  // A name alone goes last, so that it finds its owner wherever in the file the phone is given.
  const buyers = orders.added.map(({ buyer }) => buyer);
  const people = contents.customers.concat(
    buyers.filter(({ phone }) => phone),
    buyers.filter(({ phone, address }) => !phone && address),
    buyers.filter(({ phone, address }) => !phone && !address),
  );
  const customers = new CustomerMatcher(await heldCustomers(db), people);
  await visitPaced(people, (person) => customers.idOf(person), onProgress);
  return { orders, items, customers };
}
