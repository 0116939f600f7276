import { once } from "node:events";

import ReconnectingWebSocket from "partysocket/ws";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));

class FakeWebSocket extends EventTarget {
  constructor() {
    super();
    setTimeout(() => this.dispatchEvent(Object.assign(new Event("message"), { data: "sync_required" })));
  }
}

test("a socket delivers a message in a runtime without MessageEvent", async () => {
  delete globalThis.MessageEvent;
  jest.requireActual("./expoNetworkService");
  const socket = new ReconnectingWebSocket("wss://api.example.com/socket", [], { WebSocket: FakeWebSocket });

  const [event] = await once(socket, "message");
  socket.close();

  expect(event.data).toBe("sync_required");
});
