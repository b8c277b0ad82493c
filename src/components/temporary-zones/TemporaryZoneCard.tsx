import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsConnected } from '../../hooks/useDeviceStatus';
import type { TemporaryZone } from '../../types/api';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ZoneSummary } from './ZoneSummary';

interface TemporaryZoneCardProps {
  zone: TemporaryZone;
  mapButton: ReactNode;
  onEnd: (zone: TemporaryZone) => void;
}

export function TemporaryZoneCard({
  zone,
  mapButton,
  onEnd,
}: TemporaryZoneCardProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();

  return (
    <Card role="group" aria-label={zone.name} className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <ZoneSummary zone={zone} />
        {mapButton}
      </View>
      <Text variant="caption">{zone.reason}</Text>
      <Button
        variant="secondary"
        label={t('temporaryZones.end.label')}
        isDisabled={!isConnected}
        onPress={() => onEnd(zone)}
      />
    </Card>
  );
}
