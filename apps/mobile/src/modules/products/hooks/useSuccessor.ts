import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { findSuccessor } from "../data/findSuccessor";
import type { PricedVariant } from "../data/pricedVariants";

export function useSuccessor({ successorArticleNo }: PricedVariant): PricedVariant | null {
  const successorQuery = useLocalQuery({
    key: ["orderableSuccessor", successorArticleNo],
    topics: ["catalog", "prices"],
    readData: (context) => findSuccessor(context, successorArticleNo),
  });
  return successorQuery.data ?? null;
}
