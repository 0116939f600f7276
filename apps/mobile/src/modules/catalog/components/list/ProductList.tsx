import { useTranslation } from "@luxkontor/i18n";
import { ListSkeleton, Notice, Text, YStack } from "@luxkontor/ui";
import type { FlashListRef } from "@shopify/flash-list";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useEffect, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";

import { CardList } from "../../../../components/CardList";
import { ErrorState } from "../../../../components/ErrorState";
import { usePullToRefresh } from "../../../../runtime/usePullToRefresh";
import { useIsOnline } from "../../../../runtime/useRuntime";
import { CatalogSyncStatus } from "../../../products/components/CatalogSyncStatus";
import type { PricedVariant } from "../../../products/data/pricedVariants";
import { useCatalogSync } from "../../../products/hooks/useCatalogSync";
import { usePagedStock } from "../../../products/hooks/useStock";
import { SEARCH_PAGE_SIZE } from "../../data/searchCatalog";
import type { CatalogSearch } from "../../hooks/useCatalogSearch";
import { EmptyProductList } from "./EmptyProductList";
import { ProductRow } from "./ProductRow";

/** The list width, at the default font size, from which stock and price fit beside the image. */
const MIN_WIDE_LIST_WIDTH = 370;

export interface ProductListProps {
  search: CatalogSearch;
  selectedProductId: string | undefined;
  onSelect: (variant: PricedVariant) => void;
}

function listArticleNosByPage(variants: PricedVariant[]): string[][] {
  return Array.from({ length: Math.ceil(variants.length / SEARCH_PAGE_SIZE) }, (_, pageIndex) =>
    variants.slice(pageIndex * SEARCH_PAGE_SIZE, (pageIndex + 1) * SEARCH_PAGE_SIZE).map(({ articleNo }) => articleNo),
  );
}

function ProductListHeader({ search: { resultCount, stockFilterStatus } }: { search: CatalogSearch }) {
  const { t, formatDayAndTime } = useTranslation();
  const isOnline = useIsOnline();
  const { completedAt } = useCatalogSync();
  return (
    <YStack gap={8} paddingBottom={10}>
      {!completedAt && <CatalogSyncStatus />}
      {completedAt && !isOnline ? (
        <Notice icon={CloudOff} message={t("catalog.offlineBanner", { time: formatDayAndTime(completedAt) })} />
      ) : null}
      {stockFilterStatus === "unavailable" && <Notice tone="warning" message={t("catalog.stockFilterSuspended")} />}
      {resultCount > 0 && (
        <Text variant="caption" aria-live="polite">
          {t("catalog.resultSummary", { count: resultCount })}
        </Text>
      )}
    </YStack>
  );
}

export function ProductList({ search, selectedProductId, onSelect }: ProductListProps) {
  const { criteria, resultQuery, loadNextPage } = search;
  const variants = resultQuery.data?.variants ?? [];
  const { completedAt, downloadedCount } = useCatalogSync();
  const getStock = usePagedStock(listArticleNosByPage(variants));
  const refreshProps = usePullToRefresh(["catalog", "prices"]);
  const listRef = useRef<FlashListRef<PricedVariant>>(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [listWidth, setListWidth] = useState(windowWidth);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [criteria]);

  if (resultQuery.isError) return <ErrorState error={resultQuery.error} onRetry={resultQuery.refetch} />;
  // An empty result stays visible during typing, so that the skeleton does not flash on each keystroke.
  const isLoading = (resultQuery.isFetching && criteria.text === "") || (!completedAt && downloadedCount === 0);
  return (
    <CardList
      {...refreshProps}
      ref={listRef}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setListWidth(layout.width)}
      items={variants}
      keyExtractor={(variant) => variant.productId}
      renderRow={(variant) => (
        <ProductRow
          variant={variant}
          stock={getStock(variant.articleNo)}
          isNarrow={listWidth < MIN_WIDE_LIST_WIDTH * fontScale}
          isSelected={variant.productId === selectedProductId}
          onPress={() => onSelect(variant)}
        />
      )}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      ListHeaderComponent={<ProductListHeader search={search} />}
      ListEmptyComponent={
        isLoading ? (
          <ListSkeleton rowCount={5} hasImages />
        ) : (
          <EmptyProductList search={search} onRefresh={refreshProps.onRefresh} />
        )
      }
    />
  );
}
