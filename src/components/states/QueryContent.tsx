import type { ReactNode } from 'react';
import { ScreenScrollView } from '../screen/ScreenScrollView';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** The heights of the skeleton's blocks, which should match the loaded layout. */
  skeletonHeights: readonly number[];
  /** The parent already scrolls and has margins, as a sheet or a `ScreenScrollView` does. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows the loading state or the error state of `query`, or else renders its data. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  isInline = false,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined && !query.isError) return children(query.data);

  const state = query.isError ? (
    <ErrorState onRetry={query.refetch} />
  ) : (
    <LoadingState blockHeights={skeletonHeights} />
  );
  return isInline ? state : <ScreenScrollView>{state}</ScreenScrollView>;
}
