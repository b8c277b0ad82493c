import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutboxItems } from '../../store/outboxStore';
import { UnsentItems } from '../outbox/UnsentItems';
import { UnsentDraftRow } from './UnsentDraftRow';

export function UnsentDrafts(): ReactElement {
  const { t } = useTranslation();
  const drafts = useOutboxItems('planDraft');

  return (
    <UnsentItems
      items={drafts}
      title={t('planForm.unsent.title', { count: drafts.length })}
      rejectedMessage={t('planForm.unsent.rejected')}
      renderRow={(draft) => <UnsentDraftRow draft={draft} />}
    />
  );
}
