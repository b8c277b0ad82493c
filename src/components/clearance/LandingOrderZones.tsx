import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServerNowMs } from '../../hooks/useServerClock';
import { useAirspaceStore } from '../../store/airspaceStore';
import type { LandingOrder } from '../../types/api';
import { ListRow } from '../ui/ListRow';
import { ZoneRow } from '../zones/ZoneRow';

export function LandingOrderZones({ order }: { order: LandingOrder }): ReactElement[] {
  const { t } = useTranslation();
  const zonesById = useAirspaceStore((state) => state.airspace.zonesById);
  const nowMs = useServerNowMs();

  return order.zones.map(({ id, name, restriction }) => {
    // The order can arrive before the sync that brings its zone.
    const zone = zonesById.get(id);
    return (
      <View key={id} className="rounded-input border border-prohibited/50 bg-backgroundDeep/40">
        {zone ? (
          <ZoneRow match={{ zone, volumes: zone.volumes }} atMs={nowMs} nowMs={nowMs} />
        ) : (
          <ListRow title={name} subtitle={t(`zone.restrictions.${restriction}`)} />
        )}
      </View>
    );
  });
}
