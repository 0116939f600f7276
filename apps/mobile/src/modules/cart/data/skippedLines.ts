// The server skips a line whose variant it does not know or that exceeds its cart limit. The user must learn of that.
import { defineStoredValue } from "../../../database/storedValue";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";

const storedCount = defineStoredValue<number>("cart.skippedLineCount");

export async function readSkippedLineCount({ database, ownerId }: DataContext): Promise<number> {
  return (await storedCount.readValue(database, ownerId)) ?? 0;
}

export async function recordSkippedLines(transaction: SqlConnection, ownerId: string, count: number): Promise<void> {
  if (count === 0) return;
  const previousCount = (await storedCount.readValue(transaction, ownerId)) ?? 0;
  await storedCount.writeValue(transaction, ownerId, previousCount + count);
}

export function dismissSkippedLines({ ownerId, writeData }: DataContext): Promise<void> {
  return writeData(["cart"], (transaction) => storedCount.deleteValue(transaction, ownerId));
}
