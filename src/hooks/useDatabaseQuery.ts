import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import type { Database } from '../services/Database';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useServices } from './useServices';

interface DatabaseQueryOptions {
  /** Returns the result for the previous `queryKey` while the next one loads. */
  keepsPreviousData?: boolean;
}

/**
 * Reads from the database, and again after each commit. A hidden screen defers that reload until
 * it regains focus. `queryKey` must contain every value that `readData` depends on.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<Data>,
  { keepsPreviousData = false }: DatabaseQueryOptions = {},
) {
  const { database } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => readData(database),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsScreenFocused(),
  });
}
