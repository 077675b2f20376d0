import { BackendError, type Backend } from '@/contract/backend';
import { problemOf, Refusal, type ProblemCode } from '@/contract/problems';
import type { Book } from '@/db/book';
import { revertUnfinishedFirstSync } from '@/db/repos/belonging';
import { readSyncState, setSyncState } from '@/db/repos/sync-state';
import { readLocalState, type Tx } from '@/db/transaction';

import { pull } from './pull';
import { LARGEST_PUSH_BYTES, push } from './push';
import type { SyncActivity, SyncRun } from './run';
import type { Authorised, Sessions } from './session';

const SMALLEST_PUSH_BYTES = 4 * 1024;

export interface EngineParts {
  book: Book;
  backend: Backend;
  sessions: Sessions;
  now(): number;
  /** Null when a sync has ended. */
  onActivity(activity: SyncActivity | null): void;
}

export interface Engine {
  /** Never fails: it resolves to what stopped it, which is also kept as `lastError`. */
  syncNow(): Promise<ProblemCode | null>;
  /** Does nothing after a failure, which only the owner's own Sync now retries. */
  syncUnlessStopped(): Promise<ProblemCode | null>;
  /** A write after which a sync that is under way can neither read nor change anything. */
  changeAccount(change: (tx: Tx) => Promise<void>): Promise<void>;
}

class AccountChanged extends Error {}

export function createEngine({ book, backend, sessions, now, onActivity }: EngineParts): Engine {
  let accountChanges = 0;
  let pushBudget = LARGEST_PUSH_BYTES;

  function runFor(userId: string): SyncRun {
    const changesAtStart = accountChanges;
    const guarded =
      <Handle, T>(work: (handle: Handle) => Promise<T>) =>
      (handle: Handle): Promise<T> =>
        accountChanges === changesAtStart ? work(handle) : Promise.reject(new AccountChanged());
    const authorised: Authorised = async (call) => (await sessions.of(userId))(call);
    return {
      userId,
      now,
      report: onActivity,
      read: (query) => book.read(guarded(query)),
      write: (change) => book.write(guarded(change)),
      pull: (since) => authorised((token) => backend.pull(token, since)),
      push: (rows) => authorised((token) => backend.push(token, rows)),
    };
  }

  async function pushQueue(run: SyncRun): Promise<void> {
    // A reset queues everything again, so it needs another push.
    while ((await push(run, pushBudget)) > 0 && (await pull(run)).wasReset);
  }

  async function exchangeRows(run: SyncRun): Promise<null> {
    const { accountId } = await run.read(readLocalState);
    if (accountId && accountId !== run.userId) throw new Refusal('otherAccount');
    await pull(run);
    try {
      await pushQueue(run);
    } catch (error) {
      if (!(error instanceof BackendError && error.code === 'currency_mismatch')) throw error;
      // Another phone stored its profile after our pull. A second pull adopts it or throws.
      await pull(run);
      await pushQueue(run);
    }
    pushBudget = Math.min(pushBudget * 2, LARGEST_PUSH_BYTES);
    await run.write((tx) => setSyncState(tx, { lastSyncedAt: tx.now, lastError: null }));
    return null;
  }

  async function noteFailure(run: SyncRun, error: unknown): Promise<ProblemCode> {
    if (error instanceof AccountChanged) throw error;
    const { code } = problemOf(error);
    if (code === 'timeout') pushBudget = Math.max(pushBudget / 4, SMALLEST_PUSH_BYTES);
    await run.write(async (tx) => {
      if (code === 'accountCurrency') await revertUnfinishedFirstSync(tx);
      await setSyncState(tx, { lastError: code });
    });
    return code;
  }

  async function attempt(afterFailureToo: boolean): Promise<ProblemCode | null> {
    try {
      const run = await book.read(async (db) => {
        const { userId, lastError } = await readSyncState(db);
        return userId && (afterFailureToo || !lastError) ? runFor(userId) : null;
      });
      return run && (await exchangeRows(run).catch((error) => noteFailure(run, error)));
    } catch (error) {
      return error instanceof AccountChanged ? null : problemOf(error).code;
    } finally {
      onActivity(null);
    }
  }

  // One sync runs at a time, and all who ask meanwhile share the next.
  let latest: Promise<ProblemCode | null> = Promise.resolve(null);
  let next: { afterFailureToo: boolean } | null = null;
  function request(afterFailureToo: boolean): Promise<ProblemCode | null> {
    if (next) {
      next.afterFailureToo ||= afterFailureToo;
      return latest;
    }
    const asked = (next = { afterFailureToo });
    latest = latest.then(() => {
      next = null;
      return attempt(asked.afterFailureToo);
    });
    return latest;
  }

  return {
    syncNow: () => request(true),
    syncUnlessStopped: () => request(false),
    changeAccount: (change) =>
      book.write((tx) => {
        accountChanges += 1;
        return change(tx);
      }),
  };
}
