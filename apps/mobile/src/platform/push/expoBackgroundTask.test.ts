import { getStatusAsync, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { scheduleBackgroundTask } from "./expoBackgroundTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  BackgroundTaskStatus: { Available: "available" },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test("the task is defined synchronously, as a headless launch requires", () => {
  void scheduleBackgroundTask(jest.fn());

  expect(defineTask).toHaveBeenCalledWith("sync-notifications", expect.any(Function));
});

test.each([
  ["available", [["sync-notifications", { minimumInterval: 15 }]]],
  ["restricted", []],
])("with the status %s, the registrations are %j", async (status, expected) => {
  getStatusAsync.mockResolvedValue(status);

  await scheduleBackgroundTask(jest.fn());

  expect(registerTaskAsync.mock.calls).toEqual(expected);
});

test("a failed run is reported to the system", async () => {
  jest.spyOn(console, "warn").mockReturnValue();
  await scheduleBackgroundTask(() => Promise.reject(new Error("offline")));
  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe("failed");
});
