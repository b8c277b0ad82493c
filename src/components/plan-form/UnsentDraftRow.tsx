import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useRemoveFromOutboxMutation } from '../../hooks/useOutbox';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import { getErrorMessage } from '../../services/api/errorMessage';
import { createRejectionError } from '../../services/outbox/outbox';
import type { OutboxItem } from '../../store/outboxStore';
import { UnsentRow } from '../outbox/UnsentRow';
import { getPlanTitle } from '../plans/planTitle';

export function UnsentDraftRow({ draft }: { draft: OutboxItem<'planDraft'> }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatTimeRange } = useFormatters();
  const navigation = useRootNavigation();
  const nowMs = useCurrentMinuteMs();
  const removeMutation = useRemoveFromOutboxMutation();
  const { start, end, maxHeightM } = draft.body;
  const rejectionError = createRejectionError(draft);

  return (
    <UnsentRow
      title={getPlanTitle(draft.body, t)}
      details={`${formatTimeRange(Date.parse(start), Date.parse(end), nowMs)} · ${formatHeight(maxHeightM)}`}
      rejectionMessage={rejectionError && getErrorMessage(rejectionError)}
      removalTitle={t('planForm.unsent.removalTitle')}
      isRemoving={removeMutation.isPending}
      onOpen={() => navigation.navigate('PlanForm', { planId: draft.id })}
      onRemove={() => removeMutation.mutate(draft.id)}
    />
  );
}
