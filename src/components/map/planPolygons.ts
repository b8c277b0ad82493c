import { applyOpacity, COLORS } from '../../constants/theme';
import { createCircleRing } from '../../domain/geometry/circle';
import { memoizeByIdentity } from '../../domain/memoize';
import type { MapPolygon } from '../../platform/map';
import type { Area } from '../../types/api';
import type { Ring } from '../../types/geometry';
import type { Tone } from '../ui/tones';
import { Z_INDEXES } from './zIndexes';

const FILL_OPACITY = 0.28;

const STYLES = {
  filled: {
    strokeColor: COLORS.plan,
    fillColor: applyOpacity('plan', FILL_OPACITY),
    zIndex: Z_INDEXES.plan,
  },
  outlined: { strokeColor: COLORS.plan, fillColor: null, zIndex: Z_INDEXES.plan },
  other: { strokeColor: COLORS.text, fillColor: null, zIndex: Z_INDEXES.otherPlan },
} as const;

const getAreaRings = memoizeByIdentity((area: Area): Ring[] =>
  area.type === 'Circle' ? [createCircleRing(area.center, area.radiusM)] : area.coordinates,
);

export function createPlanPolygon(key: string, area: Area, style: keyof typeof STYLES): MapPolygon {
  return { key, rings: getAreaRings(area), strokeWidthPx: 2, ...STYLES[style] };
}

export function createTintedPolygon(key: string, area: Area, tone: Tone): MapPolygon {
  return {
    ...createPlanPolygon(key, area, 'filled'),
    strokeColor: COLORS[tone],
    fillColor: applyOpacity(tone, FILL_OPACITY),
  };
}
