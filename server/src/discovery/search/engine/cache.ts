import { LRUCache } from 'lru-cache';

/**
 * A cache of the `max` values last used. Each index has its own, which goes when the index does.
 * Once it is full, `compute` is given the evicted value, whose parts it may reuse.
 */
export const cachePerIndex = <Value extends object>(
  max: number,
): ((index: object, key: string, compute: (evicted?: Value) => Value) => Value) => {
  const caches = new WeakMap<object, LRUCache<string, Value>>();
  return (index, key, compute) => {
    const cache = caches.get(index) ?? new LRUCache({ max });
    caches.set(index, cache);
    const value = cache.get(key) ?? compute(cache.size === max ? cache.pop() : undefined);
    cache.set(key, value);
    return value;
  };
};
