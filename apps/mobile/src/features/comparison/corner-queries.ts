import type { QueryState } from '../../components/query-view';

/** Has data once both corners have. The query of a corner without a fighter must be disabled. */
export function combineCornerQueries<Data>(
  red: QueryState<Data>,
  blue: QueryState<Data> & { isEnabled: boolean },
): QueryState<{ red: Data; blue: Data | undefined }> {
  const isBluePending = blue.isEnabled && blue.data === undefined;
  return {
    data: red.data === undefined || isBluePending ? undefined : { red: red.data, blue: blue.data },
    error: red.error ?? blue.error,
    isPaused: red.isPaused || blue.isPaused,
    refetch: () => Promise.all([red.refetch(), blue.isEnabled && blue.refetch()]),
  };
}
