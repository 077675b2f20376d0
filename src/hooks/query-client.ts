import {
  infiniteQueryOptions,
  notifyManager,
  QueryClient,
  queryOptions,
  type QueryFilters,
} from '@tanstack/react-query';

import type { Book } from '@/db/book';
import type { Page } from '@/db/sql';
import type { Topic } from '@/db/transaction';

import type { LiveQuery } from './queries';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
  }
}

export function optionsFor<Args extends unknown[], Result>(
  book: Book,
  query: LiveQuery<Args, Result>,
  ...args: Args
) {
  return queryOptions({
    queryKey: [query.name, ...args] as unknown[],
    queryFn: () => book.read((db) => query.read(db, ...args)),
    meta: { topics: query.topics },
  });
}

const PAGE_SIZE = 40;

export function getPagedQueryOptions<Filter, Row>(
  book: Book,
  query: LiveQuery<[Filter, Page], Row[]>,
  filter: Filter,
) {
  return infiniteQueryOptions({
    queryKey: [query.name, filter],
    queryFn: ({ pageParam: offset }) =>
      book.read((db) => query.read(db, filter, { offset, limit: PAGE_SIZE })),
    initialPageParam: 0,
    getNextPageParam: (rows, _, offset) => (rows.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
    meta: { topics: query.topics },
  });
}

/** A cache in which an answer stays fresh until the book announces one of its topics. */
export function queryClientFor(book: Book): QueryClient {
  // An answer is drawn at once, and not a timer's tick later.
  notifyManager.setScheduler(queueMicrotask);
  const client = new QueryClient({
    // The default mode would pause local reads while the phone is offline.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
  book.onChange(async (changed) => {
    const stale: QueryFilters = {
      predicate: ({ meta }) => meta?.topics.some((topic) => changed.has(topic)) ?? false,
    };
    // A list caught between two pages would otherwise finish, half old, and count as fresh.
    await client.cancelQueries({ ...stale, type: 'inactive' });
    await client.invalidateQueries(stale);
  });
  return client;
}
