import type { ReactElement } from 'react';

import { useAccountQuery } from '../../hooks/accountQueries';
import type { Account } from '../../types/api';
import { ChecklistSection } from '../profile/ChecklistSection';
import { InvitationCards } from '../profile/InvitationCards';
import { OperatorCard } from '../profile/OperatorCard';
import { OperatorStatusNotice } from '../profile/OperatorStatusNotice';

export function hasRegistrationSteps(account: Account | undefined): boolean {
  return account !== undefined && (account.operator !== null || account.invitations.length > 0);
}

/** The registration parts of the Profile tab, which cannot be reached without closing the form. */
export function RegistrationSteps(): ReactElement | null {
  const account = useAccountQuery().data;

  if (account === undefined) return null;
  const { operator, pilot } = account;
  return (
    <>
      {operator && <OperatorCard operator={operator} />}
      {operator && <OperatorStatusNotice operator={operator} isOwner={pilot?.isOwner ?? false} />}
      <InvitationCards account={account} />
      {operator?.status === 'draft' && <ChecklistSection account={account} />}
    </>
  );
}
