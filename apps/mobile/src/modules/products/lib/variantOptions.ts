import { sortAttributeKeys, type Spec, type Specs } from "./specs";

interface SelectableVariant {
  articleNo: string;
  isActive: boolean;
  specs: Specs;
}

export interface VariantOption<Variant> {
  /** undefined stands for the variants that have no value for the group's key. */
  spec: Spec | undefined;
  /** The existing variant to which this option leads. */
  variant: Variant;
  /** The keys of the other groups whose value differs in that variant. */
  changedKeys: string[];
}

export interface VariantOptionGroup<Variant> {
  key: string;
  options: VariantOption<Variant>[];
}

function hasSameValue(left: SelectableVariant, right: SelectableVariant, key: string): boolean {
  return left.specs[key]?.value === right.specs[key]?.value;
}

function compareValues(left: Spec["value"] = "", right: Spec["value"] = ""): number {
  if (typeof left === "number" && typeof right === "number") return left - right;
  return String(left).localeCompare(String(right));
}

/** Earlier keys take precedence, so that choosing the groups from first to last reaches every variant. */
function findClosestVariant<Variant extends SelectableVariant>(
  candidates: Variant[],
  selected: Variant,
  keys: string[],
): Variant {
  let closestVariants = candidates;
  for (const key of keys) {
    const matches = closestVariants.filter((variant) => hasSameValue(variant, selected, key));
    if (matches.length > 0) closestVariants = matches;
  }
  return closestVariants.includes(selected) ? selected : (closestVariants[0] ?? selected);
}

/**
 * Returns one group per spec in which the variants differ, and a group of article numbers when several variants have
 * the specs of selected. A discontinued variant is offered only while it is selected.
 */
export function listOptionGroups<Variant extends SelectableVariant>(
  allVariants: Variant[],
  selected: Variant,
): VariantOptionGroup<Variant>[] {
  const variants = allVariants.filter((variant) => variant.isActive || variant === selected);
  const allKeys = new Set(variants.flatMap((variant) => Object.keys(variant.specs)));
  const keys = sortAttributeKeys([...allKeys]).filter((key) =>
    variants.some((variant) => !hasSameValue(variant, selected, key)),
  );

  const groups = keys.map((key) => {
    const values = [...new Set(variants.map((variant) => variant.specs[key]?.value))].sort(compareValues);
    const options = values.map((value) => {
      const candidates = variants.filter((variant) => variant.specs[key]?.value === value);
      const variant = findClosestVariant(candidates, selected, keys);
      const changedKeys = keys.filter((otherKey) => otherKey !== key && !hasSameValue(variant, selected, otherKey));
      return { spec: variant.specs[key], variant, changedKeys };
    });
    return { key, options };
  });

  const articleOptions = variants
    .filter((variant) => keys.every((key) => hasSameValue(variant, selected, key)))
    .map((variant) => ({ spec: { value: variant.articleNo, unit: null }, variant, changedKeys: [] }));
  return articleOptions.length > 1 ? [...groups, { key: "articleNo", options: articleOptions }] : groups;
}
