import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { isGone } from './errorText';
import { Loading } from './Loading';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A query's data, cached or fresh, or else the reason why there is none. */
export function QueryView<Data>({
  query,
  children,
}: Props<Data>): ReactElement {
  if (query.data !== undefined && !isGone(query.error))
    return <>{children(query.data)}</>;
  if (query.error)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Loading />;
}
