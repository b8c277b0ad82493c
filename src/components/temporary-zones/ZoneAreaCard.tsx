import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Flight } from '../../domain/airspace/check';
import { useFormatters } from '../../i18n/useFormatters';
import type { Area, Restriction } from '../../types/api';
import type { Position } from '../../types/geometry';
import { AreaSize } from '../plan-form/AreaSize';
import { AreaMap } from '../plans/AreaMap';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { getRestrictionTone } from './restrictionTone';
import { createZoneCircle, getZoneCenter } from './zoneArea';
import { ZoneCenterDialog } from './ZoneCenterDialog';

const MAP_HEIGHT_PX = 132;

interface ZoneAreaCardProps {
  area: Area;
  restriction: Restriction;
  limits: Omit<Flight, 'area'>;
  onEditOnMap: () => void;
  onChange: (area: Area) => void;
}

export function ZoneAreaCard({
  area,
  restriction,
  limits,
  onEditOnMap,
  onChange,
}: ZoneAreaCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPosition } = useFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const center = getZoneCenter(area);

  function applyCenter(position: Position): void {
    setIsDialogOpen(false);
    onChange(area.type === 'Circle' ? { ...area, center: position } : createZoneCircle(position));
  }

  return (
    <>
      <ListGroup>
        <Pressable role="button" onPress={onEditOnMap} className="active:opacity-70">
          <View pointerEvents="none">
            <AreaMap
              {...limits}
              area={area}
              tone={getRestrictionTone(restriction)}
              heightPx={MAP_HEIGHT_PX}
            />
            <ListRow
              title={t('temporaryZones.editArea')}
              badge={<AreaSize area={area} />}
              hasChevron
            />
          </View>
        </Pressable>
        <ListRow
          title={t('temporaryZones.center.open')}
          subtitle={formatPosition(center)}
          onPress={() => setIsDialogOpen(true)}
        />
      </ListGroup>
      {isDialogOpen && (
        <ZoneCenterDialog
          center={center}
          onConfirm={applyCenter}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
