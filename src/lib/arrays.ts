export function sumBy<T>(
  items: readonly T[],
  getValue: (item: T) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Removes `item` when it is present, and appends it otherwise. */
export function toggleItem<T>(items: readonly T[], item: T): T[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

/** Replaces the record that has `record.id`, or appends `record`. */
export function upsertById<T extends {id: string}>(
  records: readonly T[],
  record: T,
): T[] {
  return records.some(({id}) => id === record.id)
    ? records.map(other => (other.id === record.id ? record : other))
    : [...records, record];
}

/** Returns the integers from `first` to `last`, both included. */
export function createRange(first: number, last: number): number[] {
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}
