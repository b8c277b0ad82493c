/** Returns undefined if `text` is not JSON, as after an interrupted write. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
