import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutboxItem } from '../../store/outboxStore';
import { UnsentItems } from '../outbox/UnsentItems';
import { UnsentLogRow } from './UnsentLogRow';

export function UnsentLogs({ logs }: { logs: OutboxItem<'flightLog'>[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <UnsentItems
      items={logs}
      title={t('flightLog.unsent.title', { count: logs.length })}
      rejectedMessage={t('flightLog.unsent.rejected')}
      renderRow={(log) => <UnsentLogRow log={log} />}
    />
  );
}
