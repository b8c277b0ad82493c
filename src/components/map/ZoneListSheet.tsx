import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findZonesAtPosition } from '../../domain/map/hitTest';
import { useZoneScene } from '../../hooks/useZoneScene';
import { useFormatters } from '../../i18n/useFormatters';
import {
  openQuickCheck,
  pushZoneDetail,
  setZoneListHeight,
  useMapSheetStore,
} from '../../store/mapSheetStore';
import type { Position } from '../../types/geometry';
import { OutdatedWarning } from '../check/OutdatedWarning';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ZoneMatchList } from '../zones/ZoneMatchList';
import { MapSheetFrame } from './MapSheetFrame';

interface ZoneListSheetProps {
  position: Position;
  toleranceM: number;
}

export function ZoneListSheet({ position, toleranceM }: ZoneListSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPosition } = useFormatters();
  const scene = useZoneScene();
  const matches = findZonesAtPosition(scene, position, toleranceM);
  const contentHeightPx = useMapSheetStore((state) => state.zoneListHeightPx);

  return (
    <MapSheetFrame
      contentHeightPx={contentHeightPx}
      onContentHeightChange={setZoneListHeight}
      footer={
        <Button
          icon="locate"
          label={t('check.checkHere')}
          onPress={() => openQuickCheck(position)}
        />
      }
    >
      <View className="gap-1">
        <Text role="heading" variant="sheetTitle">
          {t('zone.zonesHere', { count: matches.length })}
        </Text>
        <Text selectable variant="data" color="textSecondary">
          {formatPosition(position)}
        </Text>
      </View>
      <OutdatedWarning />
      {matches.length > 0 && (
        <ZoneMatchList matches={matches} atMs={scene.filter.startMs} onPress={pushZoneDetail} />
      )}
    </MapSheetFrame>
  );
}
