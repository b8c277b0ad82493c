import { clsx } from 'clsx';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Country } from '../../types/api';
import { NotificationBell } from '../notifications/NotificationBell';
import { Icon } from '../ui/Icon';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';
import { FLOATING_CLASSES } from '../ui/tones';
import { useScreenInsets } from '../ui/useScreenInsets';
import { FreshnessBanner } from './FreshnessBanner';
import { FreshnessIndicator } from './FreshnessIndicator';
import { LayersPanel } from './LayersPanel';
import { MapControlCapsule } from './MapControlCapsule';
import { MapFilterChips } from './MapFilterChips';
import { PositionCard } from './PositionCard';
import { SampleDataBadge } from './SampleDataBadge';

interface MapOverlayProps {
  country: Country;
  onOpenSearch: () => void;
}

/** The controls that float over the map while no sheet is open. */
export function MapOverlay({ country, onOpenSearch }: MapOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { topPx, aboveTabBarPx } = useScreenInsets();
  const [isLayersPanelOpen, setIsLayersPanelOpen] = useState(false);
  const closeLayersPanel = useCallback(() => setIsLayersPanelOpen(false), []);

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 px-4"
      style={{ paddingTop: topPx, paddingBottom: aboveTabBarPx }}
    >
      {isLayersPanelOpen && (
        <Pressable
          accessible={false}
          focusable={false}
          onPress={closeLayersPanel}
          className="absolute inset-0"
        />
      )}
      <View pointerEvents="box-none" className="mb-2 flex-row gap-2">
        <Pressable
          role="button"
          onPress={onOpenSearch}
          className={clsx(
            'h-11 flex-1 flex-row items-center gap-2 rounded-full px-4 active:bg-surfaceRaised',
            FLOATING_CLASSES,
          )}
        >
          <Icon name="search" color="textSecondary" sizePx={18} />
          <Text
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="flex-1"
          >
            {t('map.search.placeholder')}
          </Text>
        </Pressable>
        <NotificationBell />
      </View>
      <FreshnessBanner />
      <View pointerEvents="box-none" className={clsx('flex-1', !isLayersPanelOpen && 'mb-3')}>
        <View
          pointerEvents="box-none"
          className={clsx('flex', isLayersPanelOpen && 'narrow:hidden')}
        >
          <View pointerEvents="box-none" className="flex-row flex-wrap items-center gap-x-1.5">
            <MapFilterChips />
            <FreshnessIndicator />
          </View>
          <SampleDataBadge />
        </View>
        <View
          pointerEvents="box-none"
          className="absolute inset-0 flex-row items-end justify-end gap-2 pt-1.5"
        >
          {isLayersPanelOpen && <LayersPanel onClose={closeLayersPanel} />}
          <MapControlCapsule
            capitalPosition={country.capital.position}
            onToggleLayers={() => setIsLayersPanelOpen(!isLayersPanelOpen)}
          />
        </View>
      </View>
      {/* On a small screen, the panel needs the card's space to stay below the banner. */}
      {!isLayersPanelOpen && <PositionCard />}
    </View>
  );
}
