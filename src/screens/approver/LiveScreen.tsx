import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlightActionDialog } from '../../components/live/FlightActionDialog';
import { LiveFlightCard } from '../../components/live/LiveFlightCard';
import {
  filterLiveItems,
  type LiveFilter,
  type LiveItem,
  narrowToSelection,
} from '../../components/live/liveItems';
import { LiveList } from '../../components/live/LiveList';
import { LiveMap } from '../../components/live/LiveMap';
import { useLiveItems } from '../../components/live/useLiveItems';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { EndZoneDialog } from '../../components/temporary-zones/EndZoneDialog';
import { TemporaryZoneCard } from '../../components/temporary-zones/TemporaryZoneCard';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { TabScreen } from '../../components/ui/TabScreen';
import type { FlightAction } from '../../hooks/liveFlightQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { TemporaryZone } from '../../types/api';

const FILTERS: LiveFilter[] = ['all', 'flight', 'zone'];

export function LiveScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useLiveItems();
  const [filter, setFilter] = useState<LiveFilter>('all');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // The dialogs belong to the screen, because a live update can move or recycle a card.
  const [flightAction, setFlightAction] = useState<FlightAction | null>(null);
  const [zoneToEnd, setZoneToEnd] = useState<TemporaryZone | null>(null);
  const items = query.data ?? [];
  const selectedItem = items.find(({ id }) => id === selectedId);
  const listedItems = selectedItem
    ? narrowToSelection(items, selectedItem)
    : filterLiveItems(items, filter);

  function changeFilter(nextFilter: LiveFilter): void {
    setFilter(nextFilter);
    setSelectedId(null);
  }

  function renderCard(item: LiveItem): ReactElement {
    const isSelected = item === selectedItem;
    const mapButton = (
      <IconButton
        icon={isSelected ? 'close' : 'locate'}
        accessibilityLabel={
          isSelected ? t('live.clearSelection') : t('live.showOnMap', { name: item.name })
        }
        onPress={() => setSelectedId(isSelected ? null : item.id)}
      />
    );
    return item.type === 'flight' ? (
      <LiveFlightCard flight={item.flight} mapButton={mapButton} onAction={setFlightAction} />
    ) : (
      <TemporaryZoneCard zone={item.zone} mapButton={mapButton} onEnd={setZoneToEnd} />
    );
  }

  return (
    <TabScreen
      title={t('tabs.live.label')}
      headerActions={<NotificationBell />}
      isScrollable={false}
    >
      {items.length > 0 && (
        <>
          <LiveMap items={items} selectedItem={selectedItem} onSelect={setSelectedId} />
          <ChipRow>
            {FILTERS.map((option) => (
              <Chip
                key={option}
                label={`${t(`live.filters.${option}`)} ${filterLiveItems(items, option).length}`}
                isHighlighted={!selectedItem && option === filter}
                onPress={() => changeFilter(option)}
              />
            ))}
          </ChipRow>
        </>
      )}
      <LiveList
        key={selectedItem?.id ?? filter}
        query={query}
        items={listedItems}
        renderCard={renderCard}
        emptyState={
          <EmptyState icon="radio-outline" {...t(`live.empty.${filter}`, { returnObjects: true })}>
            <Button
              variant="secondary"
              icon="add"
              label={t('live.publishZone')}
              onPress={() => navigation.navigate('TemporaryZoneForm')}
            />
          </EmptyState>
        }
      />
      {flightAction && (
        <FlightActionDialog action={flightAction} onClose={() => setFlightAction(null)} />
      )}
      {zoneToEnd && <EndZoneDialog zone={zoneToEnd} onClose={() => setZoneToEnd(null)} />}
    </TabScreen>
  );
}
