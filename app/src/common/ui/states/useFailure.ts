import { useState } from 'react';

export interface FailingQuery {
  data: unknown;
  error: unknown;
  refetch: () => unknown;
  errorUpdateCount?: number;
}

/**
 * A query with no data forgets its error at each new attempt. This keeps the
 * error through background attempts, and drops it for one that was asked for.
 */
export function useFailure(query: FailingQuery): {
  error: unknown;
  retry: () => void;
} {
  const [last, setLast] = useState(query.error);
  const [retried, setRetried] = useState<unknown>(null);
  if (query.error && query.error !== last) setLast(query.error);
  const stillFailing =
    query.data === undefined &&
    Boolean(query.errorUpdateCount) &&
    last !== retried;
  return {
    error: query.error ?? (stillFailing ? last : null),
    retry() {
      setRetried(last);
      query.refetch();
    },
  };
}
