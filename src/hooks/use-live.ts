import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId, useState } from 'react';

import type { Db, Page } from '@/db/sql';

import type { LiveQuery } from './queries';
import { getPagedQueryOptions, optionsFor } from './query-client';
import { useServices } from './use-services';

export interface Answer<T> {
  /** Undefined until the first answer. */
  data: T | undefined;
  failed: boolean;
  retry(): void;
}

/** A screen that is drawn ahead of its first visit also listens until it has its first answer. */
function useListening(): [listening: boolean, heard: (data: unknown) => void] {
  const focused = useIsFocused();
  const [early, setEarly] = useState(!focused);
  return [focused || early, (data) => early && data !== undefined && setEarly(false)];
}

/** Follows every write while its screen is showing. A hidden screen catches up when it returns. */
export function useLive<Args extends unknown[], Result>(
  query: LiveQuery<Args, Result>,
  ...args: Args
): Answer<Result> {
  const { book } = useServices();
  const [listening, heard] = useListening();
  const { data, isError, refetch } = useQuery({
    ...optionsFor(book, query, ...args),
    subscribed: listening,
    placeholderData: keepPreviousData,
  });
  heard(data);
  return { data, failed: isError, retry: () => void refetch() };
}

/** Reads once, bypassing the cache. Forms start from this, so they never start from stale data. */
export function useSnapshot<T>(read: (db: Db) => Promise<T>, initialData?: T): Answer<T> {
  const { book } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => book.read(read),
    initialData,
    gcTime: 0,
  });
  return { data, failed: isError, retry: () => void refetch() };
}

/** A snapshot that takes the prefetched result of `query`, unless a write has invalidated it. */
export function usePrefetchedSnapshot<Args extends unknown[], Result>(
  query: LiveQuery<Args, Result>,
  ...args: Args
): Answer<Result> {
  const { book } = useServices();
  const cached = useQueryClient().getQueryState(optionsFor(book, query, ...args).queryKey);
  const freshData = cached?.isInvalidated ? undefined : cached?.data;
  return useSnapshot((db) => query.read(db, ...args), freshData);
}

export interface PagedAnswer<Row> extends Answer<Row[]> {
  loadMore(): void;
  /** Changes when the rows answer another question, so that a list can return to its top. */
  question: string;
}

export function useLivePages<Filter, Row>(
  query: LiveQuery<[Filter, Page], Row[]>,
  filter: Filter,
): PagedAnswer<Row> {
  const { book } = useServices();
  const [listening, heard] = useListening();
  const { data, isError, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...getPagedQueryOptions(book, query, filter),
    subscribed: listening,
    placeholderData: keepPreviousData,
  });
  heard(data);
  return {
    data: data?.pages.flat(),
    failed: isError,
    retry: () => void refetch(),
    loadMore() {
      if (listening && hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    question: JSON.stringify(filter),
  };
}
