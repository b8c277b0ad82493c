import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useRemoveFromOutboxMutation } from '../../hooks/useOutbox';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import type { OutboxItem } from '../../store/outboxStore';
import { UnsentRow } from '../outbox/UnsentRow';
import { getRejectionMessage } from './rejectionMessage';

export function UnsentLogRow({ log }: { log: OutboxItem<'flightLog'> }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatTimeRange } = useFormatters();
  const navigation = useRootNavigation();
  const nowMs = useCurrentMinuteMs();
  const removeMutation = useRemoveFromOutboxMutation();
  const { actualStart, actualEnd, maxHeightM } = log.body;

  return (
    <UnsentRow
      title={log.body.purpose || t('flightLog.untitled')}
      details={`${formatTimeRange(Date.parse(actualStart), Date.parse(actualEnd), nowMs)} · ${formatHeight(maxHeightM)}`}
      rejectionMessage={getRejectionMessage(log, t)}
      removalTitle={t('flightLog.unsent.removalTitle')}
      isRemoving={removeMutation.isPending}
      onOpen={() => navigation.navigate('FlightLogForm', { logId: log.id })}
      onRemove={() => removeMutation.mutate(log.id)}
    />
  );
}
