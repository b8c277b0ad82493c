import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvitePilotMutation } from '../../hooks/pilotQueries';
import { useRecordId } from '../../hooks/useRecordId';
import { showSuccessToast } from '../../services/toasts';
import type { Pilot } from '../../types/api';
import { SubmitBar } from '../form/SubmitBar';

interface InviteAgainBarProps {
  pilot: Pilot;
  /** Receives the new record, which supersedes the removed one. */
  onInvited: (invitedPilot: Pilot) => void;
}

export function InviteAgainBar({ pilot, onInvited }: InviteAgainBarProps): ReactElement {
  const { t } = useTranslation();
  const invitationId = useRecordId();
  const inviteMutation = useInvitePilotMutation();

  function invitePilot(): void {
    inviteMutation.mutate(
      { id: invitationId, inviteEmail: pilot.inviteEmail, name: pilot.name },
      {
        onSuccess: (invitedPilot) => {
          showSuccessToast(t('pilots.invite.sent'));
          onInvited(invitedPilot);
        },
      },
    );
  }

  return (
    <SubmitBar
      icon="paper-plane"
      label={t('pilots.invite.again')}
      mutation={inviteMutation}
      onSubmit={invitePilot}
    />
  );
}
