import type { DataContext } from "../../../runtime/DataContext";
import { type PricedVariant, readPricedVariants } from "../../products/data/pricedVariants";
import { type CartLine, readCartLines } from "./cartLines";

export interface PricedCartLine extends CartLine {
  /** null when another device has added a variant that the local catalog does not hold yet. */
  variant: PricedVariant | null;
}

export interface OrderableCartLine extends CartLine {
  variant: PricedVariant;
}

export function isOrderable(line: PricedCartLine): line is OrderableCartLine {
  return line.variant?.isActive === true;
}

export async function readPricedCart({ database, ownerId }: DataContext): Promise<PricedCartLine[]> {
  const lines = await readCartLines(database, ownerId);
  const variantIds = lines.map((line) => line.variantId);
  const variants = await readPricedVariants(database, ownerId, variantIds);
  return lines.map((line) => ({ ...line, variant: variants.get(line.variantId) ?? null }));
}
