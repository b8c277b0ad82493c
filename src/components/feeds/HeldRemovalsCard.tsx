import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useIsConnected } from '../../hooks/useDeviceStatus';
import { useFormatters } from '../../i18n/useFormatters';
import type { HeldRemovals } from '../../types/api';
import { NoticeCard } from '../profile/NoticeCard';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { TextButton } from '../ui/TextButton';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';

const INITIAL_ROW_COUNT = 3;
/** An empty document holds a whole country's zones, too many to render at once. */
const ROW_COUNT_INCREMENT = 100;

interface HeldRemovalsCardProps {
  feedId: string;
  hold: HeldRemovals;
  onRemove: () => void;
}

export function HeldRemovalsCard({
  feedId,
  hold: { heldSince, zones },
  onRemove,
}: HeldRemovalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const formatZoneName = useZoneNameFormatter();
  const nowMs = useCurrentMinuteMs();
  const isConnected = useIsConnected();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const additionalRowCount = Math.min(zones.length - rowCount, ROW_COUNT_INCREMENT);

  return (
    <NoticeCard
      icon="pause"
      tone="approvalRequired"
      title={t('feeds.held.title', { count: zones.length })}
      message={t('feeds.held.message', {
        count: zones.length,
        feedId,
        time: formatInstant(Date.parse(heldSince), nowMs),
      })}
    >
      <ListGroup>
        {zones.slice(0, rowCount).map((zone) => (
          <ListRow
            key={zone.id}
            title={formatZoneName(zone)}
            subtitle={`${t(`zone.restrictionsShort.${zone.restriction}`)} · ${zone.sourceId}`}
          />
        ))}
        {additionalRowCount > 0 && (
          <TextButton
            label={t('feeds.held.showMore', { zoneCount: additionalRowCount })}
            onPress={() => setRowCount(rowCount + additionalRowCount)}
          />
        )}
      </ListGroup>
      <Button
        variant="destructive"
        label={t('feeds.held.remove', { count: zones.length })}
        isDisabled={!isConnected}
        onPress={onRemove}
      />
    </NoticeCard>
  );
}
