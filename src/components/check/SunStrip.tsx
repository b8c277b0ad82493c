import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import type { TimeWindow } from '../../domain/airspace/activity';
import type { Flight } from '../../domain/airspace/check';
import { computeDaylight } from '../../domain/flight/daylight';
import { getAreaBounds } from '../../domain/geometry/area';
import { getBoundsCenter } from '../../domain/geometry/bounds';
import { useFormatters } from '../../i18n/useFormatters';
import { Icon } from '../ui/Icon';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';

const ICONS = { sunrise: 'sunny', sunset: 'moon', polarDay: 'sunny', polarNight: 'moon' } as const;

function getSegmentStyle({ startMs, endMs }: TimeWindow, day: TimeWindow): ViewStyle {
  const percentPerMs = 100 / (day.endMs - day.startMs);
  return {
    left: `${(startMs - day.startMs) * percentPerMs}%`,
    width: `${(Math.min(endMs, day.endMs) - startMs) * percentPerMs}%`,
  };
}

function SunLabel({ kind, timeMs }: { kind: keyof typeof ICONS; timeMs?: number }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const time = timeMs === undefined ? undefined : formatTime(timeMs);
  const label = t(`check.sun.${kind}`, { time });

  return (
    <View accessible role="img" aria-label={label} className="flex-row items-center gap-1.5">
      <Icon name={ICONS[kind]} color="accentLight" sizePx={14} />
      <Text variant="data" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {time ?? label}
      </Text>
    </View>
  );
}

/** The daylight of the flight's day with the flight marked on it, and a note on darkness. */
export function SunStrip({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation();
  const { day, sunriseMs, sunsetMs, polarPeriod, darkWindows, isFlightInDarkness } =
    computeDaylight(getBoundsCenter(getAreaBounds(flight.area)), flight);

  return (
    <View className="gap-1.5 pt-1.5">
      <View className="flex-row items-center gap-2.5">
        {polarPeriod !== null && <SunLabel kind={polarPeriod} />}
        {sunriseMs !== null && <SunLabel kind="sunrise" timeMs={sunriseMs} />}
        <View aria-hidden className="h-3 flex-1 justify-center">
          <View className="h-1 bg-accentLight">
            {darkWindows.map((darkWindow) => (
              <View
                key={darkWindow.startMs}
                className="absolute h-1 bg-border"
                style={getSegmentStyle(darkWindow, day)}
              />
            ))}
          </View>
          <View
            className="absolute h-3 min-w-1 rounded-[3px] border border-text bg-text/15"
            style={getSegmentStyle(flight, day)}
          />
        </View>
        {sunsetMs !== null && <SunLabel kind="sunset" timeMs={sunsetMs} />}
      </View>
      {isFlightInDarkness && (
        <Text variant="caption" color="textSecondary">
          {t('check.sun.darkness')}
        </Text>
      )}
    </View>
  );
}
