import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ZoneMatch } from '../../domain/airspace/check';
import { searchZones } from '../../domain/search/zoneSearch';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useAirspaceStore } from '../../store/airspaceStore';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { useScreenInsets } from '../ui/useScreenInsets';
import { ZoneRow } from '../zones/ZoneRow';

interface ZoneSearchResultsProps {
  query: string;
  onSelect: (match: ZoneMatch) => void;
}

export function ZoneSearchResults({ query, onSelect }: ZoneSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { bottomPx } = useScreenInsets();
  const zones = useAirspaceStore((state) => state.airspace.zones);
  const capitalPosition = useAirspaceStore((state) => state.data?.country.capital.position);
  const nowMs = useCurrentMinuteMs();
  const searchText = useDeferredValue(query.trim());
  const results = useMemo(() => searchZones(zones, searchText, nowMs), [zones, searchText, nowMs]);

  const [longitude, latitude] = capitalPosition ?? [0, 0];
  const example = `${latitude.toFixed(4)}, ${longitude.toFixed(4)}`;
  const emptyState = searchText === '' ? 'hint' : 'noMatch';

  return (
    <FlashList
      data={results}
      keyExtractor={(zone) => zone.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: zone }) => (
        <Card className="mb-2">
          <ZoneRow
            match={{ zone, volumes: zone.volumes }}
            atMs={nowMs}
            nowMs={nowMs}
            onPress={onSelect}
          />
        </Card>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t(`map.search.${emptyState}.title`)}
          message={t(`map.search.${emptyState}.message`, { example })}
        />
      }
      ListFooterComponent={<View style={{ height: bottomPx }} />}
    />
  );
}
