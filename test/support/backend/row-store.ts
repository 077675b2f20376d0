import { API_LIMITS, type PullPage, rowKey, supersedes, type SyncRow } from '@/contract/api';
import { BackendError } from '@/contract/backend';
import { hasMixedCurrencies, isProfileRow, type SizedRow } from '@/contract/push-validation';

const EMPTY_PAGE_BYTES = 100;

/** One account's rows. Plain data, so that a backup is a copy of it. */
export interface RowStore {
  /** In the order of their stamps. */
  rows: Map<string, SizedRow & { stamp: number }>;
  stampsGiven: Set<number>;
}

export const emptyRowStore = (): RowStore => ({
  rows: new Map(),
  stampsGiven: new Set(),
});

/** A row as the network would deliver it, sharing nothing with the one that was sent. */
const overTheWire = (row: SyncRow): SyncRow => JSON.parse(JSON.stringify(row));

export function storeRows(store: RowStore, pushed: SizedRow[], nextStamp: () => number): void {
  const profiles = [...store.rows.values(), ...pushed].filter(({ row }) => isProfileRow(row));
  if (hasMixedCurrencies(profiles.map(({ row }) => row.data))) {
    throw new BackendError('currency_mismatch');
  }
  for (const { row, bytes } of pushed) {
    const key = rowKey(row);
    const rival = store.rows.get(key);
    if (rival && !supersedes(row, rival.row)) continue;
    const stamp = nextStamp();
    store.stampsGiven.add(stamp);
    store.rows.delete(key);
    store.rows.set(key, { row: overTheWire(row), bytes, stamp });
  }
}

export function readPage(
  store: RowStore,
  since: number | null,
  maxRows: number,
): Omit<PullPage, 'serverTime'> {
  const rows: SyncRow[] = [];
  let lastPulledAt = since;
  let pageBytes = EMPTY_PAGE_BYTES;
  for (const { row, bytes, stamp } of store.rows.values()) {
    if (stamp <= (since ?? 0)) continue;
    pageBytes += bytes + 1;
    if (rows.length === maxRows || pageBytes > API_LIMITS.pullBytes) {
      return { rows, lastPulledAt, hasMore: true };
    }
    rows.push(overTheWire(row));
    lastPulledAt = stamp;
  }
  return { rows, lastPulledAt, hasMore: false };
}
