import { heldCustomers, heldItems } from '@/db/repos/imported';
import type { Db } from '@/db/sql';
import type { OnProgress } from '@/lib/progress';

import { CustomerMatcher, resemblanceTest } from './customers';
import { matchItems, type ItemMatches } from './items';
import { matchOrders, type OrderMatches } from './orders';
import { visitPaced } from '../pace';
import type { FileContents } from '../reading/contents';
import type { Finding } from '../reading/context';

/** Which of a file's records the book has already, and which it would gain. */
export interface Matches {
  orders: OrderMatches;
  items: ItemMatches;
  customers: CustomerMatcher;
  customerRemarks: Finding[];
}

export async function matchContents(
  db: Db,
  contents: FileContents,
  onProgress?: OnProgress,
): Promise<Matches> {
  const orders = await matchOrders(db, contents.orders, contents.log);
  const items = await matchItems(await heldItems(db), contents.items, orders.added);

  // A name alone goes last, so that it finds its owner wherever in the file the phone is given.
  const buyers = orders.added.map(({ buyer }) => buyer);
  const people = [
    ...contents.customers,
    ...buyers.filter(({ phone }) => phone),
    ...buyers.filter(({ phone, address }) => !phone && address),
    ...buyers.filter(({ phone, address }) => !phone && !address),
  ];
  const held = await heldCustomers(db);
  const customers = new CustomerMatcher(held, people);
  await visitPaced(people, (person) => customers.idOf(person), onProgress);

  const newcomers = [...customers.added.values()].filter(({ saved }) => saved);
  const similar = new Set(newcomers.length ? newcomers.filter(resemblanceTest(held)) : []);
  const customerRemarks = [
    ...contents.customers.filter((customer) => similar.has(customer)),
    ...orders.added.flatMap(({ buyer, sheet, line }) =>
      similar.has(buyer) ? { ...buyer, sheet, line } : [],
    ),
  ].map(({ sheet, line, name }): Finding => ({
    sheet,
    line,
    cause: 'similarCustomer',
    text: name,
  }));
  return { orders, items, customers, customerRemarks };
}
