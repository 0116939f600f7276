import type { DataContext } from "../../../runtime/DataContext";
import { findVariantByCode } from "./findVariantByCode";
import type { PricedVariant } from "./pricedVariants";

/** Returns the first orderable variant in the chain of successors that starts at successorArticleNo. */
export async function findSuccessor(
  context: DataContext,
  successorArticleNo: string | null,
): Promise<PricedVariant | null> {
  const visitedArticleNos = new Set<string>();
  let articleNo = successorArticleNo;
  while (articleNo !== null && !visitedArticleNos.has(articleNo)) {
    visitedArticleNos.add(articleNo);
    const match = await findVariantByCode(context, { kind: "articleNo", value: articleNo });
    if (match?.variant.isActive) return match.variant;
    articleNo = match?.variant.successorArticleNo ?? null;
  }
  return null;
}
