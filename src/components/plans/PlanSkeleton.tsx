import type { ReactElement } from 'react';

import { ListSkeleton } from '../ui/ListSkeleton';
import { Skeleton } from '../ui/Skeleton';

export function PlanSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-56 rounded-card" />
      <Skeleton className="h-32 rounded-card" />
      <ListSkeleton rowCount={3} />
    </>
  );
}
