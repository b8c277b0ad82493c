import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnswerInvitationMutation } from '../../hooks/invitationQueries';
import { getErrorMessage } from '../../services/api/errorMessage';
import type { Invitation } from '../../types/api';
import { SubmitBar } from '../form/SubmitBar';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Text } from '../ui/Text';
import { NoticeCard } from './NoticeCard';

interface InvitationCardProps {
  invitation: Invitation;
  canAccept: boolean;
  hasOperator: boolean;
}

export function InvitationCard({
  invitation: { pilotId, operatorName },
  canAccept,
  hasOperator,
}: InvitationCardProps): ReactElement {
  const { t } = useTranslation();
  const acceptMutation = useAnswerInvitationMutation(pilotId, 'accept');
  const declineMutation = useAnswerInvitationMutation(pilotId, 'decline');
  const [isDeclineDialogOpen, setIsDeclineDialogOpen] = useState(false);
  const declineButton = (
    <Button
      variant="secondary"
      label={t('profile.invitation.decline')}
      isDisabled={acceptMutation.isPending}
      onPress={() => setIsDeclineDialogOpen(true)}
      className="shrink grow"
    />
  );

  return (
    <NoticeCard
      icon="mail-unread"
      tone="accent"
      title={t('profile.invitation.title', { operatorName })}
      message={t(canAccept ? 'profile.invitation.message' : 'profile.invitation.blocked')}
    >
      {canAccept && hasOperator && (
        <Text variant="caption" color="approvalRequired">
          {t('profile.invitation.replacesDraft')}
        </Text>
      )}
      {canAccept ? (
        <SubmitBar
          label={t('profile.invitation.accept')}
          mutation={acceptMutation}
          onSubmit={acceptMutation.mutate}
        >
          {declineButton}
        </SubmitBar>
      ) : (
        declineButton
      )}
      {isDeclineDialogOpen && (
        <ConfirmDialog
          title={t('profile.invitation.declineTitle')}
          message={t('profile.invitation.declineMessage', { operatorName })}
          confirmLabel={t('profile.invitation.declineConfirm')}
          isLoading={declineMutation.isPending}
          errorMessage={declineMutation.error && getErrorMessage(declineMutation.error)}
          onConfirm={() => declineMutation.mutate()}
          onCancel={() => setIsDeclineDialogOpen(false)}
        />
      )}
    </NoticeCard>
  );
}
