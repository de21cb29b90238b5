export function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Replaces or appends changedItems. Of several with the same id, the last one counts. */
export function upsertById<Item extends { id: string }>(
  items: Item[],
  changedItems: Item[],
): Item[] {
  return [...indexById([...items, ...changedItems]).values()];
}
