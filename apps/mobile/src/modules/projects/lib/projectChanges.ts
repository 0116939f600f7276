import * as z from "zod/mini";

import { PROJECT_STATUSES, type ProjectContent, type ProjectItem } from "./project";

const TEXT_FIELDS = ["name", "clientName", "site", "notes"] as const;

const room = z.nullable(z.string());
const status = z.enum(PROJECT_STATUSES);
const itemFields = { itemId: z.string(), variantId: z.string(), room };

const changeSchema = z.union([
  z.object({ kind: z.enum(TEXT_FIELDS), from: z.string(), to: z.string() }),
  z.object({ kind: z.literal("status"), from: status, to: status }),
  // An added item has the quantity 0 as from, and a removed one as to.
  z.object({
    kind: z.enum(["itemAdded", "itemRemoved", "quantity", "price"]),
    ...itemFields,
    from: z.number(),
    to: z.number(),
  }),
  z.object({ kind: z.literal("room"), ...itemFields, from: room, to: room }),
  z.object({ kind: z.literal("variant"), ...itemFields, from: z.string(), to: z.string() }),
  z.object({ kind: z.literal("pricesUpdated"), from: z.number(), to: z.number() }),
  z.object({ kind: z.literal("duplicated"), sourceName: z.string() }),
  z.object({ kind: z.literal("movedToCart"), count: z.number() }),
  z.object({
    kind: z.enum([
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
export type ProjectChange = z.infer<typeof changeSchema>;
export type ValueChange = Extract<ProjectChange, { from: unknown }>;

/** Returns null for a detail that another API client or a later app version wrote. */
export function parseChange(detail: string): ProjectChange | null {
  try {
    return changeSchema.parse(JSON.parse(detail));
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
