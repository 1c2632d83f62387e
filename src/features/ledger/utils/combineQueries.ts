interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Presents two queries as one, which has data once both do. */
export function combineQueries<First extends object, Second extends object>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
  return {
    data: first.data && second.data && [first.data, second.data],
    isError: first.isError || second.isError,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
