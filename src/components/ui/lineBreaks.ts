const SPACE_BEFORE_UNIT = /(\d) (?=(?:km|m|ft|kg|g|ha|h|min|s|[kM][Bo]|%)(?![\wÀ-ÿ’]))/g;
const SPACE_BEFORE_HEMISPHERE = /° (?=[NSEWO]\b)/g;
const SPACE_BEFORE_SEPARATOR = / (?=·)/g;
/** An address with a shorter local part fits on a line. */
const LONG_EMAIL_LOCAL_PART = /(\S{10})(?=@)/g;

/**
 * Binds a unit to its number and a separator to the preceding word, and lets a long email address
 * wrap before its @. Applied at display time, so that it covers texts from feeds and users too.
 */
export function applyLineBreakRules(text: string, isSelectable = false): string {
  const boundText = text
    .replace(SPACE_BEFORE_UNIT, '$1\u00a0')
    .replace(SPACE_BEFORE_SEPARATOR, '\u00a0');
  // Invisible characters would corrupt a copied address or copied coordinates.
  if (isSelectable) return boundText;
  return boundText
    .replace(SPACE_BEFORE_HEMISPHERE, '°\u00a0')
    .replace(LONG_EMAIL_LOCAL_PART, '$1\u200b');
}
