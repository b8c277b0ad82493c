import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsConnected } from '../../hooks/useDeviceStatus';
import type { OutboxItem } from '../../store/outboxStore';
import { useSessionStore } from '../../store/sessionStore';
import { DashedBanner } from '../ui/DashedBanner';
import { ListGroup } from '../ui/ListGroup';

interface UnsentItemsProps<Item> {
  items: Item[];
  title: string;
  /** Shown when the server has rejected every item. */
  rejectedMessage: string;
  renderRow: (item: Item) => ReactElement;
}

/** The records that exist only on this device. Renders nothing without any. */
export function UnsentItems<Item extends OutboxItem>({
  items,
  title,
  rejectedMessage,
  renderRow,
}: UnsentItemsProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const isSessionExpired = useSessionStore((state) => state.isExpired);
  const isConnected = useIsConnected();

  function getStatusMessage(): string {
    if (items.every(({ rejection }) => rejection !== null)) return rejectedMessage;
    if (!isConnected) return t('outbox.offline', { count: items.length });
    return t(isSessionExpired ? 'outbox.sessionExpired' : 'outbox.sending');
  }

  if (items.length === 0) return null;
  return (
    <View className="gap-2">
      <DashedBanner title={title} message={getStatusMessage()} />
      <ListGroup>
        {items.map((item) => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
      </ListGroup>
    </View>
  );
}
