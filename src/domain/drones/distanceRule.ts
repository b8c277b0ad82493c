import { type DroneSpecification, getSubcategory } from './subcategory';

type DistanceRule = 'C0' | 'C1' | 'unmarkedA1' | 'A2' | 'A3' | 'specific';

/**
 * Within A1, only class C1 has to avoid overflying uninvolved people, and a privately built drone
 * has a speed limit: Regulation (EU) 2019/947, UAS.OPEN.020.
 */
export function getDistanceRule(drone: DroneSpecification): DistanceRule {
  const { classMark } = drone;
  const subcategory = getSubcategory(drone);
  if (subcategory !== 'A1') return subcategory;
  return classMark === 'C0' || classMark === 'C1' ? classMark : 'unmarkedA1';
}
