import type { Plan } from '@/contract/api';
import { NO_PLAN } from '@/lib/entitlement';
import { keptStore } from '@/stores/kept-store';

export const OUTCOMES = ['succeeds', 'fails', 'is cancelled'] as const;

interface TestStore extends Plan {
  nextPurchase: (typeof OUTCOMES)[number];
  /** What the test switch set, until the dev server has been told. */
  forced: Partial<Plan>;
  /** After a reinstall, earlier purchases are unknown until Restore asks for them. */
  awaitsRestore: boolean;
}

/** What an app store would remember of this buyer. It outlives a simulated reinstall. */
export const useTestStore = keptStore<TestStore>('test-store', {
  ...NO_PLAN,
  nextPurchase: 'succeeds',
  forced: {},
  awaitsRestore: false,
});

const loaded = Promise.resolve(useTestStore.persist.rehydrate());

export const readTestStore = (): Promise<TestStore> => loaded.then(useTestStore.getState);
