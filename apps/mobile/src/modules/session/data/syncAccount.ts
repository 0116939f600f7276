import { readBody } from "@luxkontor/api-client";

import type { AppRuntime } from "../../../runtime/AppRuntime";
import type { DataContext } from "../../../runtime/DataContext";
import { updateCurrentUser } from "../../auth/data/currentUser";

export async function syncAccount({ api, user }: DataContext, store: AppRuntime["store"]): Promise<void> {
  if (user) await updateCurrentUser({ store }, await readBody(api.GET("/me")));
}
