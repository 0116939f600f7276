import { readBody } from "@luxkontor/api-client";

import { deleteOwnerRows, GUEST_OWNER_ID } from "../../../database/owners";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import { type AppRuntime, getCurrentContext } from "../../../runtime/AppRuntime";
import { invalidateTopics } from "../../../runtime/queryClient";
import { switchUser } from "../../auth/data/currentUser";
import { type TokenPair, writeTokens } from "../../auth/data/tokens";
import { mergeGuestCart } from "../../cart/data/cartEdits";
import { storeServerCart } from "../../cart/data/syncCart";
import { mergeGuestProjects } from "../../projects/data/mergeGuestProjects";
import { mergeGuestScans } from "../../scanner/data/mergeGuestScans";
import { mergeDeviceSettings } from "./mergeDeviceSettings";

/** Moves the guest's drafts, such as the quick order text. A key that userId has, such as the consent, is kept. */
function mergeGuestStoredValues(transaction: SqlConnection, userId: string): Promise<void> {
  const sql = "UPDATE OR IGNORE stored_values SET owner_id = ? WHERE owner_id = ?";
  return transaction.runStatement(sql, [userId, GUEST_OWNER_ID]);
}

/** Makes the user of tokens the current owner and moves the guest's data into the account, in one transaction. */
export async function startUserSession(runtime: AppRuntime, tokens: TokenPair): Promise<void> {
  const { api, services } = getCurrentContext(runtime);
  const headers = { Authorization: `Bearer ${tokens.accessToken}` };
  const [user, serverCart] = await Promise.all([
    readBody(api.GET("/me", { headers })),
    readBody(api.GET("/cart", { headers })),
  ]);

  await writeTokens(services.secureStorage, user.id, tokens);
  await switchUser(runtime, user, async (transaction) => {
    const userContext = { ownerId: user.id, services };
    await mergeDeviceSettings(transaction, services, user);
    await storeServerCart(transaction, user.id, serverCart);
    await mergeGuestCart(transaction, userContext);
    await mergeGuestProjects(transaction, userContext);
    await mergeGuestScans(transaction, user.id);
    await mergeGuestStoredValues(transaction, user.id);
    await deleteOwnerRows(transaction, GUEST_OWNER_ID);
  });
  await invalidateTopics(runtime.queryClient, ["settings"]);
}
