import "partysocket/event-target-polyfill";

import type { Schemas } from "@luxkontor/api-client";
import ReconnectingWebSocket from "partysocket/ws";

import type { Unsubscribe } from "../../../platform/Unsubscribe";
import type { DataContext, SyncName } from "../../../runtime/DataContext";
import { logUnexpectedError } from "../../../runtime/logUnexpectedError";
import { readTokens } from "../../auth/data/tokens";
import { receiveLiveNotification } from "../../notifications/data/dueNotifications";
import { requestOwnerSyncs } from "./syncTasks";

const UNAUTHORIZED_CLOSE_CODE = 4401;
const HEARTBEAT_INTERVAL_MS = 25_000;

const SYNC_NAMES_BY_EVENT: Partial<Record<Schemas["SocketMessage"]["type"], SyncName>> = {
  account_changed: "account",
  addresses_changed: "addresses",
  cart_changed: "cart",
  notifications_changed: "notifications",
  orders_changed: "orders",
  prices_changed: "prices",
  projects_changed: "projects",
};

function handleMessage(context: DataContext, message: Schemas["SocketMessage"]): void {
  if (message.type === "sync_required") requestOwnerSyncs(context);
  if (message.type === "notification") receiveLiveNotification(context, message.notification).catch(logUnexpectedError);
  if (message.type === "notifications_changed") context.requestSync("notificationSettings");
  const syncName = SYNC_NAMES_BY_EVENT[message.type];
  if (syncName) context.requestSync(syncName);
}

/** Keeps a WebSocket to the API open and syncs whatever it reports as changed. */
export function connectEventSocket(context: DataContext, heartbeatIntervalMs = HEARTBEAT_INTERVAL_MS): Unsubscribe {
  const { apiUrl, network, secureStorage } = context.services;
  const socket = new ReconnectingWebSocket(`${apiUrl.replace(/^http/, "ws")}/socket`, [], {
    WebSocket: network.WebSocket,
    // The random part spreads the reconnects of all devices after a restart of the server.
    minReconnectionDelay: 500 + Math.random() * 1000,
    connectionTimeout: 8000,
    maxEnqueuedMessages: 0,
  });
  let hasSentAccessToken = false;

  async function sendAccessToken(): Promise<void> {
    const tokens = await readTokens(secureStorage, context.ownerId);
    const message: Schemas["SocketAuthentication"] = { accessToken: tokens?.accessToken ?? "" };
    socket.send(JSON.stringify(message));
    hasSentAccessToken = true;
  }

  // If the server closes the connection while the phone has no signal, only a write makes the phone notice.
  const heartbeatTimer = setInterval(() => {
    if (hasSentAccessToken) socket.send("heartbeat");
  }, heartbeatIntervalMs);

  socket.onopen = () => {
    hasSentAccessToken = false;
    sendAccessToken().catch(console.warn);
  };
  socket.onmessage = (event) => handleMessage(context, JSON.parse(event.data as string) as Schemas["SocketMessage"]);
  socket.onclose = (event) => {
    // The account request refreshes an expired access token, or ends the session.
    if (event.code === UNAUTHORIZED_CLOSE_CODE) context.requestSync("account");
  };
  return () => {
    clearInterval(heartbeatTimer);
    socket.close();
  };
}
