import type { DataContext } from "../../../runtime/DataContext";
import { readPricedVariants } from "../../products/data/pricedVariants";
import { listVariantIds } from "../lib/changeTexts";
import { createHistoryEntries, type HistoryEntry } from "../lib/historyEntries";
import type { VariantsById } from "./lineVariants";
import { readLatestEvents } from "./projectEvents";

export interface ProjectHistory {
  entries: HistoryEntry[];
  variants: VariantsById;
  hasOlderEvents: boolean;
}

export async function readProjectHistory(
  { database, ownerId }: DataContext,
  projectId: string,
  eventLimit: number,
): Promise<ProjectHistory> {
  const events = await readLatestEvents(database, ownerId, projectId, eventLimit);
  const entries = createHistoryEntries(events);
  const variants = await readPricedVariants(database, ownerId, listVariantIds(entries.map((entry) => entry.change)));
  return { entries, variants, hasOlderEvents: events.length === eventLimit };
}
