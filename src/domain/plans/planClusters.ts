import type { Plan } from '../../types/api';
import type { Position } from '../../types/geometry';
import { getAreaBounds } from '../geometry/area';
import { getBoundsCenter } from '../geometry/bounds';
import { getDegreesPerPixel, projectLatitude } from '../map/zoom';
import { getOrCompute } from '../memoize';

const MIN_PIN_SPACING_PX = 32;

interface PlanCluster {
  position: Position;
  plans: [Plan, ...Plan[]];
}

/** `x` and `y` are screen coordinates in degrees of longitude. */
interface Pin {
  x: number;
  y: number;
  cluster: PlanCluster;
}

/** Groups the plans whose pins would cover each other at `zoom`, such as flights at one site. */
export function clusterPlans(plans: Plan[], zoom: number): PlanCluster[] {
  const minSpacingDeg = MIN_PIN_SPACING_PX * getDegreesPerPixel(zoom);
  const clusters: PlanCluster[] = [];
  // A neighbor is in the same column of `minSpacingDeg` or in an adjacent one.
  const pinsByColumnIndex = new Map<number, Pin[]>();
  const getPins = (columnIndex: number) =>
    getOrCompute(pinsByColumnIndex, columnIndex, (): Pin[] => []);

  for (const plan of plans) {
    const position = getBoundsCenter(getAreaBounds(plan.area));
    const x = position[0];
    const y = projectLatitude(position[1]);
    const columnIndex = Math.floor(x / minSpacingDeg);
    const neighbor = getPins(columnIndex)
      .concat(getPins(columnIndex - 1), getPins(columnIndex + 1))
      .find((pin) => Math.abs(pin.y - y) < minSpacingDeg && Math.abs(pin.x - x) < minSpacingDeg);
    if (neighbor) {
      neighbor.cluster.plans.push(plan);
    } else {
      const cluster: PlanCluster = { position, plans: [plan] };
      clusters.push(cluster);
      getPins(columnIndex).push({ x, y, cluster });
    }
  }
  return clusters;
}
