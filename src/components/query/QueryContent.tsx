import type { ReactElement, ReactNode } from 'react';

import { hasErrorCode } from '../../services/api/ApiError';
import { ListSkeleton } from '../ui/ListSkeleton';
import { ErrorState } from './ErrorState';
import { type QueryStatus, StaleDataBanner } from './StaleDataBanner';

interface QueryContentProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  skeleton?: ReactElement;
  /** False for a section of a screen that shows the banner itself. */
  hasBanner?: boolean;
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Cached data must not outlive the user's access to it. */
export function hasLostAccess(error: QueryStatus['error']): boolean {
  return hasErrorCode(error, 'notFound') || hasErrorCode(error, 'forbidden');
}

/** Renders a query's loading, error and offline states around its content. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  hasBanner = true,
  offlineMessage,
  children,
}: QueryContentProps<Data>): ReactElement {
  const { data, error, refetch } = query;

  if (data === undefined || hasLostAccess(error)) {
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : skeleton;
  }
  return (
    <>
      {hasBanner && <StaleDataBanner query={query} offlineMessage={offlineMessage} />}
      {children(data)}
    </>
  );
}
