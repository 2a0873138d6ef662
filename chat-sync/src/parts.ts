import type { ReconnectingSocket } from './socket';
import type { Store } from './store';
import type { ChatPlatform, Failure } from './types';

/** What the engine gives each of its parts. */
export interface Parts {
  platform: ChatPlatform;
  store: Store;
  socket: ReconnectingSocket;
  /** A load failed, so the state may be behind until it is tried again. */
  onFailure: (failure: Failure) => void;
}
