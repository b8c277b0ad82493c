import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AirspaceMap } from '../../components/map/AirspaceMap';
import { FirstDownload } from '../../components/map/FirstDownload';
import { MapOverlay } from '../../components/map/MapOverlay';
import { MapSheetSwitch } from '../../components/map/MapSheetSwitch';
import { StatusBarScrim } from '../../components/map/StatusBarScrim';
import { ScreenBackground } from '../../components/ui/ScreenBackground';
import { MaxFontScaleContext } from '../../components/ui/Text';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useAirspaceStore } from '../../store/airspaceStore';
import { getFlightOverArea } from '../../store/flightStore';
import { useMapSheetStore } from '../../store/mapSheetStore';

/** The overlay does not scroll, and must leave the map visible. */
const OVERLAY_MAX_FONT_SCALE = 1.3;

export function MapScreen(): ReactElement {
  const navigation = useRootNavigation();
  const country = useAirspaceStore((state) => state.data?.country);
  const sheet = useMapSheetStore((state) => state.sheets.at(-1));

  if (country === undefined) {
    return (
      <ScreenBackground>
        <FirstDownload />
      </ScreenBackground>
    );
  }
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <AirspaceMap country={country} />
      <StatusBarScrim />
      {sheet ? (
        <MapSheetSwitch
          sheet={sheet}
          onPlanFlight={(area) =>
            navigation.navigate('PlanForm', { flight: getFlightOverArea(area) })
          }
        />
      ) : (
        <MaxFontScaleContext value={OVERLAY_MAX_FONT_SCALE}>
          <MapOverlay country={country} onOpenSearch={() => navigation.navigate('Search')} />
        </MaxFontScaleContext>
      )}
    </View>
  );
}
