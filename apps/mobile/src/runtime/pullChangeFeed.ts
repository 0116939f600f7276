import { defineStoredValue } from "../database/storedValue";
import type { SqlConnection } from "../platform/sql/SqlDatabase";
import type { DataContext } from "./DataContext";
import { markAsSynced, type SyncedTopic } from "./firstSync";

interface ChangePage<Item> {
  items: Item[];
  nextCursor: string | null;
  syncCursor: string;
}

interface ChangeFeed<Item> {
  topic: SyncedTopic;
  fetchPage: (cursor: string | undefined) => Promise<ChangePage<Item>>;
  storeItems: (transaction: SqlConnection, items: Item[]) => Promise<void>;
  /** What the feed depends on besides the owner, such as the company. When its ID changes, the feed restarts. */
  scope?: { id: string | null; deleteItems: (transaction: SqlConnection) => Promise<void> };
}

/** Stores all changes since the last call. Each page commits with its cursor, so an interrupted call resumes. */
export async function pullChangeFeed<Item>(context: DataContext, feed: ChangeFeed<Item>): Promise<void> {
  const { database, ownerId, writeData } = context;
  const { topic, scope } = feed;
  const storedPosition = defineStoredValue<{ scopeId?: string | null; cursor?: string }>(`${topic}.feedPosition`);

  const position = await storedPosition.readValue(database, ownerId);
  let cursor = position?.cursor;
  if (position && scope && position.scopeId !== scope.id) {
    cursor = undefined;
    await writeData([topic], async (transaction) => {
      await scope.deleteItems(transaction);
      await storedPosition.deleteValue(transaction, ownerId);
    });
  }

  let page: ChangePage<Item>;
  do {
    page = await feed.fetchPage(cursor);
    if (page.items.length === 0) break;
    cursor = page.syncCursor;
    await writeData([topic], async (transaction) => {
      await feed.storeItems(transaction, page.items);
      await storedPosition.writeValue(transaction, ownerId, { scopeId: scope?.id, cursor });
    });
  } while (page.nextCursor !== null);
  await markAsSynced(context, topic);
}
