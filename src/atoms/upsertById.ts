/** Returns `records` with `record` in place of the one with its id, or appended if there is none. */
export function upsertById<Item extends { id: string }>(
  records: Item[],
  record: Item,
): Item[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((other) => (other.id === record.id ? record : other))
    : [...records, record];
}
