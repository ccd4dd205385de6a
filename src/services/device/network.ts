/** Connectivity as the system reports it. It is only a hint: a request can fail while online. */
export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls `listener` after each change of `isOnline`. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
