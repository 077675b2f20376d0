import type { Account, Credentials, ResetConfirmation, SignIn } from '@/contract/api';
import { BackendError } from '@/contract/backend';
import type { Secrets } from '@/contract/device';
import type { ProblemCode } from '@/contract/problems';
import { eraseRecords, forgetPulled, handRecordsTo } from '@/db/repos/belonging';
import { readProfile } from '@/db/repos/profile';
import { readSyncState, setSyncState } from '@/db/repos/sync-state';

import { createEngine, type Engine, type EngineParts } from './engine';
import { createSessions, type Authorised } from './session';

interface CloudParts extends Omit<EngineParts, 'sessions'> {
  secrets: Secrets;
  /** Hears each answer of the server about the account's plan. */
  onAccount(account: Account): void;
}

/** All that the app does with the server. Signing in does not itself start a sync. */
export interface Cloud extends Omit<Engine, 'changeAccount'> {
  register(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Also signs in. */
  resetPassword(confirmation: ResetConfirmation): Promise<void>;
  /** Asks for the account's plan, and restarts a sync that had stopped for lack of one. */
  checkAccount(): Promise<void>;
  signOut(): Promise<void>;
  /** The phone's records stay, and belong to no account. */
  deleteAccount(): Promise<void>;
  /** The two answers to signing in to an account that the phone's records do not belong to. */
  copyRecordsIn(): Promise<void>;
  removeRecords(): Promise<void>;
}

const SIGNED_OUT = { userId: null, email: null, lastError: null };

export function createCloud({ secrets, onAccount, ...parts }: CloudParts): Cloud {
  const { book, backend } = parts;
  const sessions = createSessions(backend, secrets);
  const { changeAccount, ...engine } = createEngine({ ...parts, sessions });

  async function session(): Promise<Authorised | null> {
    const { userId } = await book.read(readSyncState);
    return userId ? sessions.of(userId) : null;
  }

  async function enter(signIn: SignIn): Promise<void> {
    const { id: userId, email } = signIn.account;
    await sessions.begin(signIn);
    await changeAccount(async (tx) => {
      // A phone with no shop has nothing that could belong to the account before.
      if (!(await readProfile(tx.db))) await eraseRecords(tx);
      // Pages staged by an unfinished first sync may be another account's.
      else if (!tx.local.accountId) await forgetPulled(tx);
      await setSyncState(tx, { userId, email, lastError: null });
    });
    onAccount(signIn.account);
  }

  async function checkAccount(): Promise<void> {
    const account = await (await session())?.(backend.getAccount);
    const { userId, lastError } = await book.read(readSyncState);
    if (!account || account.id !== userId) return;
    onAccount(account);
    const renewed = lastError === 'plan_inactive' && (account.cloudExpiresAt ?? 0) > parts.now();
    if (renewed) void engine.syncNow();
  }

  /** `plan_inactive` means that the cached plan is stale. */
  async function refreshPlanIfInactive(problem: ProblemCode | null): Promise<ProblemCode | null> {
    if (problem === 'plan_inactive') await checkAccount().catch(() => undefined);
    return problem;
  }

  /** A sync that succeeds after `plan_inactive` shows that the cached plan is stale. */
  async function syncNow(): Promise<ProblemCode | null> {
    const [previousState, problem] = await Promise.all([
      book.read(readSyncState).catch(() => null),
      engine.syncNow(),
    ]);
    const isRenewed = previousState?.lastError === 'plan_inactive' && problem === null;
    if (isRenewed) await checkAccount().catch(() => undefined);
    return refreshPlanIfInactive(problem);
  }

  return {
    checkAccount,
    syncNow,
    syncUnlessStopped: () => engine.syncUnlessStopped().then(refreshPlanIfInactive),
    register: (credentials) => backend.register(credentials).then(enter),
    signIn: (credentials) => backend.login(credentials).then(enter),
    requestPasswordReset: (email) => backend.requestPasswordReset(email),

    async resetPassword({ email, password, code }) {
      await backend.confirmPasswordReset({ email, password, code });
      await enter(await backend.login({ email, password }));
    },

    async signOut() {
      await changeAccount((tx) => setSyncState(tx, SIGNED_OUT));
      await sessions.end();
    },

    async deleteAccount() {
      const authorised = await session();
      if (!authorised) throw new BackendError('unauthorized');
      await authorised(backend.deleteAccount);
      await changeAccount(async (tx) => {
        const { userId } = await readSyncState(tx.db);
        if (tx.local.accountId === userId) await handRecordsTo(tx, null);
        await setSyncState(tx, SIGNED_OUT);
      });
      await sessions.end();
    },

    copyRecordsIn: () =>
      changeAccount(async (tx) => handRecordsTo(tx, (await readSyncState(tx.db)).userId)),
    removeRecords: () => changeAccount(eraseRecords),
  };
}
