import type { TFunction } from 'i18next';

import type { MapMarker } from '../../platform/map';
import type { Position } from '../../types/geometry';
import { UserPositionDot } from './markerContents';
import { Z_INDEXES } from './zIndexes';

export function createPositionMarker(position: Position, t: TFunction): MapMarker {
  return {
    key: 'user-position',
    position,
    content: <UserPositionDot />,
    accessibilityLabel: t('map.userPosition'),
    zIndex: Z_INDEXES.userPosition,
  };
}
