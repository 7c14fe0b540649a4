export type ListEntry<Item> =
  | { type: 'section'; key: string; title: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens `items` into section headings and rows, marking the first and last row of each card. */
export function buildListEntries<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getSectionTitle?: (item: Item) => string,
): ListEntry<Item>[] {
  const titles = items.map((item) => getSectionTitle?.(item));
  const entries: ListEntry<Item>[] = [];
  items.forEach((item, index) => {
    const key = getKey(item);
    const title = titles[index];
    const isFirst = index === 0 || title !== titles[index - 1];
    const isLast = index === items.length - 1 || title !== titles[index + 1];
    if (isFirst && title !== undefined)
      entries.push({ type: 'section', key: `section:${key}`, title });
    entries.push({ type: 'row', key, item, isFirst, isLast });
  });
  return entries;
}
