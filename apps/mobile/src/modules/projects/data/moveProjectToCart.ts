import type { DataContext } from "../../../runtime/DataContext";
import { type CartAddition, mergeIntoCart } from "../../cart/data/cartEdits";
import { requireProject } from "./projectRows";
import { saveProjectEdit } from "./saveProjectEdit";

/** Merges the items into the cart. The project keeps them. */
export async function moveProjectToCart(context: DataContext, projectId: string): Promise<CartAddition> {
  const result = await context.writeData(["cart", "projects"], async (transaction) => {
    const project = await requireProject(transaction, context.ownerId, projectId);
    const lines = project.content.items.map(({ variantId, quantity }) => ({ variantId, quantity }));
    const addition = await mergeIntoCart(transaction, context, lines);
    const count = addition.added.length;
    if (count > 0) await saveProjectEdit(transaction, context, project, { action: { kind: "movedToCart", count } });
    return addition;
  });
  context.requestSync("cart");
  context.requestSync("projects");
  return result;
}
