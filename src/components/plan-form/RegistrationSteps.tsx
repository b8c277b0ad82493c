import type { ReactElement } from 'react';

import { useAccountQuery } from '../../hooks/accountQueries';
import { ChecklistSection } from '../profile/ChecklistSection';
import { InvitationCard } from '../profile/InvitationCard';
import { OperatorCard } from '../profile/OperatorCard';
import { OperatorStatusNotice } from '../profile/OperatorStatusNotice';

/** The registration parts of the Profile tab, which cannot be reached without closing the form. */
export function RegistrationSteps(): ReactElement | null {
  const account = useAccountQuery().data;

  if (account === undefined) return null;
  const { availableActions, invitations, operator } = account;
  return (
    <>
      {operator && <OperatorCard operator={operator} />}
      {operator && <OperatorStatusNotice operator={operator} />}
      {invitations.map((invitation) => (
        <InvitationCard
          key={invitation.pilotId}
          invitation={invitation}
          canAccept={availableActions.includes('acceptInvitation')}
          hasOperator={operator !== null}
        />
      ))}
      {operator?.status === 'draft' && <ChecklistSection account={account} />}
    </>
  );
}
