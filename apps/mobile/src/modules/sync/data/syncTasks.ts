import type { SyncName, SyncScheduler } from "../../../runtime/DataContext";
import { syncAddresses } from "../../addresses/data/addresses";
import { syncAnalytics } from "../../analytics/data/events";
import { syncCart } from "../../cart/data/syncCart";
import { syncCheckout } from "../../checkout/data/syncCheckout";
import { syncNotificationSettings } from "../../notifications/data/notificationSettings";
import { syncNotifications } from "../../notifications/data/syncNotifications";
import { syncPushToken } from "../../notifications/data/syncPushToken";
import { syncOrders } from "../../orders/data/syncOrders";
import { syncCatalog } from "../../products/data/syncCatalog";
import { syncPrices } from "../../products/data/syncPrices";
import { syncProjects } from "../../projects/data/syncProjects";
import { syncPendingLogouts } from "../../session/data/pendingLogouts";
import { syncAccount } from "../../session/data/syncAccount";
import type { SyncTask } from "../lib/createSyncScheduler";

export const SYNC_TASKS: Record<SyncName, SyncTask> = {
  account: syncAccount,
  addresses: syncAddresses,
  analytics: syncAnalytics,
  cart: syncCart,
  catalog: syncCatalog,
  checkout: syncCheckout,
  logouts: syncPendingLogouts,
  notifications: syncNotifications,
  notificationSettings: syncNotificationSettings,
  orders: syncOrders,
  prices: syncPrices,
  projects: syncProjects,
  pushToken: syncPushToken,
};

export const SYNC_NAMES = Object.keys(SYNC_TASKS) as SyncName[];

/** Requests every sync except that of the catalog, which has its own schedule. */
export function requestOwnerSyncs({ requestSync }: SyncScheduler): void {
  SYNC_NAMES.filter((name) => name !== "catalog").forEach(requestSync);
}
