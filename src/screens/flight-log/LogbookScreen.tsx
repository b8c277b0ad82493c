import type { ReactElement } from 'react';

import { GuestTab } from '../../components/guest/GuestTab';

export function LogbookScreen(): ReactElement {
  return <GuestTab name="logbook" />;
}
