import { useShallow } from 'zustand/react/shallow';

import type { Plan } from '@/contract/api';
import type { Entitlement } from '@/contract/purchases';
import { entitlementFrom, NO_PLAN } from '@/lib/entitlement';

import { keptStore } from './kept-store';

type PlanSource = 'store' | 'account';

/** Each source's last answer. Only its next answer replaces it, so Pro works offline for good. */
export const useKnownPlans = keptStore<Record<PlanSource, Plan & { checkedAt?: number }>>(
  'entitlement',
  { store: NO_PLAN, account: NO_PLAN },
);

export function notePlan(source: PlanSource, { proUnlocked, cloudExpiresAt }: Plan): void {
  useKnownPlans.setState({ [source]: { proUnlocked, cloudExpiresAt, checkedAt: Date.now() } });
}

export function currentEntitlement({ store, account } = useKnownPlans.getState()): Entitlement {
  return entitlementFrom([store, account], Date.now());
}

export const useEntitlement = (): Entitlement => useKnownPlans(useShallow(currentEntitlement));
