import { API_LIMITS, type PulledRow, type PullPage } from '@/contract/api';
import { Refusal } from '@/contract/problems';
import { mergeRows } from '@/db/merge';
import { raiseCounters } from '@/db/repos/counters';
import { isAsOnboarded, readCurrencyTies, readProfile } from '@/db/repos/profile';
import { clearAside, putAside, setAsidePage } from '@/db/repos/set-aside';
import { takeStagedPage } from '@/db/repos/staged-pages';
import { readSyncState, setSyncState } from '@/db/repos/sync-state';
import type { Tx } from '@/db/transaction';
import { searchKey } from '@/lib/search-key';

import type { SyncRun } from './run';

/** Merges the staged pages and the last one in one write, so that no screen sees half of them. */
export async function applyPull(
  tx: Tx,
  run: SyncRun,
  stagedRows: number,
  lastPage: PullPage,
): Promise<void> {
  const { joined, setAsideCount } = await readSyncState(tx.db);
  const total = stagedRows + lastPage.rows.length;
  if (joined && total + setAsideCount === 0) return;

  const { hasAmounts } = await readCurrencyTies(tx.db);
  let ordersArrived = false;
  let anyAside = setAsideCount > 0;

  async function profileWinsIn(rows: readonly PulledRow[]): Promise<boolean> {
    const { name, currency } = rows.find(({ type }) => type === 'profile')?.data ?? {};
    if (typeof name !== 'string' || typeof currency !== 'string') return false;
    const ours = (await readProfile(tx.db)) ?? { name, currency };
    const differs = currency !== ours.currency;
    if (differs && hasAmounts) throw new Refusal('accountCurrency');
    const isShopOfItsOwn = hasAmounts && !tx.local.accountId;
    if (isShopOfItsOwn && searchKey(name) !== searchKey(ours.name)) throw new Refusal('otherShop');
    return differs || !joined || isAsOnboarded(tx.db);
  }

  async function merge(rows: readonly PulledRow[]): Promise<void> {
    const profileWins = await profileWinsIn(rows);
    const { taken, unreadable } = await mergeRows(tx, rows, { source: 'server', profileWins });
    if (unreadable.some(({ reason }) => reason === 'newerFormat'))
      throw new Refusal('updateToSync');
    if (anyAside) await clearAside(tx, rows);
    anyAside ||= unreadable.length > 0;
    await putAside(
      tx,
      'unreadable',
      unreadable.flatMap(({ index }) => rows[index] ?? []),
    );
    ordersArrived ||= taken > 0 && rows.some(({ type }) => type === 'order');
  }

  if (setAsideCount > 0) {
    // The app may have been updated since it could not read these.
    const aside = await setAsidePage(tx.db, { offset: 0, limit: setAsideCount });
    await merge(aside.flatMap(({ reason, row }) => (reason === 'unreadable' ? row : [])));
  }

  for (let done = 0; done < stagedRows;) {
    if (total > API_LIMITS.pullRows) run.report({ step: 'applying', share: done / total });
    const rows = await takeStagedPage(tx);
    if (!rows) throw new Error('A staged page is missing');
    await merge(rows);
    await tx.refreshOrders();
    done += rows.length;
  }
  await merge(lastPage.rows);

  if (ordersArrived) await raiseCounters(tx);
  if (!joined) await tx.setLocal({ accountId: run.userId });
  await setSyncState(tx, { joined: true, lastPulledAt: lastPage.lastPulledAt });
}
