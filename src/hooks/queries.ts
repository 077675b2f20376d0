import { RECORD_TYPES } from '@/contract/record-types';
import { isBackupDue } from '@/db/repos/backup-due';
import {
  customerCount,
  customersPage,
  customersWithPhone,
  readCustomer,
  recogniseCustomer,
} from '@/db/repos/customers';
import { readPeriodFigures, readStanding } from '@/db/repos/dashboard';
import { debtorsPage, debtsOf } from '@/db/repos/debts';
import { dueOrdersPage, readDueCounts, schedulePage } from '@/db/repos/due';
import { countExportedRows } from '@/db/repos/exported';
import { readItemSales, soldLinesPage, topItemsPage } from '@/db/repos/item-sales';
import { itemCount, itemsPage } from '@/db/repos/items';
import { readMilestones } from '@/db/repos/milestones';
import { readNewOrderSources } from '@/db/repos/new-order-sources';
import { readOrder } from '@/db/repos/order-detail';
import { attentionPage, orderCount, ordersPage, tallyOrders } from '@/db/repos/order-lists';
import { readDispatch } from '@/db/repos/parcels';
import { takingsPage, tallyTakings } from '@/db/repos/payments';
import { readProfile } from '@/db/repos/profile';
import { readReceiptRecords } from '@/db/repos/receipts';
import { replacedEditCount, replacedEditsPage } from '@/db/repos/replaced-edits';
import { readReport, topCustomersPage, trendPointsPage } from '@/db/repos/reports';
import { setAsidePage } from '@/db/repos/set-aside';
import { readStatement } from '@/db/repos/statements';
import { suggestCustomers, suggestItems, suggestRepeats } from '@/db/repos/suggestions';
import { pendingCount, readSyncState } from '@/db/repos/sync-state';
import { linesToMakePage, readWorkloads } from '@/db/repos/to-make';
import type { Db, Page } from '@/db/sql';
import { readLocalState, type Topic } from '@/db/transaction';

/** A read, and the topics whose change makes its answer stale. */
export interface LiveQuery<Args extends unknown[], Result> {
  name: string;
  topics: readonly Topic[];
  read(db: Db, ...args: Args): Promise<Result>;
}

function live<Args extends unknown[], Result>(
  name: string,
  read: (db: Db, ...args: Args) => Promise<Result>,
  topics: readonly Topic[],
): LiveQuery<Args, Result> {
  return { name, read, topics };
}

// An order's figures come from all of these, and its row shows the customer's name.
const ORDERS: Topic[] = ['order', 'orderStatus', 'orderLine', 'payment', 'customer'];
const ORDERS_AND_ITEMS: Topic[] = [...ORDERS, 'item'];
const SYNCING: Topic[] = [...RECORD_TYPES, 'syncState'];

export const queries = {
  profile: live('profile', readProfile, ['profile']),
  localState: live('localState', readLocalState, ['localState']),
  milestones: live('milestones', readMilestones, ['milestone']),
  backupDue: live('backupDue', isBackupDue, ['milestone', 'order', 'syncState']),
  replacedEdits: live('replacedEdits', replacedEditsPage, [
    ...ORDERS_AND_ITEMS,
    'profile',
    'replacedEdit',
  ]),
  replacedEditCount: live('replacedEditCount', replacedEditCount, ['replacedEdit']),
  syncState: live('syncState', readSyncState, SYNCING),
  pendingCount: live('pendingCount', pendingCount, SYNCING),
  setAside: live('setAside', (db, _: null, page: Page) => setAsidePage(db, page), ['syncState']),
  periodFigures: live('periodFigures', readPeriodFigures, ORDERS),
  standing: live('standing', readStanding, ORDERS),
  attention: live('attention', (db, _: null, page: Page) => attentionPage(db, page), ORDERS),
  dueCounts: live('dueCounts', readDueCounts, ORDERS),
  schedule: live('schedule', schedulePage, ORDERS),
  dueOrders: live('dueOrders', dueOrdersPage, ORDERS),
  workloads: live('workloads', readWorkloads, ORDERS_AND_ITEMS),
  linesToMake: live('linesToMake', linesToMakePage, ORDERS_AND_ITEMS),
  dispatch: live('dispatch', readDispatch, [...ORDERS, 'profile']),
  order: live('order', readOrder, ORDERS_AND_ITEMS),
  newOrderSources: live('newOrderSources', readNewOrderSources, [
    ...ORDERS_AND_ITEMS,
    'localState',
  ]),
  receipt: live('receipt', readReceiptRecords, [...ORDERS_AND_ITEMS, 'profile']),
  orders: live('orders', ordersPage, ORDERS),
  orderCount: live('orderCount', orderCount, ORDERS),
  orderTally: live('orderTally', tallyOrders, ORDERS),
  takings: live('takings', takingsPage, ORDERS),
  takingsTally: live('takingsTally', tallyTakings, ORDERS),
  exportedRowCounts: live('exportedRowCounts', countExportedRows, ORDERS),
  report: live('report', readReport, ORDERS_AND_ITEMS),
  trendPoints: live('trendPoints', trendPointsPage, ORDERS),
  topCustomers: live('topCustomers', topCustomersPage, ORDERS),
  topItems: live('topItems', topItemsPage, ORDERS_AND_ITEMS),
  itemSales: live('itemSales', readItemSales, ORDERS_AND_ITEMS),
  soldLines: live('soldLines', soldLinesPage, ORDERS_AND_ITEMS),
  customer: live('customer', readCustomer, ORDERS),
  customers: live('customers', customersPage, ORDERS),
  customerCount: live('customerCount', customerCount, ORDERS),
  customersWithPhone: live('customersWithPhone', customersWithPhone, ORDERS),
  recognisedCustomer: live('recognisedCustomer', recogniseCustomer, ORDERS),
  debtors: live('debtors', (db, _: null, page: Page) => debtorsPage(db, page), ORDERS),
  debts: live('debts', debtsOf, ORDERS),
  statement: live('statement', readStatement, [...ORDERS, 'profile']),
  items: live('items', itemsPage, ['item']),
  itemCount: live('itemCount', itemCount, ['item']),
  suggestedCustomers: live('suggestedCustomers', suggestCustomers, ORDERS),
  suggestedItems: live('suggestedItems', suggestItems, ORDERS_AND_ITEMS),
  suggestedRepeats: live('suggestedRepeats', suggestRepeats, ORDERS),
};
