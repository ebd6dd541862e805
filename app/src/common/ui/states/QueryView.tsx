import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { isGone } from './errorText';
import { Loading } from './Loading';
import { useFailure, type FailingQuery } from './useFailure';

interface Props<Data> {
  query: FailingQuery & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** A query's data, cached or fresh, or else the reason why there is none. */
export function QueryView<Data>({
  query,
  children,
}: Props<Data>): ReactElement {
  const { error, retry } = useFailure(query);
  if (query.data !== undefined && !isGone(query.error))
    return <>{children(query.data)}</>;
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return <Loading />;
}
