/** Returns a function that runs the work of one key in order, and that of different keys side by side. */
export const createKeyedQueue = (): (<T>(key: string, work: () => Promise<T> | T) => Promise<T>) => {
  const tails = new Map<string, Promise<unknown>>();
  return async (key, work) => {
    const result = (tails.get(key) ?? Promise.resolve()).then(work, work);
    tails.set(key, result);
    try {
      return await result;
    } finally {
      if (tails.get(key) === result) tails.delete(key);
    }
  };
};
