import type { QueryClient } from '@tanstack/react-query';

import type { Day } from '@/contract/records';
import type { Book } from '@/db/book';
import type { NewOrderParams } from '@/db/repos/new-order-sources';
import type { Page } from '@/db/sql';
import { daysOf } from '@/lib/periods';
import { useUnfinishedOrder } from '@/stores/unfinished-order';

import { queries, type LiveQuery } from './queries';
import { getPagedQueryOptions, optionsFor } from './query-client';

/**
 * Each method caches the queries of one screen, so that the screen mounts with its data in one
 * render. None rejects: the screen itself retries a failed query and shows the error.
 */
export interface ScreenPrefetcher {
  prefetchDashboard(today: Day): Promise<unknown>;
  prefetchOrder(orderId: string): Promise<unknown>;
  prefetchNewOrder(params: NewOrderParams): Promise<unknown>;
  prefetchCustomer(customerId: string): Promise<unknown>;
  prefetchWhoOwes(): Promise<unknown>;
  prefetchDue(today: Day): Promise<unknown>;
}

export function createScreenPrefetcher(book: Book, client: QueryClient): ScreenPrefetcher {
  function prefetchQuery<Args extends unknown[]>(
    query: LiveQuery<Args, unknown>,
    ...args: Args
  ): Promise<void> {
    return client.prefetchQuery(optionsFor(book, query, ...args));
  }

  function prefetchPagedQuery<Filter>(
    query: LiveQuery<[Filter, Page], unknown[]>,
    filter: Filter,
  ): Promise<void> {
    return client.prefetchInfiniteQuery(getPagedQueryOptions(book, query, filter));
  }

  return {
    prefetchDashboard: (today) =>
      Promise.all([
        prefetchQuery(queries.periodFigures, daysOf({ name: 'month' }, today)),
        prefetchQuery(queries.standing),
        prefetchQuery(queries.dueCounts, today),
        prefetchQuery(queries.localState),
        prefetchQuery(queries.syncState),
        prefetchQuery(queries.backupDue, today),
        prefetchQuery(queries.replacedEditCount),
        prefetchPagedQuery(queries.attention, null),
      ]),
    prefetchOrder: (orderId) => prefetchQuery(queries.order, orderId),
    prefetchNewOrder: (params) =>
      Promise.all([
        prefetchQuery(queries.suggestedRepeats, undefined),
        prefetchQuery(queries.suggestedCustomers, ''),
        prefetchQuery(queries.suggestedItems, ''),
        // Last, so that the form never mounts before the suggestions that would shift its fields.
        prefetchQuery(queries.newOrderSources, params, useUnfinishedOrder.getState().order?.id),
      ]),
    prefetchCustomer: (customerId) =>
      Promise.all([
        prefetchQuery(queries.customer, customerId),
        prefetchPagedQuery(queries.orders, { customerId }),
      ]),
    prefetchWhoOwes: () =>
      Promise.all([prefetchQuery(queries.standing), prefetchPagedQuery(queries.debtors, null)]),
    prefetchDue: (today) =>
      Promise.all([
        prefetchQuery(queries.dueCounts, today),
        prefetchPagedQuery(queries.schedule, today),
      ]),
  };
}
