import * as v from "valibot";

import { PROJECT_STATUSES, type ProjectContent, type ProjectItem } from "./project";

const TEXT_FIELDS = ["name", "clientName", "site", "notes"] as const;

const room = v.nullable(v.string());
const status = v.picklist(PROJECT_STATUSES);
const itemFields = { itemId: v.string(), variantId: v.string(), room };

const changeSchema = v.variant("kind", [
  v.object({ kind: v.picklist(TEXT_FIELDS), from: v.string(), to: v.string() }),
  v.object({ kind: v.literal("status"), from: status, to: status }),
  // An added item has the quantity 0 as from, and a removed one as to.
  v.object({
    kind: v.picklist(["itemAdded", "itemRemoved", "quantity", "price"]),
    ...itemFields,
    from: v.number(),
    to: v.number(),
  }),
  v.object({ kind: v.literal("room"), ...itemFields, from: room, to: room }),
  v.object({ kind: v.literal("variant"), ...itemFields, from: v.string(), to: v.string() }),
  v.object({ kind: v.literal("pricesUpdated"), from: v.number(), to: v.number() }),
  v.object({ kind: v.literal("duplicated"), sourceName: v.string() }),
  v.object({ kind: v.literal("movedToCart"), count: v.number() }),
  v.object({
    kind: v.picklist([
      "created",
      "notesChanged",
      "pdfExported",
      "csvExported",
      "linkCreated",
      "linkRevoked",
      "conflictResolved",
    ]),
  }),
]);

/** The content of an event's detail. It holds no translated text, so each viewer reads it in their own language. */
export type ProjectChange = v.InferOutput<typeof changeSchema>;
export type ValueChange = Extract<ProjectChange, { from: unknown }>;

/** Returns null for a detail that another API client or a later app version wrote. */
export function parseChange(detail: string): ProjectChange | null {
  try {
    return v.parse(changeSchema, JSON.parse(detail));
  } catch {
    return null;
  }
}

function identifyItem(item: ProjectItem): { itemId: string; variantId: string; room: string | null } {
  return { itemId: item.id, variantId: item.variantId, room: item.room };
}

function diffItem(before: ProjectItem | undefined, after: ProjectItem): ValueChange[] {
  if (before === after) return [];
  const item = identifyItem(after);
  if (!before) return [{ kind: "itemAdded", ...item, from: 0, to: after.quantity }];
  return [
    { kind: "variant", ...item, from: before.variantId, to: after.variantId },
    { kind: "room", ...item, from: before.room, to: after.room },
    { kind: "quantity", ...item, from: before.quantity, to: after.quantity },
    { kind: "price", ...item, from: before.unitPriceSnapshot, to: after.unitPriceSnapshot },
  ];
}

/** Lists every value that differs. The order of the items is not compared. */
export function diffContent(before: ProjectContent, after: ProjectContent): ValueChange[] {
  const itemsBefore = new Map(before.items.map((item) => [item.id, item]));
  const keptIds = new Set(after.items.map((item) => item.id));
  const changes: ValueChange[] = [
    ...TEXT_FIELDS.map((kind) => ({ kind, from: before[kind], to: after[kind] })),
    { kind: "status", from: before.status, to: after.status },
    ...after.items.flatMap((item) => diffItem(itemsBefore.get(item.id), item)),
    ...before.items
      .filter((item) => !keptIds.has(item.id))
      .map((item) => ({ kind: "itemRemoved" as const, ...identifyItem(item), from: item.quantity, to: 0 })),
  ];
  return changes.filter((change) => change.from !== change.to);
}

/** Returns what the history records of an edit. A price changes only with the variant or through pricesUpdated. */
export function listLoggedChanges(before: ProjectContent, after: ProjectContent): ProjectChange[] {
  return diffContent(before, after)
    .filter((change) => change.kind !== "price")
    .map((change) => (change.kind === "notes" ? { kind: "notesChanged" } : change));
}
