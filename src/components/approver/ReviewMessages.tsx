import type { ReactElement } from 'react';

import type { PlanDetail } from '../../types/api';
import { MessagesRow } from '../messages/MessagesRow';
import { Card } from '../ui/Card';
import { TintedCard } from '../ui/TintedCard';

/** The latest message of the plan's thread, highlighted while the thread has unread ones. */
export function ReviewMessages({ plan }: { plan: PlanDetail }): ReactElement {
  const row = <MessagesRow plan={plan} />;

  return plan.unreadMessageCount > 0 ? (
    <TintedCard tone="accent">{row}</TintedCard>
  ) : (
    <Card>{row}</Card>
  );
}
