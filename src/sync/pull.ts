import type { PullPage } from '@/contract/api';
import { BackendError } from '@/contract/backend';
import { syncFromTheStart } from '@/db/repos/belonging';
import { stagedRowCount, stagePage } from '@/db/repos/staged-pages';
import { readSyncState } from '@/db/repos/sync-state';

import { applyPull } from './apply';
import type { SyncRun } from './run';

// Below this, a difference is the network's delay and not worth a write.
const CLOCK_TOLERANCE_MS = 2000;

/** Fetches and applies all that is new. `wasReset` says that the server had lost its history. */
export async function pull(run: SyncRun): Promise<{ wasReset: boolean }> {
  const since = (await run.read(readSyncState)).lastPulledAt;
  let staged = await run.read(stagedRowCount);
  run.report({ step: 'receiving', rows: staged });
  let reply = await run.pull(since);
  if (since === null && 'reset' in reply) throw new BackendError('bad_reply');

  while ('rows' in reply && reply.hasMore) {
    const page: PullPage = reply;
    // The next page is on its way while this one goes to disk.
    [reply] = await Promise.all([
      run.pull(page.lastPulledAt),
      run.write((tx) => stagePage(tx, page)),
    ]);
    staged += page.rows.length;
    run.report({ step: 'receiving', rows: staged });
  }
  if ('reset' in reply) {
    await run.write(syncFromTheStart);
    await pull(run);
    return { wasReset: true };
  }

  const lastPage = reply;
  const clockOffset = lastPage.serverTime - run.now();
  await run.write(async (tx) => {
    const drift = Math.abs(clockOffset - tx.local.clockOffset);
    if (drift > CLOCK_TOLERANCE_MS) await tx.setLocal({ clockOffset });
    await applyPull(tx, run, staged, lastPage);
  });
  return { wasReset: false };
}
