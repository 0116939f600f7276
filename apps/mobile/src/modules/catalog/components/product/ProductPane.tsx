import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, ListSkeleton, ScrollContent, Skeleton } from "@luxkontor/ui";
import PackageSearch from "lucide-react-native/icons/package-search";

import { ErrorState } from "../../../../components/ErrorState";
import { useOpenTab } from "../../../../navigation/useAppNavigation";
import { usePullToRefresh } from "../../../../runtime/usePullToRefresh";
import { CatalogSyncStatus } from "../../../products/components/CatalogSyncStatus";
import { useCatalogSync } from "../../../products/hooks/useCatalogSync";
import { useProductByArticleNo } from "../../../products/hooks/useProductDetails";
import { CatalogUnavailable } from "../CatalogUnavailable";
import { ProductDetail, type ProductDetailProps } from "./ProductDetail";

function ProductNotFound({ articleNo }: { articleNo: string }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { refreshing, onRefresh } = usePullToRefresh(["catalog", "prices"]);
  return (
    <ScrollContent>
      <EmptyState
        icon={PackageSearch}
        title={t("catalog.notFoundTitle")}
        message={t("catalog.notFoundMessage", { articleNo })}
      >
        <Button label={t("catalog.openCatalog")} onPress={() => openTab("Catalog")} />
        <Button variant="secondary" label={t("catalog.updateCatalog")} isLoading={refreshing} onPress={onRefresh} />
      </EmptyState>
    </ScrollContent>
  );
}

/** One product in each of its loading states: a screen on a phone, the detail pane on a tablet. */
export function ProductPane({
  articleNo,
  ...detailProps
}: Omit<ProductDetailProps, "product"> & { articleNo: string }) {
  const productQuery = useProductByArticleNo(articleNo);
  const catalogSync = useCatalogSync();
  const product = productQuery.data;
  const isMissing = product === null && !productQuery.isFetching;

  if (product) return <ProductDetail key={product.variant.productId} product={product} {...detailProps} />;
  if (productQuery.isError) return <ErrorState error={productQuery.error} onRetry={productQuery.refetch} />;
  if (isMissing && catalogSync.completedAt) return <ProductNotFound articleNo={articleNo} />;
  if (isMissing && catalogSync.error) return <CatalogUnavailable />;
  return (
    <ScrollContent>
      {!catalogSync.completedAt && <CatalogSyncStatus />}
      <Skeleton height={220} borderRadius="card" />
      <Skeleton width="60%" height={22} />
      <Skeleton width="35%" height={28} />
      <ListSkeleton rowCount={3} />
    </ScrollContent>
  );
}
