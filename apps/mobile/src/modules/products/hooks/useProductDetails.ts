import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { type ProductDetails, readProductByArticleNo, readProductByVariantId } from "../data/productDetails";

export function useProductByArticleNo(articleNo: string): UseQueryResult<ProductDetails | null> {
  return useLocalQuery({
    key: ["productByArticleNo", articleNo],
    topics: ["catalog", "prices"],
    readData: (context) => readProductByArticleNo(context, articleNo),
    keepPreviousData: true,
  });
}

export function useProductByVariantId(variantId: string): UseQueryResult<ProductDetails | null> {
  return useLocalQuery({
    key: ["productByVariantId", variantId],
    topics: ["catalog", "prices"],
    readData: (context) => readProductByVariantId(context, variantId),
    keepPreviousData: true,
  });
}
