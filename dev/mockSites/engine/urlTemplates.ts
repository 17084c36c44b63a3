const PLACEHOLDER = /:([a-z]+)/g;

export function fillUrlTemplate(template: string, value: string): string {
  return template.replace(PLACEHOLDER, () => encodeURIComponent(value));
}

/**
 * Returns the values of the placeholders, or null when `url` does not match.
 * A trailing slash and extra query parameters make no difference.
 */
export function matchUrlTemplate(
  template: string,
  url: URL,
): Record<string, string> | null {
  const expected = new URL(template, url);
  const pathPattern = expected.pathname
    .replace(/\/$/, '')
    .replaceAll('.', '\\.')
    .replace(PLACEHOLDER, '(?<$1>[^/]+)');
  const pathMatch = new RegExp(`^${pathPattern}/?$`).exec(url.pathname);
  if (expected.host !== url.host || !pathMatch) {
    return null;
  }

  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries(pathMatch.groups ?? {})) {
    params[name] = decodeURIComponent(value);
  }
  for (const [name, expectedValue] of expected.searchParams) {
    const value = url.searchParams.get(name);
    if (value !== null && expectedValue.startsWith(':')) {
      params[expectedValue.slice(1)] = value;
    } else if (value !== expectedValue) {
      return null;
    }
  }
  return params;
}
