/** About ten socket writes. */
const SHORTEST_TURN_MS = 0.1;
const SHARE_OF_WAIT = 1 / 4;

/**
 * Returns a queue that is worked through in short turns, so that a query's answer never waits long behind it.
 * A turn grows with the time that other work took since the last, so a busy event loop does not starve the queue.
 */
export const inShortTurns = <Item>(work: (item: Item) => void): ((item: Item) => void) => {
  const waiting: Item[] = [];

  const takeTurn = (waitingSince: number): void => {
    const start = performance.now();
    const end = start + Math.max((start - waitingSince) * SHARE_OF_WAIT, SHORTEST_TURN_MS);
    let done = 0;
    do work(waiting[done++] as Item);
    while (done < waiting.length && performance.now() < end);
    waiting.splice(0, done);
    if (waiting.length > 0) setImmediate(takeTurn, performance.now());
  };

  return (item) => {
    if (waiting.push(item) === 1) setImmediate(takeTurn, performance.now());
  };
};
