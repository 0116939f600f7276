import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { server } from "../../../../tests/support/server";
import { startSyncTriggers } from "./startSyncTriggers";

const HOUR_MS = 60 * 60 * 1000;

afterEach(() => jest.useRealTimers());

test.each([
  [0, 1],
  [23, 1],
  [24, 2],
])("%i hours after launch, the number of catalog syncs is %i", async (hourCount, expectedSyncCount) => {
  const { runtime } = await createTestDevice(server, { isSynced: false });
  const requestSync = jest.fn();
  jest.useFakeTimers();
  const stopTriggers = startSyncTriggers({ ...runtime, scheduler: { ...runtime.scheduler, requestSync } });

  jest.advanceTimersByTime(hourCount * HOUR_MS);
  stopTriggers();

  expect(requestSync.mock.calls.filter(([name]) => name === "catalog")).toHaveLength(expectedSyncCount);
});
