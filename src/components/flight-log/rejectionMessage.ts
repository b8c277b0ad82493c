import type { TFunction } from 'i18next';

import { getErrorMessage } from '../../services/api/errorMessage';
import { createRejectionError } from '../../services/outbox/outbox';
import type { OutboxItem } from '../../store/outboxStore';

/** Says why the server refused `log`. Returns null for a pending one. */
export function getRejectionMessage(log: OutboxItem<'flightLog'>, t: TFunction): string | null {
  const error = createRejectionError(log);
  if (error === null) return null;
  const messagesByCode: Record<string, string> = {
    ...t('errors.fields', { returnObjects: true }),
    ...t('flightLog.form.timeErrors', { returnObjects: true }),
    notFound: t('flightLog.unsent.notFound'),
  };
  return messagesByCode[error.fieldErrors[0]?.code ?? error.code] ?? getErrorMessage(error);
}
