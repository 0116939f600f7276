import { readBody } from "@luxkontor/api-client";

import type { DataContext } from "../../../runtime/DataContext";
import { hasSynced } from "../../../runtime/firstSync";
import { pullChangeFeed } from "../../../runtime/pullChangeFeed";
import { getInstallationId } from "./installationId";
import { storeNotifications } from "./notifications";
import { sendUnsentReads } from "./readState";
import { updateTray } from "./tray";

/** Sends the read state and fills the inbox. It is the only writer of inbox entries, and shows none of them. */
export async function syncNotifications(context: DataContext): Promise<void> {
  const { api, ownerId, user } = context;
  if (!user) return;
  await sendUnsentReads(context);

  const installationId = await getInstallationId(context);
  const isFirstSync = !(await hasSynced(context, "notifications"));
  const changedCollapseIds = new Set<string>();
  await pullChangeFeed(context, {
    topic: "notifications",
    async fetchPage(cursor) {
      const page = await readBody(api.GET("/notifications", { params: { query: { cursor, installationId } } }));
      // The order is stored before its notification, so that every inbox entry opens offline.
      if (page.items.some((item) => item.kind === "order_status")) await context.runSync("orders");
      return page;
    },
    async storeItems(transaction, notifications) {
      // The first sync returns the user's history, which must not be replayed.
      await storeNotifications(transaction, ownerId, notifications, { isShown: isFirstSync });
      for (const { collapseId } of notifications) changedCollapseIds.add(collapseId);
    },
  });

  if (changedCollapseIds.size > 0) await updateTray(context, changedCollapseIds);
}
