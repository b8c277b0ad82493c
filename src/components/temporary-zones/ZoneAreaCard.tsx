import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Flight } from '../../domain/airspace/check';
import type { Area } from '../../types/api';
import { AreaSize } from '../plan-form/AreaSize';
import { AreaMap } from '../plans/AreaMap';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const MAP_HEIGHT_PX = 132;

interface ZoneAreaCardProps {
  area: Area;
  limits: Omit<Flight, 'area'>;
  onPress: () => void;
}

export function ZoneAreaCard({ area, limits, onPress }: ZoneAreaCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-70">
      <Card pointerEvents="none">
        <AreaMap {...limits} area={area} heightPx={MAP_HEIGHT_PX} />
        <ListRow
          title={t('temporaryZones.editArea')}
          trailing={<AreaSize area={area} />}
          hasChevron
        />
      </Card>
    </Pressable>
  );
}
