/** Adds to the list under a key, unless the list already ends with this item. */
export function addTo<Key, Item>(
  lists: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void {
  const list = lists.get(key);
  if (!list) {
    lists.set(key, [item]);
  } else if (list[list.length - 1] !== item) {
    list.push(item);
  }
}
