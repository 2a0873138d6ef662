/** About ten socket writes. */
const SHORTEST_SLICE_MS = 0.1;
const SHARE_OF_WAIT = 1 / 4;

/**
 * Returns a queue that yields to the event loop after each short time slice, so that database replies do not wait
 * behind it. When other work is slow the slices get longer, so that the queue is not starved.
 */
export const timeSlicedQueue = <Item>(work: (item: Item) => void): ((item: Item) => void) => {
  const waiting: Item[] = [];

  const runSlice = (waitingSince: number): void => {
    const start = performance.now();
    const end = start + Math.max((start - waitingSince) * SHARE_OF_WAIT, SHORTEST_SLICE_MS);
    let done = 0;
    do work(waiting[done++] as Item);
    while (done < waiting.length && performance.now() < end);
    waiting.splice(0, done);
    if (waiting.length > 0) setImmediate(runSlice, performance.now());
  };

  return (item) => {
    if (waiting.push(item) === 1) setImmediate(runSlice, performance.now());
  };
};
