import type { Plan } from '@/contract/api';
import type { Network } from '@/contract/device';
import {
  PurchaseError,
  type Entitlement,
  type Product,
  type Purchases,
} from '@/contract/purchases';
import { entitlementFrom } from '@/lib/entitlement';
import dayjs from 'dayjs';

import { readTestStore, useTestStore } from './test-store';

const SAMPLE_PRODUCTS: Product[] = [
  { id: 'pro', price: 'Rs 2,900' },
  { id: 'cloud', price: 'Rs 1,900' },
];

export const aYearFromNow = (): number => dayjs().add(1, 'year').valueOf();

/** Stands in for an app store. Nothing is charged. */
export function localPurchases(network: Network): Purchases {
  async function connect(): Promise<void> {
    if (!(await network.isOnline())) throw new PurchaseError('offline');
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connect();
    const store = await readTestStore();
    return entitlementFrom(store.awaitsRestore ? [] : [store], Date.now());
  }

  async function restore(): Promise<Entitlement> {
    await connect();
    useTestStore.setState({ awaitsRestore: false });
    return getEntitlement();
  }

  async function buy(plan: Partial<Plan>): Promise<Entitlement> {
    await connect();
    const { nextPurchase } = await readTestStore();
    useTestStore.setState({ nextPurchase: 'succeeds' });
    if (nextPurchase === 'is cancelled') throw new PurchaseError('cancelled');
    if (nextPurchase === 'fails') throw new Error('The card was declined');
    useTestStore.setState(plan);
    return restore();
  }

  return {
    getProducts: () => connect().then(() => SAMPLE_PRODUCTS),
    buyProUnlock: () => buy({ proUnlocked: true }),
    buyCloudPlan: () => buy({ cloudExpiresAt: aYearFromNow() }),
    restore,
    getEntitlement,
  };
}
