/** Adds to the key's list, unless the item is already its last. */
export const append = <Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void => {
  const list = lists.get(key);
  if (!list) lists.set(key, [item]);
  else if (list.at(-1) !== item) list.push(item);
};

/** The array itself, or a longer copy of it. */
export const withRoom = (array: Uint32Array, length: number): Uint32Array => {
  if (length <= array.length) return array;
  const grown = new Uint32Array(Math.ceil(length * 1.5));
  grown.set(array);
  return grown;
};
