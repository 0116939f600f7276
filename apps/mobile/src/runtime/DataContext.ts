import type { ApiClient, Schemas } from "@luxkontor/api-client";

import type { AppServices } from "../platform/AppServices";
import type { SqlConnection, SqlReader } from "../platform/sql/SqlDatabase";

export type User = Schemas["UserResponse"];

/** A kind of local data. A write names the topics that it changes, and a query those that it reads. */
export type DataTopic =
  | "account"
  | "addresses"
  | "analytics"
  | "cart"
  | "catalog"
  | "checkout"
  | "deliveryDetails"
  | "notifications"
  | "notificationSettings"
  | "orders"
  | "prices"
  | "projectEvents"
  | "projects"
  | "pushPermission"
  | "quickOrder"
  | "scans"
  | "settings"
  | "stock";

export type SyncName =
  | "account"
  | "addresses"
  | "analytics"
  | "cart"
  | "catalog"
  | "checkout"
  | "logouts"
  | "notifications"
  | "notificationSettings"
  | "orders"
  | "prices"
  | "projects"
  | "pushToken";

export interface SyncScheduler {
  /** Resolves when a run that started after this call has finished, and rejects with that run's error. */
  runSync: (name: SyncName) => Promise<void>;
  /** Starts a run without waiting for it. The scheduler retries a failed run. */
  requestSync: (name: SyncName) => void;
}

/** What a data function needs to act for one owner. It stops working when that owner signs out. */
export interface DataContext extends SyncScheduler {
  ownerId: string;
  /** null for a guest. */
  user: User | null;
  services: AppServices;
  /** Sends this owner's token. */
  api: ApiClient;
  database: SqlReader;
  /** Runs task in one transaction, then refreshes the queries that read topics. */
  writeData: <Result>(topics: DataTopic[], task: (transaction: SqlConnection) => Promise<Result>) => Promise<Result>;
  /** Aborts the requests in flight, and makes later requests and writes fail. */
  closeContext: () => void;
}
