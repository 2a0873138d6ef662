import { perServer } from './context';

/** How many requests and socket frames signed-in people have sent. Background work gives way while it rises. */
export const trafficOf = perServer(() => ({ actions: 0 }));
