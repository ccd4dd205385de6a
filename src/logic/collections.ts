/** Returns a copy of `items` ordered by `getKey`. Strings compare by code unit. */
export function sortBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
  direction: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => {
      if (first.key === second.key) return 0;
      return first.key < second.key ? -sign : sign;
    })
    .map(({ item }) => item);
}

/** Groups `items` by `getKey`, keeping their order. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Caches the result of `calculate` for each `input` object, until `input` is garbage collected. */
export function memoizeByReference<Input extends object, Result>(
  calculate: (input: Input) => Result,
): (input: Input) => Result {
  const cache = new WeakMap<Input, Result>();
  return (input) => {
    if (!cache.has(input)) cache.set(input, calculate(input));
    return cache.get(input) as Result;
  };
}
