import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TimeWindow } from '../../domain/airspace/activity';
import { listDarkWindows } from '../../domain/flight/daylight';
import { getAreaBounds } from '../../domain/geometry/area';
import { getBoundsCenter } from '../../domain/geometry/bounds';
import type { Area } from '../../types/api';

/** Underlines the daylight hours of the hour strip. */
export function DaylightBar({ area, period }: { area: Area; period: TimeWindow }): ReactElement {
  const darkWindows = listDarkWindows(getBoundsCenter(getAreaBounds(area)), period);
  const percentPerMs = 100 / (period.endMs - period.startMs);

  return (
    <View className="h-0.5 bg-accentLight">
      {darkWindows.map(({ startMs, endMs }) => (
        <View
          key={startMs}
          className="absolute h-0.5 bg-border"
          style={{
            left: `${(startMs - period.startMs) * percentPerMs}%`,
            width: `${(endMs - startMs) * percentPerMs}%`,
          }}
        />
      ))}
    </View>
  );
}
