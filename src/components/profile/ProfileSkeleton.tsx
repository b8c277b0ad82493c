import type { ReactElement } from 'react';

import { Card } from '../ui/Card';
import { ListSkeleton } from '../ui/ListSkeleton';
import { Skeleton } from '../ui/Skeleton';

export function ProfileSkeleton(): ReactElement {
  return (
    <>
      <Card className="gap-3 p-4">
        <Skeleton className="h-3 w-1/3 rounded-full" />
        <Skeleton className="h-6 w-2/3 rounded-full" />
        <Skeleton className="h-3 w-1/2 rounded-full" />
        <Skeleton className="h-9 rounded-input" />
      </Card>
      <Skeleton className="-mb-2 h-3 w-1/4 rounded-full" />
      <ListSkeleton />
    </>
  );
}
