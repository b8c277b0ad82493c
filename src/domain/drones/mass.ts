import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';

type MassError = 'invalid' | 'ambiguousSeparator' | 'missingUnit' | 'outOfRange';

type ParsedMass = { massG: number; error: null } | { massG: null; error: MassError };

export const MASS_LIMITS_G = FIELD_LIMITS.DroneRequest.massG;

/** Captures the integer part (thousands grouped by spaces or apostrophes), fraction and unit. */
const MASS_PATTERN = /^(\d{1,3}(?:[\s'’]\d{3})+|\d*)(?:[.,](\d+))?\s*(kg|g)?$/;

/** Reads "895", "895 g", "0,9 kg" or "1 250". An integer without a unit is in grams. */
export function parseMass(text: string): ParsedMass {
  const [, groupedInteger = '', fraction = '', unit] =
    MASS_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const integer = groupedInteger.replace(/\D/g, '');

  if (integer === '' && fraction === '') return { massG: null, error: 'invalid' };
  if (unit !== 'kg' && fraction.length === 3 && Number(integer) > 0) {
    return { massG: null, error: 'ambiguousSeparator' };
  }
  if (unit === undefined && fraction !== '') return { massG: null, error: 'missingUnit' };

  // The exponent avoids the rounding error of a multiplication. Class limits are exclusive
  // integers, so rounding down never changes the subcategory.
  const massG = Math.floor(Number(`${integer}.${fraction}e${unit === 'kg' ? 3 : 0}`));
  if (massG < MASS_LIMITS_G.minimum || massG > MASS_LIMITS_G.maximum) {
    return { massG: null, error: 'outOfRange' };
  }
  return { massG, error: null };
}
