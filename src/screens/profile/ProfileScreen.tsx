import type { ReactElement } from 'react';

import { GuestTab } from '../../components/guest/GuestTab';

export function ProfileScreen(): ReactElement {
  return <GuestTab name="profile" />;
}
