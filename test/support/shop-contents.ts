import { customersPage } from '@/db/repos/customers';
import { readPeriodFigures, readStanding } from '@/db/repos/dashboard';
import { debtorsPage } from '@/db/repos/debts';
import { topItemsPage } from '@/db/repos/item-sales';
import { itemsPage } from '@/db/repos/items';
import { readOrder } from '@/db/repos/order-detail';
import { ordersPage } from '@/db/repos/order-lists';
import { readProfile } from '@/db/repos/profile';
import { topCustomersPage } from '@/db/repos/reports';
import type { Db } from '@/db/sql';
import { readLocalState } from '@/db/transaction';

import { ALL_DAYS, EVERYTHING } from './shop';

/** Uses the screens' queries, so a migration that leaves a derived table empty changes the result. */
export async function readShopContents(db: Db): Promise<Record<string, unknown>> {
  const summaries = await ordersPage(db, { oldestFirst: true }, EVERYTHING);
  return {
    profile: await readProfile(db),
    customers: await customersPage(db, '', EVERYTHING),
    items: await itemsPage(db, '', EVERYTHING),
    orders: await Promise.all(summaries.map(({ id }) => readOrder(db, id))),
    figures: await readPeriodFigures(db, ALL_DAYS),
    standing: await readStanding(db),
    debtors: await debtorsPage(db, EVERYTHING),
    topCustomers: await topCustomersPage(db, ALL_DAYS, EVERYTHING),
    topItems: await topItemsPage(db, { range: ALL_DAYS }, EVERYTHING),
    counters: await readLocalState(db),
  };
}
