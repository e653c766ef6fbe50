/** Ties are ordered by id, so that every device numbers the records alike. */
export function sortByTimestamp<K extends string, T extends Record<K | 'id', string>>(
  records: readonly T[],
  timestampKey: K,
): T[] {
  return [...records].sort((first, second) =>
    first[timestampKey] + first.id < second[timestampKey] + second.id ? -1 : 1,
  );
}
