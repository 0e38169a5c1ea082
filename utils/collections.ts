/** Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Replaces the rows whose id exists, keeping their index, and appends the others. */
export function upsertById<Row extends { id: string }>(
  rows: readonly Row[],
  changedRows: readonly Row[],
): Row[] {
  return [...new Map([...rows, ...changedRows].map((row) => [row.id, row])).values()];
}

export function removeById<Row extends { id: string }>(
  rows: readonly Row[],
  removedRows: readonly { id: string }[],
): Row[] {
  const removedIds = new Set(removedRows.map((row) => row.id));
  return rows.filter((row) => !removedIds.has(row.id));
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
