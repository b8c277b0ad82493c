import type { Position } from '../../types/geometry';

type ParsedCoordinates =
  { status: 'valid'; position: Position } | { status: 'outOfRange' } | { status: 'notCoordinates' };

interface Angle {
  /** Null without a hemisphere letter. */
  axis: 'latitude' | 'longitude' | null;
  sign: 1 | -1;
  degrees: number;
  minutes: number;
  seconds: number;
}

/** Each pattern captures the text of two angles. The first match applies. */
const PAIR_PATTERNS = [
  // 49.61N 6.13E
  /^(\d[^A-Z]*[NSEW])(?: - |[ ,;/]*)(\d[^A-Z]*[NSEW])$/,
  // N49.61 E6.13
  /^([NSEW][^A-Z]+?)[ ,;/]*([NSEW][^A-Z]+)$/,
  // 49,61 -6,13
  /^([+-]?\d+(?:[.,]\d+)?°?)[ ,;/]+([+-]?\d+(?:[.,]\d+)?°?)$/,
  // 49°36'42" -6°07'48"
  /^([+-]?\d+°[^A-Z°]*?)[ ,;/]+([+-]?\d+°[^A-Z°]*)$/,
  // 49 36 42, -6 07 48
  /^([^A-Z]+)(?:;|, )([^A-Z]+)$/,
];
/** One number with a decimal comma, which would otherwise match as two integers. */
const SINGLE_NUMBER = /^[+-]?\d+,\d+°?$/;
/** The aviation format: [D]DDMM[SS], with an optional fraction. */
const PACKED_ANGLE = /^(\d{2,3})(\d{2}(?:\.\d+$)?)(\d{2}(?:\.\d+)?)?$/;
/** Degrees, then optional minutes and seconds. Only the last number can have a fraction. */
const ANGLE_PATTERNS = [
  /^(\d+(?:\.\d+)?)°?$/,
  /^(\d+)[° :]+(\d+(?:\.\d+)?)'?$/,
  /^(\d+)[° :]+(\d+)[' :]+(\d+(?:\.\d+)?)(?:"|''?)?$/,
];
/** Bounds the backtracking of PAIR_PATTERNS on pasted text. */
const MAX_TEXT_LENGTH = 100;

/** Latitude comes first, unless hemisphere letters say otherwise. */
export function parseCoordinates(text: string): ParsedCoordinates {
  const [first, second] = splitPair(normalizeText(text)).map(parseAngle);
  if (!first || !second || (first.axis !== null && first.axis === second.axis)) {
    return { status: 'notCoordinates' };
  }

  const [latitude, longitude] = first.axis === 'longitude' ? [second, first] : [first, second];
  if (!isAngleInRange(latitude, 90) || !isAngleInRange(longitude, 180)) {
    return { status: 'outOfRange' };
  }
  return { status: 'valid', position: [getDecimalDegrees(longitude), getDecimalDegrees(latitude)] };
}

function normalizeText(text: string): string {
  return text
    .toUpperCase()
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´`ʼ]/g, "'")
    .replace(/[″“”„]/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/[\s()[\]\u200b-\u200f]+/g, ' ')
    .replace(/ (?=[°'"])/g, '')
    .trim();
}

/** Returns the text of both angles, or an empty array. */
function splitPair(text: string): string[] {
  if (text.length > MAX_TEXT_LENGTH || SINGLE_NUMBER.test(text)) return [];
  return findCaptures(text, PAIR_PATTERNS);
}

function parseAngle(text: string): Angle | null {
  const hemisphere = /[NSEW]/.exec(text)?.[0];
  const magnitude = text
    .replace(hemisphere ?? /^ ?[+-]/, '')
    .replace(',', '.')
    .trim();
  const patterns = hemisphere ? [PACKED_ANGLE, ...ANGLE_PATTERNS] : ANGLE_PATTERNS;
  const [degrees, minutes = '0', seconds = '0'] = findCaptures(magnitude, patterns);
  if (degrees === undefined) return null;

  return {
    axis: getAxis(hemisphere),
    sign: /[SW-]/.test(text) ? -1 : 1,
    degrees: Number(degrees),
    minutes: Number(minutes),
    seconds: Number(seconds),
  };
}

/** Returns the capture groups of the first matching pattern, or an empty array. */
function findCaptures(text: string, patterns: RegExp[]): string[] {
  const match = patterns.map((pattern) => pattern.exec(text)).find((result) => result !== null);
  return match?.slice(1) ?? [];
}

function getAxis(hemisphere: string | undefined): Angle['axis'] {
  if (hemisphere === undefined) return null;
  return hemisphere === 'N' || hemisphere === 'S' ? 'latitude' : 'longitude';
}

function getDecimalDegrees({ sign, degrees, minutes, seconds }: Angle): number {
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function isAngleInRange(angle: Angle, maxDegrees: number): boolean {
  return (
    angle.minutes < 60 && angle.seconds < 60 && Math.abs(getDecimalDegrees(angle)) <= maxDegrees
  );
}
