import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Flight } from '../../domain/airspace/check';
import { computeDaylight } from '../../domain/flight/daylight';
import { getAreaBounds } from '../../domain/geometry/area';
import { getBoundsCenter } from '../../domain/geometry/bounds';
import { useFormatters } from '../../i18n/useFormatters';
import { Icon } from '../ui/Icon';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';

const ICONS = { sunrise: 'sunny', sunset: 'moon', polarDay: 'sunny', polarNight: 'moon' } as const;

function SunLabel({ kind, timeMs }: { kind: keyof typeof ICONS; timeMs?: number }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={ICONS[kind]} color="accentLight" sizePx={14} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {t(`check.sun.${kind}`, { time: timeMs === undefined ? undefined : formatTime(timeMs) })}
      </Text>
    </View>
  );
}

/** Sunrise and sunset on the flight's day, and a note on darkness. */
export function SunTimes({ flight }: { flight: Flight }): ReactElement {
  const { t } = useTranslation();
  const { sunriseMs, sunsetMs, polarPeriod, isFlightInDarkness } = computeDaylight(
    getBoundsCenter(getAreaBounds(flight.area)),
    flight,
  );

  return (
    <View className="gap-1.5 py-1.5">
      <View className="flex-row flex-wrap gap-x-4">
        {polarPeriod !== null && <SunLabel kind={polarPeriod} />}
        {sunriseMs !== null && <SunLabel kind="sunrise" timeMs={sunriseMs} />}
        {sunsetMs !== null && <SunLabel kind="sunset" timeMs={sunsetMs} />}
      </View>
      {isFlightInDarkness && <Text variant="caption">{t('check.sun.darkness')}</Text>}
    </View>
  );
}
