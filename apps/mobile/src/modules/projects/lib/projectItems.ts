import { MAX_QUANTITY } from "../../pricing/lib/limits";
import type { ProjectItem } from "./project";
import { getNameKey, normalizeText } from "./projectTexts";

export function listRooms(items: ProjectItem[]): string[] {
  return [...new Set(items.flatMap((item) => item.room ?? []))];
}

/** Returns the room that text names, in the spelling that items already use. A blank text means no room. */
export function resolveRoom(items: ProjectItem[], text: string | null): string | null {
  const room = normalizeText("room", text ?? "");
  if (room === "") return null;
  return listRooms(items).find((usedRoom) => getNameKey(usedRoom) === getNameKey(room)) ?? room;
}

/** Appends newItems. One that repeats a variant in its room raises that quantity, unless the sum exceeds MAX_QUANTITY. */
export function mergeItems(items: ProjectItem[], newItems: ProjectItem[]): ProjectItem[] {
  const getItemKey = (item: ProjectItem): string => `${item.variantId}/${item.room ?? ""}`;
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const itemsByKey = new Map(items.map((item) => [getItemKey(item), item]));

  for (const newItem of newItems) {
    const sameItem = itemsByKey.get(getItemKey(newItem));
    const quantity = (sameItem?.quantity ?? 0) + newItem.quantity;
    const item = sameItem && quantity <= MAX_QUANTITY ? { ...sameItem, quantity } : newItem;
    itemsById.set(item.id, item);
    itemsByKey.set(getItemKey(item), item);
  }
  return [...itemsById.values()];
}
