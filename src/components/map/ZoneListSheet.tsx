import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneMatch } from '../../domain/airspace/check';
import { useFormatters } from '../../i18n/useFormatters';
import { openQuickCheck } from '../../store/mapSheetStore';
import type { Position } from '../../types/geometry';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ZoneMatchList } from '../zones/ZoneMatchList';
import { MapSheetFrame } from './MapSheetFrame';

interface ZoneListSheetProps {
  position: Position;
  matches: ZoneMatch[];
}

export function ZoneListSheet({ position, matches }: ZoneListSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPosition } = useFormatters();

  return (
    <MapSheetFrame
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
          {t('zone.zonesHere', { zoneCount: matches.length })}
        </Text>
        <Text selectable variant="data" color="textSecondary">
          {formatPosition(position)}
        </Text>
      </View>
      <ZoneMatchList matches={matches} />
    </MapSheetFrame>
  );
}
