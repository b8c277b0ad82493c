import { clsx } from 'clsx';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getAreaBounds } from '../../domain/geometry/area';
import { expandBounds, getBoundsCenter, mergeBounds } from '../../domain/geometry/bounds';
import { useAdapters } from '../../platform/AdaptersContext';
import type { MapHandle, MapPolygon } from '../../platform/map';
import { useMapSettingsStore } from '../../store/mapSettingsStore';
import { createTintedPolygon } from '../map/planPolygons';
import { Z_INDEXES } from '../map/zIndexes';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { FILL_CLASSES } from '../ui/tones';
import type { LiveItem } from './liveItems';

const WINDOW_HEIGHT_RATIO = 0.23;
const MARGIN_RATIO = 0.25;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const PIN_ICONS: Record<LiveItem['group'], IconName> = {
  unacknowledged: 'alert',
  acknowledged: 'arrow-down',
  active: 'paper-plane',
  cleared: 'time',
  zoneInForce: 'ban',
  zoneUpcoming: 'ban',
};

function LivePin({ item: { group, tone, type } }: { item: LiveItem }): ReactElement {
  return (
    <View
      className={clsx(
        'h-7 w-7 items-center justify-center border-2 border-background',
        type === 'flight' ? 'rounded-full' : 'rounded-badge',
        FILL_CLASSES[tone],
      )}
    >
      <Icon name={PIN_ICONS[group]} color="background" sizePx={15} />
    </View>
  );
}

/** Stacked fills would hide a selected area, so the others become outlines. */
function createItemPolygon({ id, area, group, tone }: LiveItem, selectedId?: string): MapPolygon {
  const polygon = createTintedPolygon(`live:${id}`, area, tone);
  const isUpcoming = group === 'cleared' || group === 'zoneUpcoming';
  const isOtherSelected = selectedId !== undefined && selectedId !== id;
  return isUpcoming || isOtherSelected ? { ...polygon, fillColor: null } : polygon;
}

interface LiveMapProps {
  /** At least one, most urgent first. */
  items: LiveItem[];
  selectedItem: LiveItem | undefined;
  onSelect: (itemId: string) => void;
}

/** Frames `selectedItem`, or else all items. */
export const LiveMap = memo(function LiveMap({
  items,
  selectedItem,
  onSelect,
}: LiveMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { height } = useWindowDimensions();
  const mapStyle = useMapSettingsStore((state) => state.mapStyle);
  const mapRef = useRef<MapHandle>(null);
  const framedItems = selectedItem ? [selectedItem] : items;
  const bounds = expandBounds(
    mergeBounds(framedItems.map(({ area }) => getAreaBounds(area))),
    MARGIN_RATIO,
  );

  // Compared by value, so that a refetch does not undo the user's panning.
  const [west, south, east, north] = bounds;
  useEffect(() => {
    mapRef.current?.fitBounds([west, south, east, north], NO_PADDING);
  }, [west, south, east, north]);

  return (
    <Card className="mx-5 mb-1.5" style={{ height: Math.round(height * WINDOW_HEIGHT_RATIO) }}>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('live.map')}
        initialBounds={bounds}
        mapStyle={mapStyle}
        polygons={items.map((item) => createItemPolygon(item, selectedItem?.id))}
        polylines={[]}
        markers={items.map((item, index) => ({
          key: `${item.id}:${item.group}`,
          position: getBoundsCenter(getAreaBounds(item.area)),
          content: <LivePin item={item} />,
          accessibilityLabel: item.name,
          zIndex: Z_INDEXES.planMarker + items.length - (item.id === selectedItem?.id ? -1 : index),
          onPress: () => onSelect(item.id),
        }))}
        attributionOffsetPx={0}
        onViewportChange={() => undefined}
      />
    </Card>
  );
});
