import { router } from 'expo-router';

import type { PaymentMethod, Status } from '@/contract/records';
import { toLinkText } from '@/lib/link-text';
import type { DayRange } from '@/lib/periods';

// Each opens the records that add up to one of a report's figures.

export function openPayments({ from, to }: DayRange, only?: { method: PaymentMethod }): void {
  router.navigate({ pathname: '/figures/revenue', params: { from, to, ...only } });
}

export function openOrders(
  range: DayRange,
  only?: { status: Status } | { customer: string },
): void {
  router.navigate({ pathname: '/figures/orders', params: { ...range, ...only } });
}

export function openItemSales(range: DayRange, item: string): void {
  router.navigate({ pathname: '/figures/item', params: { ...range, item: toLinkText(item) } });
}

export function openUnpaid(range?: DayRange): void {
  router.navigate({ pathname: '/figures/outstanding', params: { ...range } });
}

export function openFullList(list: 'trend' | 'customers' | 'items', range: DayRange): void {
  router.navigate({ pathname: `/reports/${list}`, params: { ...range } });
}
