import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";

import { createExpoPushService } from "./expoPushService";

jest.mock("expo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("react-native", () => ({ AppState: {}, Platform: {} }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: "granted" },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CHANNEL_NAMES = { order_status: "Order status", price_update: "Price changes", news: "News" };
const DATA = {
  id: "0b0e4a52-7c1d-4c58-9d0a-5f2f6a1c0001",
  userId: "0b0e4a52-7c1d-4c58-9d0a-5f2f6a1c0002",
  kind: "order_status",
  targetId: "0b0e4a52-7c1d-4c58-9d0a-5f2f6a1c0003",
};

const library = jest.mocked(Notifications);
const createNotification = (data, identifier = "1") => ({ request: { identifier, content: { data } } });

let service;
let listener;

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = "android";
  AppState.currentState = "active";
  service = createExpoPushService();
  listener = jest.fn();
});

afterEach(() => jest.useRealTimers());

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  [{ status: "denied", granted: true, canAskAgain: true }, "denied"],
])("the permission %j is %s", async (response, expected) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await service.getPermission()).toBe(expected);
});

test("when Android reports denied with canAskAgain, the prompt is shown after the channels exist", async () => {
  const events = [];
  library.getPermissionsAsync.mockResolvedValue({ status: "denied", granted: false, canAskAgain: true });
  library.setNotificationChannelAsync.mockImplementation(async (channelId) => {
    await Promise.resolve();
    events.push(channelId);
  });
  library.requestPermissionsAsync.mockImplementation(async () => {
    events.push("prompt");
    return { status: "granted" };
  });

  await service.requestPermission(CHANNEL_NAMES);

  expect(events).toEqual(["order_status", "price_update", "news", "prompt"]);
});

test.each(["ios", "android"])("register returns the native token on %s", async (platform) => {
  Platform.OS = platform;
  library.getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: "token-1" });

  expect(await service.register()).toEqual({ platform, token: "token-1" });
});

test("register returns null in a build without store credentials", async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error("Default FirebaseApp is not initialized"));

  expect(await service.register()).toBeNull();
});

test("register returns null when the token request stays pending", async () => {
  jest.useFakeTimers();
  library.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));

  const registration = service.register();
  jest.advanceTimersByTime(10_000);

  expect(await registration).toBeNull();
});

test("a repeated token is not reported as a change", () => {
  service.onTokenChange(listener);
  const [emitToken] = library.addPushTokenListener.mock.lastCall;

  ["token-1", "token-1", "token-2"].forEach((data) => emitToken({ data }));

  expect(listener).toHaveBeenCalledTimes(2);
});

test("the tap that launched the app is reported once", () => {
  library.getLastNotificationResponse.mockReturnValue({ notification: createNotification(DATA) });
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );

  service.onOpen(listener);
  service.onOpen(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test.each([
  ["the body object of APNs", DATA, DATA],
  ["the intent extras of FCM", { ...DATA, tag: "order_status:1", "google.message_id": "0:1", "google.ttl": 60 }, DATA],
  ["no target", { id: DATA.id, userId: DATA.userId, kind: "news" }, { id: DATA.id, userId: DATA.userId, kind: "news" }],
  ["no data", undefined, null],
  ["an unknown kind", { ...DATA, kind: "survey" }, null],
  ["a targetId that is not a UUID", { ...DATA, targetId: 7 }, null],
])("a tap with %s is parsed", (_name, data, expected) => {
  service.onOpen(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: createNotification(data) });

  expect(listener.mock.calls).toEqual([[expected]]);
});

test.each([
  ["active", "the app", { shouldShowBanner: false, receivedCount: 1 }],
  ["inactive", "the system", { shouldShowBanner: true, receivedCount: 0 }],
])("a push for an %s app is shown only by %s", async (appState, _presenter, expected) => {
  AppState.currentState = appState;
  service.onReceive(listener);
  const [emitNotification] = library.addNotificationReceivedListener.mock.lastCall;
  const [handler] = library.setNotificationHandler.mock.lastCall;

  emitNotification(createNotification(DATA));
  const { shouldShowBanner } = await handler.handleNotification(createNotification(DATA));

  expect({ shouldShowBanner, receivedCount: listener.mock.calls.length }).toEqual(expected);
});

test("a local notification has the collapse ID as its identifier and the kind as its channel", async () => {
  await service.presentNotification({ collapseId: "order_status:1", title: "Title", body: "Body", data: DATA });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "order_status:1",
    content: { title: "Title", body: "Body", data: DATA, sound: true },
    trigger: { channelId: "order_status" },
  });
});

test("a push that FCM has put in the tray is dismissed by its tag", async () => {
  const foreignIdentifier = "expo-notifications://foreign_notifications?tag=order_status%3A1&id=0";
  library.getPresentedNotificationsAsync.mockResolvedValue([
    createNotification({}, foreignIdentifier),
    createNotification(DATA, "order_status:2"),
  ]);

  await service.dismissNotification("order_status:1");

  expect(library.dismissNotificationAsync.mock.calls).toEqual([[foreignIdentifier]]);
});
