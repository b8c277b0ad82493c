import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';

type HeightError = 'invalid' | 'ambiguousSeparator' | 'outOfRange';

type ParsedHeight =
  { heightM: number; isRounded: boolean; error: null } | { heightM: null; error: HeightError };

export const HEIGHT_LIMITS_M = FIELD_LIMITS.FlightLogRequest.maxHeightM;

/** Captures the integer part (thousands grouped by spaces or apostrophes) and the fraction. */
const HEIGHT_PATTERN = /^(\d{1,3}(?:[\s'’]\d{3})+|\d+)(?:[.,](\d*))?\s*(?:m|m[eè]t(?:er|re)s?)?$/;

/** Reads "85", "85 m" or "85,5". Rounds up, so that rounding never hides an exceeded limit. */
export function parseHeight(text: string): ParsedHeight {
  const [, groupedInteger, fraction = ''] = HEIGHT_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (groupedInteger === undefined) return { heightM: null, error: 'invalid' };
  if (fraction.length === 3) return { heightM: null, error: 'ambiguousSeparator' };

  const isRounded = Number(fraction) > 0;
  const heightM = Number(groupedInteger.replace(/\D/g, '')) + (isRounded ? 1 : 0);
  if (heightM < HEIGHT_LIMITS_M.minimum || heightM > HEIGHT_LIMITS_M.maximum) {
    return { heightM: null, error: 'outOfRange' };
  }
  return { heightM, isRounded, error: null };
}
