import { setImmediate } from "node:timers/promises";

import { createStore } from "zustand/vanilla";

import { createSyncScheduler } from "./createSyncScheduler";

function createScheduler(syncCart) {
  const store = createStore(() => ({ context: {}, syncStatuses: {} }));
  return { store, ...createSyncScheduler(store, { cart: syncCart }) };
}

test("requests during a run share one following run", async () => {
  const firstRun = Promise.withResolvers();
  const syncCart = jest.fn().mockReturnValueOnce(firstRun.promise);
  const { runSync, requestSync } = createScheduler(syncCart);
  requestSync("cart");
  await setImmediate();

  const followingRuns = [runSync("cart"), runSync("cart"), runSync("cart")];
  firstRun.resolve();
  await Promise.all(followingRuns);

  expect(syncCart).toHaveBeenCalledTimes(2);
});

test("a failed run is recorded in the status", async () => {
  const error = new Error("failed");
  const { store, runSync } = createScheduler(jest.fn().mockRejectedValue(error));

  await expect(runSync("cart")).rejects.toBe(error);

  expect(store.getState().syncStatuses.cart).toEqual({ isRunning: false, error });
});

test("a successful run clears the previous error", async () => {
  const { store, runSync } = createScheduler(jest.fn().mockRejectedValueOnce(new Error("failed")));
  await Promise.allSettled([runSync("cart")]);

  await runSync("cart");

  expect(store.getState().syncStatuses.cart).toEqual({ isRunning: false, error: null });
});
