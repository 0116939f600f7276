import type { FetchFunction } from "@luxkontor/api-client";

import type { NetworkService } from "../../apps/mobile/src/platform/network/NetworkService";
import type { Unsubscribe } from "../../apps/mobile/src/platform/Unsubscribe";
import { Listeners } from "./Listeners";

/** In the mode losingResponses, the server processes each request and the app receives no answer. */
export type NetworkMode = "online" | "offline" | "hanging" | "captivePortal" | "losingResponses";

/** Forwards to the real server through a connection whose faults a test controls. */
export class FakeNetworkService implements NetworkService {
  /** Exceeds the timeouts of waitFor and waitUntil, so that a slow machine does not put the app offline. */
  timeoutMs = 60_000;
  /** Each attempted request, as "GET /path". */
  readonly requests: string[] = [];
  /** Switches the mode once, when request is attempted. */
  modeTrigger: { request: string; mode: NetworkMode } | null = null;
  readonly WebSocket: typeof WebSocket;
  private mode: NetworkMode = "online";
  private readonly sockets: WebSocket[] = [];
  private readonly connectionListeners = new Listeners<boolean>();

  constructor() {
    const registerSocket = (socket: WebSocket): void => {
      this.sockets.push(socket);
      if (this.mode !== "online") queueMicrotask(() => this.dropSockets());
    };
    this.WebSocket = class extends WebSocket {
      constructor(url: string | URL) {
        super(url);
        registerSocket(this);
      }
    };
  }

  fetch: FetchFunction = async (url, init) => {
    const request = `${init.method} ${new URL(url).pathname}`;
    this.requests.push(request);
    if (this.modeTrigger?.request === request) {
      this.setMode(this.modeTrigger.mode);
      this.modeTrigger = null;
    }

    const { mode } = this;
    if (mode === "offline") throw new TypeError("Network request failed");
    if (mode === "captivePortal") return new Response("<h1>Wi-Fi</h1>", { headers: { "Content-Type": "text/html" } });
    if (mode === "hanging") return this.suspendRequest(init.signal);

    const response = await fetch(url, init);
    if (mode === "losingResponses") throw new TypeError("Network connection was lost");
    return response;
  };

  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.mode !== "offline");
    return this.connectionListeners.addListener(listener);
  }

  setMode(mode: NetworkMode): void {
    this.mode = mode;
    if (mode !== "online") this.dropSockets();
    this.connectionListeners.emitValue(mode !== "offline");
  }

  dropSockets(): void {
    this.sockets.splice(0).forEach((socket) => socket.close());
  }

  /** Rejects when signal aborts or the mode changes. */
  private suspendRequest(signal?: AbortSignal | null): Promise<never> {
    return new Promise((_, reject) => {
      signal?.addEventListener("abort", reject);
      this.connectionListeners.addListener(() => reject(new TypeError("Network connection was lost")));
    });
  }
}
