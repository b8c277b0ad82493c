import type { ReactElement } from 'react';

import type { Account } from '../../types/api';
import { InvitationCard } from './InvitationCard';

export function InvitationCards({ account }: { account: Account }): ReactElement[] {
  const { availableActions, invitations, operator } = account;

  return invitations.map((invitation) => (
    <InvitationCard
      key={invitation.pilotId}
      invitation={invitation}
      canAccept={availableActions.includes('acceptInvitation')}
      hasOperator={operator !== null}
    />
  ));
}
