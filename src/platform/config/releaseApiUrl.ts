const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/i;

/** Throws unless `value` is an HTTPS URL to which a route's path can be appended. */
export function validateReleaseApiUrl(value: string | undefined): string {
  if (value === undefined || !HTTPS_URL_PATTERN.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL=${value} is not an https:// URL without a query or fragment`,
    );
  }
  return value;
}
