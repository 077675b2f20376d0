import { router, type Href } from 'expo-router';

import type { Day } from '@/contract/records';
import type { NewOrderParams } from '@/db/repos/new-order-sources';

import { useServices } from './use-services';

interface ScreenNavigation {
  openOrder(orderId: string): void;
  openNewOrder(params?: NewOrderParams): void;
  openCustomer(customerId: string): void;
  openWhoOwes(): void;
  openDue(today: Day): void;
}

// While a sync holds the database, the screen opens with its loading state instead.
const PREFETCH_TIMEOUT_MS = 150;

async function navigateAfterPrefetch(href: Href, prefetch: Promise<unknown>): Promise<void> {
  const timeout = new Promise((resolve) => setTimeout(resolve, PREFETCH_TIMEOUT_MS));
  await Promise.race([prefetch, timeout]);
  router.navigate(href);
}

/** Opens the most used screens with their data, so that no empty screen slides in first. */
export function useScreenNavigation(): ScreenNavigation {
  const { prefetcher } = useServices();
  return {
    openOrder: (orderId) =>
      navigateAfterPrefetch(`/orders/${orderId}`, prefetcher.prefetchOrder(orderId)),
    openNewOrder: (params = {}) =>
      navigateAfterPrefetch(
        { pathname: '/orders/new', params },
        prefetcher.prefetchNewOrder(params),
      ),
    openCustomer: (customerId) =>
      navigateAfterPrefetch(`/customers/${customerId}`, prefetcher.prefetchCustomer(customerId)),
    openWhoOwes: () => navigateAfterPrefetch('/who-owes', prefetcher.prefetchWhoOwes()),
    openDue: (today) => navigateAfterPrefetch('/due', prefetcher.prefetchDue(today)),
  };
}
