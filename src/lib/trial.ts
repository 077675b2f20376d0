export const TRIAL_ORDERS = 20;

export function trialOrdersLeft(ordersCreatedCount: number): number {
  return Math.max(0, TRIAL_ORDERS - ordersCreatedCount);
}

export function mayCreateOrder(ordersCreatedCount: number, proUnlocked: boolean): boolean {
  return proUnlocked || trialOrdersLeft(ordersCreatedCount) > 0;
}
