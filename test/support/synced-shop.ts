import { pendingCount, readSyncState } from '@/db/repos/sync-state';
import { createCloud } from '@/sync/cloud';

import { openShop } from './shop';

export const OWNER = { email: 'owner@example.com', password: 'a long password' };
export const NEIGHBOUR = { email: 'neighbour@example.com', password: 'another password' };
export const SUBSCRIBED = { cloudExpiresAt: Date.UTC(2100, 0) };

export async function subscribe(backend, login = OWNER) {
  await backend.register(login);
  await backend.setPlan(login.email, SUBSCRIBED);
  return backend;
}

/** A shop that is signed in, and has not synced yet. */
export async function signedInShop(backend, { login = OWNER, ...options } = {}) {
  const shop = await openShop({ time: Date.now(), ...options });
  const keychain = new Map();
  const phone = {
    ...shop,
    keychain,
    accountsHeard: [],
    activities: [],
    sync: () => phone.cloud.syncNow(),
    state: () => shop.read(readSyncState),
    pending: () => shop.read(pendingCount),
    /** Only the disk and the keychain survive. */
    restart() {
      phone.cloud = createCloud({
        book: shop.book,
        backend,
        now: () => shop.clock.time,
        secrets: {
          get: async (key) => keychain.get(key) ?? null,
          set: async (key, value) => void keychain.set(key, value),
          remove: async (key) => void keychain.delete(key),
        },
        onAccount: (account) => phone.accountsHeard.push(account),
        onActivity: (activity) => phone.activities.push(activity),
      });
    },
  };
  phone.restart();
  await phone.cloud.signIn(login);
  return phone;
}

export async function syncInTurn(...phones) {
  for (const phone of phones) expect(await phone.sync()).toBeNull();
}
