import type { ProjectEvent } from "../data/projectEvents";
import { parseChange, type ProjectChange } from "./projectChanges";

/** Edits of one value that follow each other this quickly are taps or keystrokes of a single change. */
const MAX_STEP_INTERVAL_MS = 5000;
const STEPWISE_KINDS: ProjectChange["kind"][] = ["quantity", "name", "clientName", "site", "notesChanged"];

export interface HistoryEntry extends ProjectEvent {
  change: ProjectChange | null;
}

/** Returns the change that two consecutive steps make together, or null when they are separate changes. */
function combineSteps(earlier: ProjectChange | null, later: ProjectChange | null): ProjectChange | null {
  if (!earlier || earlier.kind !== later?.kind || !STEPWISE_KINDS.includes(later.kind)) return null;
  if ("itemId" in earlier && "itemId" in later && earlier.itemId !== later.itemId) return null;
  if (!("from" in earlier && "from" in later)) return later;
  if (earlier.to !== later.from || earlier.from === later.to) return null;
  return { ...later, from: earlier.from } as ProjectChange;
}

/** Converts events, newest first. The steps 3 → 4 and 4 → 5 become the one entry 3 → 5. */
export function createHistoryEntries(events: ProjectEvent[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let laterTime = Number.NaN;
  for (const event of events) {
    const change = parseChange(event.detail);
    const time = Date.parse(event.at);
    const laterEntry = Math.abs(laterTime - time) <= MAX_STEP_INTERVAL_MS ? entries.at(-1) : undefined;
    const combinedChange = laterEntry && combineSteps(change, laterEntry.change);
    if (laterEntry && combinedChange) laterEntry.change = combinedChange;
    else entries.push({ ...event, change });
    laterTime = time;
  }
  return entries;
}
