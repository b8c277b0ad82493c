import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, COLORS } from '../../constants/theme';
import type { ZoneLayer } from '../../domain/map/zoneLayer';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function UserPositionDot(): ReactElement {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-accent/20">
      <View className="h-[17px] w-[17px] rounded-full border-[2.5px] border-text bg-accent" />
    </View>
  );
}

export function DragHandle({ isSmall = false }: { isSmall?: boolean }): ReactElement {
  return (
    <View
      className={clsx(
        'rounded-full bg-text',
        isSmall ? 'h-2.5 w-2.5' : 'h-[18px] w-[18px] border-[3px] border-accent',
      )}
    />
  );
}

export function PlanPin({ planCount }: { planCount: number }): ReactElement {
  return (
    <View className="h-6 min-w-6 items-center justify-center rounded-full border-[1.5px] border-background bg-plan px-1">
      {planCount === 1 ? (
        <Icon name="paper-plane" color="background" sizePx={13} />
      ) : (
        <Text variant="badge" color="background" maxFontSizeMultiplier={1}>
          {planCount}
        </Text>
      )}
    </View>
  );
}

interface ZoneClusterBadgeProps {
  layer: ZoneLayer;
  zoneCount: number;
}

export function ZoneClusterBadge({ layer, zoneCount }: ZoneClusterBadgeProps): ReactElement {
  const borderColor = COLORS[layer];

  if (zoneCount === 1) {
    const backgroundColor = applyOpacity(layer, 0.45);
    return (
      <View className="h-2.5 w-2.5 rounded-full border" style={{ backgroundColor, borderColor }} />
    );
  }
  return (
    <View
      className="h-7 min-w-7 items-center justify-center rounded-full border-[1.5px] bg-surface px-1"
      style={{ borderColor }}
    >
      <Text variant="badge" maxFontSizeMultiplier={1}>
        {zoneCount}
      </Text>
    </View>
  );
}
