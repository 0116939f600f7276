import type { FetchFunction } from "@luxkontor/api-client";

import type { NetworkService } from "../../apps/mobile/src/platform/network/NetworkService";
import type { Unsubscribe } from "../../apps/mobile/src/platform/Unsubscribe";

/** Follows the browser's offline mode. */
export class FakeWindowNetworkService implements NetworkService {
  readonly WebSocket = WebSocket;
  fetch: FetchFunction = (url, init) => fetch(url, init);

  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener("online", reportState, { signal: controller.signal });
    window.addEventListener("offline", reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  }
}
