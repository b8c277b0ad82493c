import type { ReactElement } from 'react';

import { GuestTab } from '../../components/guest/GuestTab';

export function PlanListScreen(): ReactElement {
  return <GuestTab name="plans" />;
}
