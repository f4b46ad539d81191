import type { ReactNode } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { ErrorState } from './error-state';
import { NotFoundState } from './not-found-state';
import { ScrollContent } from './screen';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  /** Shown when the data is an empty array. */
  emptyState?: ReactNode;
  /** Shown when the requested id does not exist. */
  notFoundTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders the state of a query. Cached data takes precedence over a failed refetch. */
export function QueryContent<Data>({
  query,
  skeleton,
  emptyState,
  notFoundTitle,
  children,
}: QueryContentProps<Data>) {
  const { data, error, refetch } = query;
  if (notFoundTitle && hasErrorCode(error, 'not_found', 'invalid_request')) {
    return <NotFoundState title={notFoundTitle} />;
  }
  if (emptyState && Array.isArray(data) && data.length === 0) {
    return <ScrollContent isCentered>{emptyState}</ScrollContent>;
  }
  if (data !== undefined) return children(data);
  if (!error) return skeleton;
  return (
    <ScrollContent isCentered>
      <ErrorState error={error} onRetry={refetch} />
    </ScrollContent>
  );
}
