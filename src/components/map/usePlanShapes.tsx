import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getAreaBounds } from '../../domain/geometry/area';
import { intersectsBounds } from '../../domain/geometry/bounds';
import { createCamera } from '../../domain/map/camera';
import { clusterPlans } from '../../domain/plans/planClusters';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useUnfinishedPlans } from '../../hooks/useUnfinishedPlans';
import type { MapPolygon } from '../../platform/map';
import { useCameraStore } from '../../store/cameraStore';
import { useMapSettingsStore } from '../../store/mapSettingsStore';
import { isQuickCheckOpen, useMapSheetStore } from '../../store/mapSheetStore';
import type { Plan } from '../../types/api';
import { getPlanTitle } from '../plans/planTitle';
import { PlanPin } from './markerContents';
import { createPlanPolygon } from './planPolygons';
import { Z_INDEXES } from './zIndexes';
import type { LayerShapes } from './zoneShapes';

/** Each polygon is a native view. The plans beyond this count keep their pin. */
const MAX_PLAN_POLYGON_COUNT = 100;

function createLayerPolygon({ id, version, area, status }: Plan): MapPolygon {
  const isApproved = status === 'approved' || status === 'active';
  return createPlanPolygon(`plan:${id}:${version}`, area, isApproved ? 'filled' : 'outlined');
}

/** The user's unfinished plans. A pin opens its plan, or reports the plans that share it. */
export function usePlanShapes(onSharedPinPress: (plans: Plan[]) => void): LayerShapes {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const unfinishedPlans = useUnfinishedPlans();
  const viewport = useCameraStore((state) => state.viewport);
  const isVisible = useMapSettingsStore((state) => state.isPlanLayerVisible);
  const isEditingArea = useMapSheetStore(isQuickCheckOpen);

  return useMemo(() => {
    if (!isVisible || viewport === null) return { polygons: [], markers: [] };
    const { cullingBounds, zoom } = createCamera(viewport);
    const visiblePlans = unfinishedPlans.filter(({ area }) =>
      intersectsBounds(getAreaBounds(area), cullingBounds),
    );

    function openPin(plans: [Plan, ...Plan[]]): void {
      if (plans.length === 1) navigation.navigate('Plan', { planId: plans[0].id });
      else onSharedPinPress(plans);
    }

    return {
      polygons: visiblePlans.slice(0, MAX_PLAN_POLYGON_COUNT).map(createLayerPolygon),
      markers: clusterPlans(visiblePlans, zoom).map(({ position, plans }) => ({
        key: `plan-pin:${plans[0].id}:${plans.length}`,
        position,
        content: <PlanPin planCount={plans.length} />,
        accessibilityLabel: t('map.planPin', {
          count: plans.length,
          title: getPlanTitle(plans[0], t),
        }),
        zIndex: Z_INDEXES.planMarker,
        onPress: isEditingArea ? undefined : () => openPin(plans),
      })),
    };
  }, [isEditingArea, isVisible, navigation, onSharedPinPress, t, unfinishedPlans, viewport]);
}
