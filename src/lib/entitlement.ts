import type { Plan } from '@/contract/api';
import type { Entitlement } from '@/contract/purchases';

export const NO_PLAN: Plan = { proUnlocked: false, cloudExpiresAt: null };

/** The most that any of these plans gives. */
export function entitlementFrom(plans: readonly Plan[], now: number): Entitlement {
  const ends = plans.flatMap(({ cloudExpiresAt }) => cloudExpiresAt ?? []);
  return {
    proUnlocked: plans.some(({ proUnlocked }) => proUnlocked),
    cloudActive: ends.some((end) => end > now),
    cloudExpiresAt: ends.length ? Math.max(...ends) : null,
  };
}
