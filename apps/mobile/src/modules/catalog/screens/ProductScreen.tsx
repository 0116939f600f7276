import { useEffect } from "react";

import type { ScreenProps } from "../../../navigation/routes";
import { useTrackEvent } from "../../analytics/hooks/useTrackEvent";
import { useProductByArticleNo } from "../../products/hooks/useProductDetails";
import { ProductPane } from "../components/product/ProductPane";
import { ShareProductButton } from "../components/product/ShareProductButton";

export function ProductScreen({ navigation, route }: ScreenProps<"Product">) {
  const { articleNo, quantity, target } = route.params;
  const variant = useProductByArticleNo(articleNo).data?.variant;
  const productId = variant?.productId;
  const trackEvent = useTrackEvent();

  useEffect(() => {
    if (productId) trackEvent("product_viewed", { productId });
  }, [productId, trackEvent]);

  useEffect(() => {
    navigation.setOptions({ headerRight: variant && (() => <ShareProductButton variant={variant} />) });
  }, [navigation, variant]);

  // The query string of a deep link can set any parameter to a string, which the type checks ignore.
  return (
    <ProductPane
      articleNo={articleNo}
      cartonQuantity={typeof quantity === "number" && quantity > 1 ? quantity : undefined}
      target={target?.projectId ? target : undefined}
      onSelectVariant={(selected) => navigation.setParams({ articleNo: selected.articleNo, quantity: undefined })}
    />
  );
}
