import type { Translator } from "@luxkontor/i18n";

import { getLocalizedName } from "../../products/lib/variantTexts";
import type { VariantsById } from "../data/lineVariants";
import type { ProjectChange, ValueChange } from "./projectChanges";

const EMPTY_VALUE = "–";

export function listVariantIds(changes: (ProjectChange | null)[]): string[] {
  return changes.flatMap((change) => {
    if (change?.kind === "variant") return [change.from, change.to];
    return change && "variantId" in change ? [change.variantId] : [];
  });
}

/** Returns the texts of from and to. */
export function formatChangedValues(change: ValueChange, variants: VariantsById, translator: Translator): string[] {
  const { t, formatMoney, formatNumber } = translator;
  switch (change.kind) {
    case "itemAdded":
    case "itemRemoved":
    case "quantity":
      return [change.from, change.to].map((quantity) =>
        quantity ? formatNumber(quantity) : t("projects.notIncluded"),
      );
    case "price":
    case "pricesUpdated":
      return [change.from, change.to].map(formatMoney);
    case "status":
      return [change.from, change.to].map((status) => t(`projects.status_${status}`));
    case "room":
      return [change.from, change.to].map((room) => room ?? t("projects.noRoom"));
    case "variant":
      return [change.from, change.to].map((id) => variants.get(id)?.articleNo ?? t("projects.unknownArticle"));
    default:
      return [change.from, change.to].map((text) => text.replaceAll("\n", ", ") || EMPTY_VALUE);
  }
}

/** Returns the name of the value that changed, such as "Quantity". */
export function getChangeLabel({ kind }: ValueChange, { t }: Translator): string {
  const isQuantity = kind === "itemAdded" || kind === "itemRemoved" || kind === "quantity";
  return t(isQuantity ? "common.quantity" : `projects.field_${kind}`);
}

/** Returns the item to which change refers, or "" for a change of the project itself. */
export function describeChangedItem(change: ProjectChange, variants: VariantsById, translator: Translator): string {
  if (!("variantId" in change)) return "";
  const variant = variants.get(change.variantId);
  const name = variant ? getLocalizedName(variant, translator.language) : translator.t("projects.unknownArticle");
  const articleNo = change.kind !== "variant" && variant?.articleNo;
  const details = [articleNo, change.kind !== "room" && change.room].filter(Boolean).join(" · ");
  return details === "" ? name : `${name}\n${details}`;
}

/** Returns, for example, "Quantity 3 → 5". */
export function describeChange(change: ProjectChange, variants: VariantsById, translator: Translator): string {
  const { t } = translator;
  if (change.kind === "itemAdded") return t("projects.change_itemAdded", { quantity: change.to });
  if (change.kind === "itemRemoved") return t("projects.change_itemRemoved", { quantity: change.from });
  if (!("from" in change)) return t(`projects.change_${change.kind}`, change);
  return `${getChangeLabel(change, translator)} ${formatChangedValues(change, variants, translator).join(" → ")}`;
}
