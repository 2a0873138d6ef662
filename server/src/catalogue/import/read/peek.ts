/** Reads a stream until `isEnough`, and gives that start together with the whole stream. */
export const peek = async <T>(
  stream: AsyncIterable<T> | Iterable<T>,
  isEnough: (start: T[]) => boolean,
): Promise<[start: T[], whole: AsyncIterable<T>]> => {
  const rest = (async function* () {
    yield* stream;
  })();
  const start: T[] = [];
  while (!isEnough(start)) {
    const next = await rest.next();
    if (next.done) break;
    start.push(next.value);
  }
  const whole = async function* (): AsyncGenerator<T> {
    yield* start;
    yield* rest;
  };
  return [start, whole()];
};

export const lengthOf = (pieces: ArrayLike<unknown>[]): number =>
  pieces.reduce((sum, { length }) => sum + length, 0);
