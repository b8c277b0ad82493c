import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneMatch } from '../../domain/airspace/check';
import { createDefaultArea } from '../../domain/flight/areaDraft';
import { findPositionInVolumes } from '../../domain/flight/zonePosition';
import { useAirspaceStore } from '../../store/airspaceStore';
import {
  getTappedPosition,
  isQuickCheckOpen,
  openAreaCheck,
  popSheet,
  useMapSheetStore,
} from '../../store/mapSheetStore';
import type { Area } from '../../types/api';
import { OutdatedWarning } from '../check/OutdatedWarning';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';
import { ZoneDetail } from '../zones/ZoneDetail';
import { MapSheetFrame } from './MapSheetFrame';

interface ZoneDetailSheetProps {
  match: ZoneMatch;
  onPlanFlight: (area: Area) => void;
}

export function ZoneDetailSheet({ match, onPlanFlight }: ZoneDetailSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatZoneName = useZoneNameFormatter();
  const isOpenedFromCheck = useMapSheetStore(isQuickCheckOpen);
  // A sync may change or remove the zone while its sheet is open.
  const zone = useAirspaceStore((state) => state.airspace.zonesById.get(match.zone.id));

  if (zone === undefined) {
    return (
      <MapSheetFrame
        footer={<Button variant="secondary" label={t('common.done')} onPress={popSheet} />}
      >
        <EmptyState
          icon="remove-circle-outline"
          title={t('zone.withdrawn.title')}
          message={t('zone.withdrawn.message', { name: formatZoneName(match.zone) })}
        />
      </MapSheetFrame>
    );
  }
  const currentMatch = zone === match.zone ? match : { zone, volumes: zone.volumes };

  function createAreaInZone(): Area {
    return createDefaultArea(findPositionInVolumes(currentMatch.volumes, getTappedPosition()));
  }

  return (
    <MapSheetFrame
      footer={
        <View className="flex-row gap-2.5">
          {!isOpenedFromCheck && (
            <Button
              variant="secondary"
              label={t('zone.checkHere')}
              onPress={() => openAreaCheck(createAreaInZone())}
              className="min-w-[30%]"
            />
          )}
          <Button
            icon="paper-plane"
            label={t('zone.planHere')}
            onPress={() => onPlanFlight(createAreaInZone())}
            className="flex-1"
          />
        </View>
      }
    >
      <OutdatedWarning />
      <ZoneDetail match={currentMatch} />
    </MapSheetFrame>
  );
}
