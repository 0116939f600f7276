import { useTranslation } from "@luxkontor/i18n";
import { IconButton, Screen, SearchField, YStack } from "@luxkontor/ui";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { Keyboard } from "react-native";

import { countActiveFilters } from "../../lib/filterValues";
import { CategoryChips } from "./CategoryChips";
import { CategorySheet } from "./CategorySheet";
import { FilterSheet } from "./FilterSheet";
import { ProductList, type ProductListProps } from "./ProductList";

type SheetName = "filters" | "categories";

export function ProductListPane({ title, ...listProps }: ProductListProps & { title?: string }) {
  const { t } = useTranslation();
  const { search } = listProps;
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const filterCount = countActiveFilters(search.criteria.filterValues);
  const closeSheet = (): void => setSheetName(null);

  function openSheet(name: SheetName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  return (
    <Screen title={title}>
      <YStack paddingHorizontal={16} paddingTop={4}>
        <SearchField
          value={search.criteria.text}
          onChangeText={(text) => search.updateCriteria({ text })}
          label={t("catalog.searchLabel")}
          placeholder={t("catalog.searchPlaceholder")}
          trailing={
            <IconButton
              icon={SlidersHorizontal}
              label={t(filterCount > 0 ? "catalog.activeFilters" : "catalog.filters", { filterCount })}
              badgeCount={filterCount}
              onPress={() => openSheet("filters")}
            />
          }
        />
      </YStack>
      <CategoryChips search={search} onOpenTree={() => openSheet("categories")} />
      <ProductList {...listProps} />
      {sheetName === "filters" && <FilterSheet search={search} onClose={closeSheet} />}
      {sheetName === "categories" && <CategorySheet search={search} onClose={closeSheet} />}
    </Screen>
  );
}
