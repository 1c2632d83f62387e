import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type { Database } from '../services/Database';
import type { PageBounds } from '../types/paging';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useServices } from './useServices';

const PAGE_ROW_COUNT = 60;

function flattenPages<Row>(data: InfiniteData<Row[]>): Row[] {
  return data.pages.flat();
}

/** Like `useDatabaseQuery`, for an unbounded list. Pass `loadNextPage` to its `onEndReached`. */
export function usePagedDatabaseQuery<Row>(
  queryKey: QueryKey,
  readPage: (database: Database, bounds: PageBounds) => Promise<Row[]>,
) {
  const { database } = useServices();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database, { limit: PAGE_ROW_COUNT, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_ROW_COUNT ? undefined : pages.length * PAGE_ROW_COUNT,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
    subscribed: useIsScreenFocused(),
  });

  function loadNextPage() {
    // cancelRefetch: false lets the reload after a commit finish, which keeps earlier pages current.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadNextPage };
}
