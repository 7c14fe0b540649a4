import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton, SkeletonRows } from './Skeleton';

interface Props {
  query: { error: unknown; refetch: () => unknown };
  /** Blocks in the shape of the real layout. The default is a card of rows. */
  skeleton?: ReactNode;
}

/** Stands in for a query that has no data: its skeleton, its error, or "offline". */
export function QueryFallback({ query, skeleton = <SkeletonRows /> }: Props) {
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <Skeleton>{skeleton}</Skeleton>;
}
