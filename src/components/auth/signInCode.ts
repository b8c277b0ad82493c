export const CODE_LENGTH = 6;

/** Six digits, optionally in two groups, that are not part of a longer number. */
const CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

function findCode(text: string): string | undefined {
  return CODE_PATTERN.exec(text)?.slice(1).join('');
}

/** Returns the input's digits after an edit. A pasted code replaces `previousDigits`. */
export function parseCodeInput(text: string, previousDigits: string): string {
  const appendedText = text.startsWith(previousDigits) ? text.slice(previousDigits.length) : text;
  return findCode(appendedText) ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
