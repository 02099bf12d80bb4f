/** Returns `items[index]`, for an index that the caller knows to be in range. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  'worklet';
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside an array of length ${items.length}`);
  }
  return item;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first item with the highest value. `items` must not be empty. */
export function maxBy<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return items.reduce((maxItem, item) => (getValue(item) > getValue(maxItem) ? item : maxItem));
}
