import { LRUCache } from 'lru-cache';

/**
 * A memory of the `max` answers last used. Each index has its own, which goes when the index does.
 * Once it is full, `workOut` is given the answer that makes way, whose parts it may reuse.
 */
export const remembering = <Answer extends object>(
  max: number,
): ((index: object, key: string, workOut: (forgotten?: Answer) => Answer) => Answer) => {
  const memories = new WeakMap<object, LRUCache<string, Answer>>();
  return (index, key, workOut) => {
    const memory = memories.get(index) ?? new LRUCache({ max });
    memories.set(index, memory);
    const answer = memory.get(key) ?? workOut(memory.size === max ? memory.pop() : undefined);
    memory.set(key, answer);
    return answer;
  };
};
