import type { Route } from '@playwright/test';

import type { Credentials } from '@/contract/api';
import type { Backend } from '@/contract/backend';
import { amend } from '@/db/amend';
import { cancelOrder } from '@/db/repos/cancelling';
import type { Flaw } from '@/lib/order-rules';

import { buyer, line, rupees } from '../../support/shop';
import { signedInShop, subscribe } from '../../support/synced-shop';
import { runWithDatabasePaused } from '../database-pause';
import { LONG_CUSTOMER_NAME } from '../long-names';
import type { Visitor } from '../visitor';

type Phone = Awaited<ReturnType<typeof signedInShop>>;

const LINE_PRICE = 123_456_789;
const ONE_MINUTE_MS = 60_000;

/** A new phone's first sync, and each state that merging concurrent edits can produce. */
export async function visitMergeConflicts(
  visitor: Visitor,
  { server, login }: { server: Backend; login: Credentials },
): Promise<void> {
  const { page } = visitor;
  await subscribe(server, login);
  const first = await signedInShop(server, { login });
  const second = await signedInShop(server, { login, profile: null });
  const deletedOrderId = await createOrder(first);
  const flawedOrderIds = await createFlawedOrders(first, second);
  const duplicateOrderId = await createDuplicateNumber(first, second);

  await visitor.chooseLanguage();
  const firstPull = new Promise<Route>((resolve) =>
    page.route(/sync\/pull/, resolve, { times: 1 }),
  );
  await visitor.tapRow('account.haveOne');
  await visitor.signIn(login);
  const pullRoute = await firstPull;
  // Delaying the request itself would race the client's timeout.
  await runWithDatabasePaused(page, async () => {
    await pullRoute.continue();
    await visitor.see('first-sync', 'sync.bringingShop');
  });
  await visitor.see('dashboard', 'orders.overpaid');

  for (const [flaw, orderId] of Object.entries(flawedOrderIds)) {
    await visitor.open(`/orders/${orderId}`);
    await visitor.see(flaw, `orders.${flaw}Body`);
  }
  await visitor.open(`/orders/${duplicateOrderId}`);
  await visitor.see('duplicate-number', 'orders.twinBody');

  await visitor.open(`/orders/${deletedOrderId}`);
  await page.context().setOffline(true);
  await visitor.tap('common.delete');
  await visitor.the('dialog').waitFor();
  await visitor.tap('common.delete');
  await visitor.text('orders.deleted').waitFor();
  // A later timestamp makes this edit win over the deletion.
  first.clock.time = Date.now() + ONE_MINUTE_MS;
  await first.write(amend, 'order', deletedOrderId, { notes: 'No nuts' });
  await first.sync();
  await page.context().setOffline(false);
  await visitor.visit('/replaced-edits', 'replaced.putBack');
  await visitor.peek('put-back-deletion', 'replaced.putBack');
}

/** Creates an order with two lines, of which one is paid. */
function createOrder(phone: Phone): Promise<string> {
  return phone.place({
    buyer: buyer(LONG_CUSTOMER_NAME),
    lines: [line('Wedding cake', 1, LINE_PRICE), line('Buffet', 1, LINE_PRICE)],
    advance: rupees(LINE_PRICE),
  });
}

async function syncPhones(first: Phone, second: Phone): Promise<void> {
  for (const phone of [first, second, first]) await phone.sync();
}

async function createFlawedOrders(first: Phone, second: Phone): Promise<Record<Flaw, string>> {
  const orderIds = {
    noLines: await createOrder(first),
    discountTooLarge: await createOrder(first),
    overpaid: await createOrder(first),
    overRefunded: await createOrder(first),
    paidThoughCancelled: await createOrder(first),
  };
  await syncPhones(first, second);

  const fullRefund = { refund: rupees(LINE_PRICE), method: 'cash' };
  await deleteLine(first, orderIds.noLines, 0);
  await deleteLine(second, orderIds.noLines, 1);
  await first.write(amend, 'order', orderIds.discountTooLarge, {
    discount: rupees(LINE_PRICE + 1),
  });
  await deleteLine(second, orderIds.discountTooLarge, 0);
  await first.pay(orderIds.overpaid, LINE_PRICE);
  await second.pay(orderIds.overpaid, LINE_PRICE);
  await first.write(cancelOrder, orderIds.overRefunded, fullRefund);
  await second.write(cancelOrder, orderIds.overRefunded, fullRefund);
  await first.write(cancelOrder, orderIds.paidThoughCancelled, fullRefund);
  await second.pay(orderIds.paidThoughCancelled, LINE_PRICE);
  await syncPhones(first, second);
  return orderIds;
}

async function deleteLine(phone: Phone, orderId: string, lineIndex: number): Promise<void> {
  const { lines } = await phone.order(orderId);
  await phone.write(amend, 'orderLine', lines[lineIndex].id, { deleted: true });
}

/** Returns the id of the later of two orders that have the same number. */
async function createDuplicateNumber(first: Phone, second: Phone): Promise<string> {
  await createOrder(first);
  second.clock.time = first.clock.time + ONE_MINUTE_MS;
  const orderId = await createOrder(second);
  await syncPhones(first, second);
  return orderId;
}
