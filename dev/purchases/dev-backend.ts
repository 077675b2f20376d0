import type { Account, Plan, SignIn } from '@/contract/api';
import { BackendError, type Backend } from '@/contract/backend';
import { createHttpBackend } from '@/sync/http-backend';

import { readTestStore, useTestStore } from './test-store';

/**
 * The real backend, except that before it reports an account it tells the dev server what the test
 * store holds, as a real store would. Having bought nothing takes nothing away.
 */
export function devBackend(serverUrl: string): Backend {
  const backend = createHttpBackend(serverUrl);

  async function withPurchases(accessToken: string, account: Account): Promise<Account> {
    const { proUnlocked, cloudExpiresAt, forced } = await readTestStore();
    const extendsCloud = (cloudExpiresAt ?? 0) > Math.max(account.cloudExpiresAt ?? 0, Date.now());
    const news: Partial<Plan> = {
      ...forced,
      ...(proUnlocked && { proUnlocked }),
      ...(extendsCloud && { cloudExpiresAt }),
    };
    if (Object.keys(news).length === 0) return account;

    const reply = await fetch(`${serverUrl}/dev/plan`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(news),
    }).catch(() => undefined);
    if (!reply?.ok) throw new BackendError(reply ? 'unavailable' : 'offline');
    useTestStore.setState({ forced: {} });
    return { ...account, ...news };
  }

  const entered = async (signIn: SignIn): Promise<SignIn> => ({
    ...signIn,
    account: await withPurchases(signIn.accessToken, signIn.account),
  });

  return {
    ...backend,
    register: (credentials) => backend.register(credentials).then(entered),
    login: (credentials) => backend.login(credentials).then(entered),
    getAccount: async (token) => withPurchases(token, await backend.getAccount(token)),
  };
}
