import type { Plan } from '../../types/api';
import type { Position } from '../../types/geometry';
import { getAreaBounds } from '../geometry/area';
import { getBoundsCenter, getPositionsBounds } from '../geometry/bounds';
import { getDegreesPerPixel, getScreenExtentDeg } from '../map/zoom';

const MIN_PIN_SPACING_PX = 32;

interface PlanCluster {
  position: Position;
  plans: [Plan, ...Plan[]];
}

/** Groups the plans whose pins would cover each other at `zoom`, such as flights at one site. */
export function clusterPlans(plans: Plan[], zoom: number): PlanCluster[] {
  const minSpacingDeg = MIN_PIN_SPACING_PX * getDegreesPerPixel(zoom);
  const clusters: PlanCluster[] = [];

  for (const plan of plans) {
    const position = getBoundsCenter(getAreaBounds(plan.area));
    const neighbor = clusters.find(
      (cluster) =>
        getScreenExtentDeg(getPositionsBounds([cluster.position, position])) < minSpacingDeg,
    );
    if (neighbor) neighbor.plans.push(plan);
    else clusters.push({ position, plans: [plan] });
  }
  return clusters;
}
