import type { Language } from "@luxkontor/i18n";

import { createRuntime } from "../../apps/mobile/src/createRuntime";
import { startUserSession } from "../../apps/mobile/src/modules/session/data/startUserSession";
import { updateSettings } from "../../apps/mobile/src/modules/settings/data/settings";
import { SYNC_NAMES } from "../../apps/mobile/src/modules/sync/data/syncTasks";
import { type AppRuntime, getCurrentContext } from "../../apps/mobile/src/runtime/AppRuntime";
import type { DataContext } from "../../apps/mobile/src/runtime/DataContext";
import { createFakeServices, type FakeServices } from "../fakes/createFakeServices";
import type { DevApi, TestUser } from "./DevApi";

export interface TestDeviceOptions {
  /** Absent for a guest. */
  user?: Pick<TestUser, "id">;
  language?: Language;
  /** Set to false for a device that has never synced. */
  isSynced?: boolean;
  isOnboardingComplete?: boolean;
}

/** A device with the app's data layer running on it. It syncs when a data function or the test requests it. */
export interface TestDevice {
  services: FakeServices;
  runtime: AppRuntime;
  context: DataContext;
}

export async function createTestDevice(server: DevApi, options: TestDeviceOptions = {}): Promise<TestDevice> {
  const { user, language, isSynced = true, isOnboardingComplete = true } = options;
  const services = createFakeServices(server.apiUrl, language);
  const runtime = await createRuntime(services);

  await updateSettings(getCurrentContext(runtime), { isOnboardingComplete });
  if (user) await startUserSession(runtime, await server.createSession(user));
  if (isSynced) await Promise.all(SYNC_NAMES.map(runtime.scheduler.runSync));
  return {
    services,
    runtime,
    get context() {
      return getCurrentContext(runtime);
    },
  };
}
