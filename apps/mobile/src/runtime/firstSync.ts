import { defineStoredValue, type StoredValue } from "../database/storedValue";
import type { DataContext, DataTopic, SyncName } from "./DataContext";

/** A topic that the sync of the same name fills. */
export type SyncedTopic = DataTopic & SyncName;

const getStoredFlag = (topic: SyncedTopic): StoredValue<boolean> => defineStoredValue(`${topic}.hasSynced`);

/** Returns false until the owner's first sync of topic has completed. Until then, an empty list proves nothing. */
export async function hasSynced({ database, ownerId }: DataContext, topic: SyncedTopic): Promise<boolean> {
  return (await getStoredFlag(topic).readValue(database, ownerId)) ?? false;
}

export async function markAsSynced(context: DataContext, topic: SyncedTopic): Promise<void> {
  if (await hasSynced(context, topic)) return;
  await context.writeData([topic], (transaction) =>
    getStoredFlag(topic).writeValue(transaction, context.ownerId, true),
  );
}
