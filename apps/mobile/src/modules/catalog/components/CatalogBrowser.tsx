import { useTranslation } from "@luxkontor/i18n";
import { EmptyState, Screen, SplitView, useIsTablet } from "@luxkontor/ui";
import LampCeiling from "lucide-react-native/icons/lamp-ceiling";
import { useState } from "react";
import { Keyboard } from "react-native";

import type { ProjectTarget } from "../../../navigation/routes";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useTrackEvent } from "../../analytics/hooks/useTrackEvent";
import type { PricedVariant } from "../../products/data/pricedVariants";
import { useCatalogSync } from "../../products/hooks/useCatalogSync";
import { type SearchCriteria, useCatalogSearch } from "../hooks/useCatalogSearch";
import { CatalogUnavailable } from "./CatalogUnavailable";
import { ProductListPane } from "./list/ProductListPane";
import { ProductPane } from "./product/ProductPane";

interface CatalogBrowserProps {
  /** Absent below a stack header. */
  title?: string;
  target?: ProjectTarget;
}

export function CatalogBrowser({ title, target }: CatalogBrowserProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const trackEvent = useTrackEvent();
  const isTablet = useIsTablet();
  const { isPending, completedAt, downloadedCount, error } = useCatalogSync();
  const search = useCatalogSearch();
  // A selection lasts until the criteria change. After that, the detail pane follows the first result.
  const [selection, setSelection] = useState<{ criteria: SearchCriteria; variant: PricedVariant }>();
  const shownVariant =
    selection?.criteria === search.criteria ? selection.variant : search.resultQuery.data?.variants[0];
  const selectVariant = (variant: PricedVariant): void => setSelection({ criteria: search.criteria, variant });

  function openVariant(variant: PricedVariant): void {
    Keyboard.dismiss();
    selectVariant(variant);
    if (isTablet) trackEvent("product_viewed", { productId: variant.productId });
    else navigation.navigate("Product", { articleNo: variant.articleNo, ...(target && { target }) });
  }

  if (error && !isPending && !completedAt && downloadedCount === 0) {
    return (
      <Screen title={title}>
        <CatalogUnavailable />
      </Screen>
    );
  }
  return (
    <SplitView
      list={
        <ProductListPane
          title={title}
          search={search}
          selectedProductId={isTablet ? shownVariant?.productId : undefined}
          onSelect={openVariant}
        />
      }
      detail={
        shownVariant ? (
          <ProductPane
            articleNo={shownVariant.articleNo}
            target={target}
            showsShareButton
            onSelectVariant={selectVariant}
          />
        ) : (
          <EmptyState
            icon={LampCeiling}
            title={t("catalog.noSelectionTitle")}
            message={t("catalog.noSelectionMessage")}
          />
        )
      }
    />
  );
}
