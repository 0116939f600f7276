import type { DataContext } from "../../../runtime/DataContext";
import type { PricedVariant } from "../../products/data/pricedVariants";
import { isProjectVisible, type Project, type ProjectItem } from "../lib/project";
import { groupByRoom, type RoomGroup } from "../lib/roomGroups";
import { readLineVariants } from "./lineVariants";
import { findProject } from "./projectRows";

export interface ItemView extends ProjectItem {
  variant: PricedVariant | undefined;
  /** Today's unit price in cents when it differs from unitPriceSnapshot. */
  changedPriceCents: number | null;
}

/** A project joined with the local catalog. */
export interface ProjectView extends Project {
  rooms: RoomGroup<ItemView>[];
  changedPriceCount: number;
}

export async function readProjectView(
  { database, ownerId }: DataContext,
  projectId: string,
): Promise<ProjectView | null> {
  const project = await findProject(database, ownerId, projectId);
  if (!project || !isProjectVisible(project)) return null;

  const variants = await readLineVariants(database, ownerId, project.content.items);
  const items = project.content.items.map((item) => {
    const variant = variants.get(item.variantId);
    const unitCents = variant?.price.unitCents ?? item.unitPriceSnapshot;
    return { ...item, variant, changedPriceCents: unitCents === item.unitPriceSnapshot ? null : unitCents };
  });
  return {
    ...project,
    rooms: groupByRoom(items, (item) => ({ wattage: item.variant?.wattage, unitCents: item.unitPriceSnapshot })),
    changedPriceCount: items.filter((item) => item.changedPriceCents !== null).length,
  };
}
