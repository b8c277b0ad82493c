import type { Drone } from '../../types/api';

/** A subcategory of the open category, or `specific` for a drone that fits none of them. */
export type Subcategory = 'A1' | 'A2' | 'A3' | 'specific';

export type DroneSpecification = Pick<Drone, 'classMark' | 'massG'>;

const UNMARKED_A1_MASS_LIMIT_G = 250;
const OPEN_CATEGORY_MASS_LIMIT_G = 25_000;

/**
 * Mass limits are exclusive: Regulation (EU) 2019/945, Annex, Parts 1 to 5, 16 and 17.
 * Part 2 also admits a heavier C1 drone whose impact energy is under 80 J. No field records that
 * energy, so such a drone gets the stricter result.
 * Subcategories: Regulation (EU) 2019/947, UAS.OPEN.020 to 040, which name neither C5 nor C6.
 */
export const CLASS_RULES = {
  C0: { massLimitG: 250, subcategory: 'A1' },
  C1: { massLimitG: 900, subcategory: 'A1' },
  C2: { massLimitG: 4_000, subcategory: 'A2' },
  C3: { massLimitG: 25_000, subcategory: 'A3' },
  C4: { massLimitG: 25_000, subcategory: 'A3' },
  C5: { massLimitG: 25_000, subcategory: 'specific' },
  C6: { massLimitG: 25_000, subcategory: 'specific' },
} as const;

export interface DroneClass {
  classMark: Drone['classMark'];
  /** Exclusive. */
  massLimitG: number;
}

/** Every class mark, then the two mass ranges of an unmarked drone in the open category. */
export const DRONE_CLASSES: [DroneClass, ...DroneClass[]] = [
  { classMark: 'C0', massLimitG: CLASS_RULES.C0.massLimitG },
  { classMark: 'C1', massLimitG: CLASS_RULES.C1.massLimitG },
  { classMark: 'C2', massLimitG: CLASS_RULES.C2.massLimitG },
  { classMark: 'C3', massLimitG: CLASS_RULES.C3.massLimitG },
  { classMark: 'C4', massLimitG: CLASS_RULES.C4.massLimitG },
  { classMark: 'C5', massLimitG: CLASS_RULES.C5.massLimitG },
  { classMark: 'C6', massLimitG: CLASS_RULES.C6.massLimitG },
  { classMark: 'none', massLimitG: UNMARKED_A1_MASS_LIMIT_G },
  { classMark: 'none', massLimitG: OPEN_CATEGORY_MASS_LIMIT_G },
];

/** Returns the limit of `classMark` when `massG` contradicts it, otherwise null. */
export function findExceededMassLimitG({ classMark, massG }: DroneSpecification): number | null {
  if (classMark === 'none') return null;
  const { massLimitG } = CLASS_RULES[classMark];
  return massG >= massLimitG ? massLimitG : null;
}

/** Returns the least restrictive subcategory that both `classMark` and `massG` allow. */
export function getSubcategory({ classMark, massG }: DroneSpecification): Subcategory {
  if (massG >= OPEN_CATEGORY_MASS_LIMIT_G) return 'specific';
  // Unmarked drones: Regulation (EU) 2019/947, Article 20. Applying it to a drone that is too heavy
  // for its mark is this app's choice.
  if (classMark === 'none' || findExceededMassLimitG({ classMark, massG }) !== null) {
    return massG < UNMARKED_A1_MASS_LIMIT_G ? 'A1' : 'A3';
  }
  return CLASS_RULES[classMark].subcategory;
}
