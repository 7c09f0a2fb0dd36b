/** Gives a query that has no data the equivalent `data` from another cached response. */
export function addFallbackData<Result extends { data: unknown }>(
  result: Result,
  data: Result['data'],
): Result {
  return result.data === undefined && data !== undefined ? { ...result, data } : result;
}
