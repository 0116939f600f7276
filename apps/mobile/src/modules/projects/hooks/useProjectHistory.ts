import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { readPricedVariants } from "../../products/data/pricedVariants";
import type { VariantsById } from "../data/lineVariants";
import { readLatestEvents } from "../data/projectEvents";
import { listVariantIds } from "../lib/changeTexts";
import { createHistoryEntries, type HistoryEntry } from "../lib/historyEntries";

interface ProjectHistory {
  entries: HistoryEntry[];
  variants: VariantsById;
  hasOlderEvents: boolean;
}

export function useProjectHistory(projectId: string, eventLimit: number): UseQueryResult<ProjectHistory> {
  return useLocalQuery({
    key: ["projectHistory", projectId, eventLimit],
    topics: ["projects", "projectEvents", "catalog"],
    async readData({ database, ownerId }) {
      const events = await readLatestEvents(database, ownerId, projectId, eventLimit);
      const entries = createHistoryEntries(events);
      const variantIds = listVariantIds(entries.map((entry) => entry.change));
      const variants = await readPricedVariants(database, ownerId, variantIds);
      return { entries, variants, hasOlderEvents: events.length === eventLimit };
    },
    keepPreviousData: true,
  });
}
