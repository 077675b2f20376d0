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

/** Read once, before any page is merged. */
interface InitialState {
  joined: boolean;
  hasAmounts: boolean;
}

/** Whether a profile in `rows` wins whatever its stamp. Throws if the two shops must not merge. */
async function shouldAdoptProfile(
  tx: Tx,
  rows: readonly PulledRow[],
  { joined, hasAmounts }: InitialState,
): Promise<boolean> {
  const { name, currency } = rows.find(({ type }) => type === 'profile')?.data ?? {};
  if (typeof name !== 'string' || typeof currency !== 'string') return false;
  const localProfile = (await readProfile(tx.db)) ?? { name, currency };
  const currencyDiffers = currency !== localProfile.currency;
  const nameDiffers = searchKey(name) !== searchKey(localProfile.name);
  if (hasAmounts && currencyDiffers) throw new Refusal('accountCurrency');
  if (hasAmounts && nameDiffers && !tx.local.accountId) throw new Refusal('otherShop');
  return currencyDiffers || !joined || isAsOnboarded(tx.db);
}

/** Returns whether an order may have been stored. */
async function mergePage(
  tx: Tx,
  rows: readonly PulledRow[],
  initialState: InitialState,
): Promise<boolean> {
  const profileWins = await shouldAdoptProfile(tx, rows, initialState);
  const { taken, unreadable } = await mergeRows(tx, rows, { source: 'server', profileWins });
  if (unreadable.some(({ reason }) => reason === 'newerFormat')) throw new Refusal('updateToSync');
  const unreadableRows = unreadable.flatMap(({ index }) => rows[index] ?? []);
  await clearAside(tx, rows);
  await putAside(tx, 'unreadable', unreadableRows);
  return taken > 0 && rows.some(({ type }) => type === 'order');
}

/** Merges the staged pages and the last one in one write, so that no screen sees half of them. */
export async function applyPull(
  tx: Tx,
  run: SyncRun,
  stagedRowCount: number,
  lastPage: PullPage,
): Promise<void> {
  const { joined, setAsideCount } = await readSyncState(tx.db);
  const totalRowCount = stagedRowCount + lastPage.rows.length;
  if (joined && totalRowCount + setAsideCount === 0) return;

  const initialState = { joined, hasAmounts: (await readCurrencyTies(tx.db)).hasAmounts };
  let ordersChanged = false;

  if (setAsideCount > 0) {
    // The app may have been updated since it could not read these.
    const entries = await setAsidePage(tx.db, { offset: 0, limit: setAsideCount });
    const rows = entries.filter(({ reason }) => reason === 'unreadable').map(({ row }) => row);
    if (await mergePage(tx, rows, initialState)) ordersChanged = true;
  }

  let mergedRowCount = 0;
  while (mergedRowCount < stagedRowCount) {
    if (totalRowCount > API_LIMITS.pullRows) {
      run.report({ step: 'applying', share: mergedRowCount / totalRowCount });
    }
    const rows = await takeStagedPage(tx);
    if (!rows) throw new Error(`staged_pages has ${mergedRowCount} of ${stagedRowCount} rows`);
    if (await mergePage(tx, rows, initialState)) ordersChanged = true;
    await tx.refreshOrders();
    mergedRowCount += rows.length;
  }
  if (await mergePage(tx, lastPage.rows, initialState)) ordersChanged = true;

  if (ordersChanged) await raiseCounters(tx);
  if (!joined) await tx.setLocal({ accountId: run.userId });
  await setSyncState(tx, { joined: true, lastPulledAt: lastPage.lastPulledAt });
}
