import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState } from "@luxkontor/ui";
import LampCeiling from "lucide-react-native/icons/lamp-ceiling";
import SearchX from "lucide-react-native/icons/search-x";

import type { CatalogSearch } from "../../hooks/useCatalogSearch";
import { countActiveFilters, EMPTY_FILTER_VALUES } from "../../lib/filterValues";

export function EmptyProductList({ search, onRefresh }: { search: CatalogSearch; onRefresh: () => void }) {
  const { t } = useTranslation();
  const { criteria, updateCriteria } = search;
  const hasText = criteria.text.trim() !== "";

  if (criteria.categoryId !== undefined || countActiveFilters(criteria.filterValues) > 0) {
    return (
      <EmptyState icon={SearchX} title={t("catalog.noMatchTitle")} message={t("catalog.noFilterMatchMessage")}>
        <Button
          label={t(hasText ? "catalog.removeRestrictions" : "catalog.showAllProducts")}
          onPress={() => updateCriteria({ categoryId: undefined, filterValues: EMPTY_FILTER_VALUES })}
        />
      </EmptyState>
    );
  }
  if (hasText) {
    return (
      <EmptyState icon={SearchX} title={t("catalog.noMatchTitle")} message={t("catalog.noMatchMessage")}>
        <Button label={t("catalog.showAllProducts")} onPress={() => updateCriteria({ text: "" })} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={LampCeiling} title={t("catalog.emptyTitle")} message={t("catalog.emptyMessage")}>
      <Button label={t("catalog.updateCatalog")} onPress={onRefresh} />
    </EmptyState>
  );
}
