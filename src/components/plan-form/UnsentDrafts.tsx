import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsConnected } from '../../hooks/useDeviceStatus';
import { useOutboxStore } from '../../store/outboxStore';
import { useSessionStore } from '../../store/sessionStore';
import { DashedBanner } from '../ui/DashedBanner';
import { ListGroup } from '../ui/ListGroup';
import { UnsentDraftRow } from './UnsentDraftRow';

/** The drafts that exist only on this device. Renders nothing without any. */
export function UnsentDrafts(): ReactElement | null {
  const { t } = useTranslation();
  const drafts = useOutboxStore((state) => state.items).filter(({ kind }) => kind === 'planDraft');
  const isSessionExpired = useSessionStore((state) => state.isExpired);
  const isConnected = useIsConnected();

  function getStatusMessage(): string {
    if (drafts.every(({ rejection }) => rejection !== null)) return t('planForm.unsent.rejected');
    if (!isConnected) return t('planForm.unsent.offline', { count: drafts.length });
    return t(isSessionExpired ? 'planForm.unsent.sessionExpired' : 'planForm.unsent.sending');
  }

  if (drafts.length === 0) return null;
  return (
    <View className="gap-2">
      <DashedBanner
        title={t('planForm.unsent.title', { count: drafts.length })}
        message={getStatusMessage()}
      />
      <ListGroup>
        {drafts.map((draft) => (
          <UnsentDraftRow key={draft.id} draft={draft} />
        ))}
      </ListGroup>
    </View>
  );
}
