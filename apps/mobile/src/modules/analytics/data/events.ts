import { isRefusal, type Schemas } from "@luxkontor/api-client";

import type { DataContext } from "../../../runtime/DataContext";
import { profileQueue } from "../../settings/data/profileChanges";
import { readAnalyticsConsent } from "./consent";

export type AnalyticsEventName = Schemas["AnalyticsEventName"];
export type AnalyticsProperties = Schemas["AnalyticsProperties"];
type AnalyticsEvent = Schemas["AnalyticsEventRequest"];

const MAX_QUEUED_EVENT_COUNT = 1000;
const MAX_BATCH_SIZE = 100;

/** Queues an event and requests its delivery. Without consent, it stores nothing. */
export async function trackEvent(
  { ownerId, requestSync, services, writeData }: DataContext,
  name: AnalyticsEventName,
  properties?: AnalyticsProperties,
): Promise<void> {
  const isQueued = await writeData([], async (transaction) => {
    if (!(await readAnalyticsConsent(transaction, ownerId))) return false;
    const event: AnalyticsEvent = { id: services.crypto.createUuid(), name, at: new Date().toISOString(), properties };
    await transaction.runStatement("INSERT INTO analytics_events (owner_id, json) VALUES (?, ?)", [
      ownerId,
      JSON.stringify(event),
    ]);
    await transaction.runStatement("DELETE FROM analytics_events WHERE sequence <= last_insert_rowid() - ?", [
      MAX_QUEUED_EVENT_COUNT,
    ]);
    return true;
  });
  if (isQueued) requestSync("analytics");
}

/** Resolves with the number of events that left the queue. */
async function sendNextBatch({ api, database, ownerId, runSync, writeData }: DataContext): Promise<number> {
  // The server refuses events until a queued consent has reached it.
  if ((await profileQueue.listChanges(database, ownerId)).length > 0) await runSync("account");

  const rows = await database.selectRows<{ sequence: number; json: string }>(
    "SELECT sequence, json FROM analytics_events WHERE owner_id = ? ORDER BY sequence LIMIT ?",
    [ownerId, MAX_BATCH_SIZE],
  );
  const lastRow = rows.at(-1);
  if (!lastRow) return 0;

  try {
    await api.POST("/events", { body: { events: rows.map((row) => JSON.parse(row.json) as AnalyticsEvent) } });
  } catch (error) {
    // A refused batch is dropped, because it would block the queue.
    if (!isRefusal(error)) throw error;
    if (error.code === "consent_required") await runSync("account");
  }
  await writeData([], (transaction) =>
    transaction.runStatement("DELETE FROM analytics_events WHERE owner_id = ? AND sequence <= ?", [
      ownerId,
      lastRow.sequence,
    ]),
  );
  return rows.length;
}

export async function syncAnalytics(context: DataContext): Promise<void> {
  let eventCount: number;
  do {
    eventCount = await sendNextBatch(context);
  } while (eventCount === MAX_BATCH_SIZE);
}
