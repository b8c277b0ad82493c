import type { ReactElement } from 'react';

import { useIsApproverMode } from '../../hooks/accountQueries';
import type { Account } from '../../types/api';
import { DocumentSection } from '../documents/DocumentSection';
import { AccountDataStrip } from './AccountDataStrip';
import { ApproverCard } from './ApproverCard';
import { ChecklistSection } from './ChecklistSection';
import { FormerOperatorsSection } from './FormerOperatorsSection';
import { InvitationCards } from './InvitationCards';
import { OperationsSection } from './OperationsSection';
import { OperatorCard } from './OperatorCard';
import { OperatorStatusNotice } from './OperatorStatusNotice';
import { ReviewSection } from './ReviewSection';
import { WelcomeCard } from './WelcomeCard';

function PilotSections({ account }: { account: Account }): ReactElement {
  const { availableActions, formerOperators, invitations, operator, pilot, user } = account;
  // No checklist step lifts a suspension, and an invitee need not register.
  const hasChecklist = operator ? operator.status !== 'suspended' : invitations.length === 0;
  const formerOperatorsSection = formerOperators.length > 0 && (
    <FormerOperatorsSection operators={formerOperators} />
  );

  return (
    <>
      {!operator && user.role !== 'approver' && <WelcomeCard account={account} />}
      {operator && (
        <>
          <OperatorCard operator={operator}>
            <AccountDataStrip account={account} />
          </OperatorCard>
          <OperatorStatusNotice operator={operator} isOwner={pilot?.isOwner ?? false} />
        </>
      )}
      <InvitationCards account={account} />
      {!operator && formerOperatorsSection}
      {hasChecklist && <ChecklistSection account={account} />}
      {operator && (
        <>
          <DocumentSection canAdd={availableActions.includes('uploadDocument')} />
          <OperationsSection account={account} />
          {formerOperatorsSection}
        </>
      )}
    </>
  );
}

export function ProfileContent({ account }: { account: Account }): ReactElement {
  const isApproverMode = useIsApproverMode();

  return (
    <>
      {account.user.role === 'approver' && <ApproverCard email={account.user.email} />}
      {isApproverMode ? <ReviewSection /> : <PilotSections account={account} />}
    </>
  );
}
