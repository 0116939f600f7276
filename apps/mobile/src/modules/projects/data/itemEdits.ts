import type { DataContext } from "../../../runtime/DataContext";
import { RuleError } from "../../../runtime/RuleError";
import type { PricedVariant } from "../../products/data/pricedVariants";
import { resolveRoom } from "../lib/projectItems";
import { calculateNetCents, type ProjectItem } from "../lib/project";
import { readLineVariants } from "./lineVariants";
import { editProject } from "./saveProjectEdit";

interface ItemKey {
  projectId: string;
  itemId: string;
}

function updateItem(context: DataContext, { projectId, itemId }: ItemKey, fields: Partial<ProjectItem>): Promise<void> {
  return editProject(context, projectId, ({ items }) => {
    if (!items.some((item) => item.id === itemId)) throw new RuleError("not_found", `itemId ${itemId} does not exist`);
    return { items: items.map((item) => (item.id === itemId ? { ...item, ...fields } : item)) };
  });
}

export function setItemQuantity(context: DataContext, edit: ItemKey & { quantity: number }): Promise<void> {
  return updateItem(context, edit, { quantity: edit.quantity });
}

export function setItemVariant(context: DataContext, edit: ItemKey & { variant: PricedVariant }): Promise<void> {
  return updateItem(context, edit, { variantId: edit.variant.id, unitPriceSnapshot: edit.variant.price.unitCents });
}

/** Moving all items of a room renames it. */
export function moveItemsToRoom(
  context: DataContext,
  edit: { projectId: string; itemIds: string[]; room: string },
): Promise<void> {
  const itemIds = new Set(edit.itemIds);
  return editProject(context, edit.projectId, ({ items }) => {
    const otherItems = items.filter((item) => !itemIds.has(item.id));
    const room = resolveRoom(otherItems, edit.room);
    return { items: items.map((item) => (itemIds.has(item.id) ? { ...item, room } : item)) };
  });
}

export function removeItem(context: DataContext, { projectId, itemId }: ItemKey): Promise<void> {
  return editProject(context, projectId, ({ items }) => ({ items: items.filter((item) => item.id !== itemId) }));
}

/** Undoes removeItem. previousItems are the project's items before the removal. */
export function restoreItem(
  context: DataContext,
  { projectId, itemId, previousItems }: ItemKey & { previousItems: ProjectItem[] },
): Promise<void> {
  const index = previousItems.findIndex((item) => item.id === itemId);
  return editProject(context, projectId, (content) => {
    const items = content.items.filter((item) => item.id !== itemId);
    items.splice(index, 0, ...previousItems.slice(index, index + 1));
    return { items };
  });
}

/** Replaces each unitPriceSnapshot with today's price. */
export function updateProjectPrices(context: DataContext, projectId: string): Promise<void> {
  return editProject(context, projectId, async (content, transaction) => {
    const variants = await readLineVariants(transaction, context.ownerId, content.items);
    const items = content.items.map((item) => {
      const unitPriceSnapshot = variants.get(item.variantId)?.price.unitCents ?? item.unitPriceSnapshot;
      return unitPriceSnapshot === item.unitPriceSnapshot ? item : { ...item, unitPriceSnapshot };
    });
    if (items.every((item, index) => item === content.items[index])) return {};
    const [from, to] = [calculateNetCents(content.items), calculateNetCents(items)];
    return { items, action: { kind: "pricesUpdated", from, to } };
  });
}
