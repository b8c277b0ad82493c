/** An absent query `parameter` matches every value. */
export function matchesFilter(value: string | boolean, parameter?: string): boolean {
  return !parameter || String(value) === parameter;
}

export function matchesSearch(texts: string[], search = ''): boolean {
  return texts.some((text) => text.toLowerCase().includes(search.toLowerCase()));
}
