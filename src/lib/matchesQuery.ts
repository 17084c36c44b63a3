function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Ignores case, accents and extra whitespace. An empty `query` matches everything. */
export function matchesQuery(text: string, query: string): boolean {
  return query === '' || normalizeText(text).includes(normalizeText(query));
}
