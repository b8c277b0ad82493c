import type { ReactElement } from 'react';

import { useLandingOrderAlert } from '../../hooks/landingOrderQueries';
import { LandingOrderContent } from './LandingOrderContent';
import { TopmostOverlay } from './TopmostOverlay';

/** Fills the screen while the user has a landing order to acknowledge. */
export function LandingOrderAlert(): ReactElement | null {
  const { order, acknowledgeOrder } = useLandingOrderAlert();

  if (!order) return null;
  return (
    <TopmostOverlay>
      <LandingOrderContent
        key={order.id}
        order={order}
        onAcknowledge={() => acknowledgeOrder(order.id)}
      />
    </TopmostOverlay>
  );
}
