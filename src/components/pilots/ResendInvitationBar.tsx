import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResendInvitationMutation } from '../../hooks/pilotQueries';
import { showSuccessToast } from '../../services/toasts';
import { SubmitBar } from '../form/SubmitBar';

export function ResendInvitationBar({ pilotId }: { pilotId: string }): ReactElement {
  const { t } = useTranslation();
  const resendMutation = useResendInvitationMutation(pilotId);

  function resendInvitation(): void {
    resendMutation.mutate(undefined, {
      onSuccess: () => showSuccessToast(t('pilots.invite.resent')),
    });
  }

  return (
    <SubmitBar
      icon="paper-plane"
      label={t('pilots.invite.resend')}
      mutation={resendMutation}
      onSubmit={resendInvitation}
    />
  );
}
