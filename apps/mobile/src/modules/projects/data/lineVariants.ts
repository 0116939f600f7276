import type { SqlReader } from "../../../platform/sql/SqlDatabase";
import { RuleError } from "../../../runtime/RuleError";
import { type PricedVariant, readPricedVariants } from "../../products/data/pricedVariants";

export type VariantsById = Map<string, PricedVariant>;

/** A variant that another device added is absent until this device has synced its catalog. */
export function readLineVariants(
  reader: SqlReader,
  ownerId: string,
  lines: { variantId: string }[],
): Promise<VariantsById> {
  const variantIds = lines.map((line) => line.variantId);
  return readPricedVariants(reader, ownerId, variantIds);
}

export function requireVariant(variants: VariantsById, variantId: string): PricedVariant {
  const variant = variants.get(variantId);
  if (!variant) throw new RuleError("unknown_variant", `variantId ${variantId} is not in the local catalog`);
  return variant;
}
