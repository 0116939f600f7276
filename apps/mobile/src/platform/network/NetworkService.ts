import type { FetchFunction } from "@luxkontor/api-client";

import type { Unsubscribe } from "../Unsubscribe";

export interface NetworkService {
  fetch: FetchFunction;
  WebSocket: typeof WebSocket;
  /** Replaces the API client's timeout of 8 s. */
  timeoutMs?: number;
  /** Calls listener with the current state and after each change. */
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
