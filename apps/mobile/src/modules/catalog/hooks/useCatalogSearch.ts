import { useTranslation } from "@luxkontor/i18n";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { useTrackEvent } from "../../analytics/hooks/useTrackEvent";
import { readCategories } from "../../products/data/categories";
import { SEARCH_PAGE_SIZE, searchCatalog, type SearchResult } from "../data/searchCatalog";
import type { SortOrder } from "../data/searchSql";
import { addProductCounts, type CountedCategory } from "../lib/categoryCounts";
import { EMPTY_FILTER_VALUES, type FilterValues, parseFilterValues } from "../lib/filterValues";
import { type OutOfStock, useOutOfStock } from "./useOutOfStock";

/** How long the search text must stay unchanged to count as one search. */
const TRACKING_DELAY_MS = 1500;

export interface SearchCriteria {
  text: string;
  categoryId?: string;
  filterValues: FilterValues;
  sortOrder: SortOrder;
}

export interface CatalogSearch {
  criteria: SearchCriteria;
  updateCriteria: (changes: Partial<SearchCriteria>) => void;
  resultQuery: UseQueryResult<SearchResult>;
  loadNextPage: () => void;
  categories: CountedCategory[];
  /** The number of matching products in the selected category. */
  resultCount: number;
  /** The number of matching products in all categories. */
  totalCount: number;
  stockFilterStatus: OutOfStock["status"];
}

const INITIAL_CRITERIA: SearchCriteria = { text: "", filterValues: EMPTY_FILTER_VALUES, sortOrder: "relevance" };

function useSearchTracking(text: string, resultCount: number): void {
  const trackEvent = useTrackEvent();
  useEffect(() => {
    if (text === "") return;
    const timer = setTimeout(() => trackEvent("search_performed", { resultCount }), TRACKING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, resultCount, trackEvent]);
}

export function useCatalogSearch(): CatalogSearch {
  const { language } = useTranslation();
  const [criteria, setCriteria] = useState(INITIAL_CRITERIA);
  const [limit, setLimit] = useState(SEARCH_PAGE_SIZE);
  const { filterValues, ...requestFields } = criteria;
  const outOfStock = useOutOfStock(filterValues.isInStockOnly);
  const filters = { ...parseFilterValues(filterValues), excludedArticleNos: outOfStock.articleNos };

  const resultQuery = useLocalQuery({
    key: ["catalogSearch", criteria, language, limit, outOfStock.fetchedAt],
    topics: ["catalog", "prices"],
    readData: (context) => searchCatalog(context, { ...requestFields, filters, language, limit }),
    keepPreviousData: true,
  });
  const { data: categoryTree } = useLocalQuery({
    key: ["categories"],
    topics: ["catalog"],
    readData: ({ database }) => readCategories(database),
  });

  const productCounts = resultQuery.data?.productCounts;
  const categories = useMemo(
    () => addProductCounts(categoryTree ?? [], productCounts ?? {}),
    [categoryTree, productCounts],
  );
  const totalCount = Object.values(productCounts ?? {}).reduce((sum, count) => sum + count, 0);
  useSearchTracking(criteria.text.trim(), totalCount);

  return {
    criteria,
    updateCriteria(changes) {
      setCriteria((previousCriteria) => ({ ...previousCriteria, ...changes }));
      setLimit(SEARCH_PAGE_SIZE);
    },
    resultQuery,
    loadNextPage() {
      if (resultQuery.data?.variants.length === limit) setLimit(limit + SEARCH_PAGE_SIZE);
    },
    categories,
    resultCount: categories.find(({ id }) => id === criteria.categoryId)?.productCount ?? totalCount,
    totalCount,
    stockFilterStatus: outOfStock.status,
  };
}
