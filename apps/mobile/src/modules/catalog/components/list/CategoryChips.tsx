import { useTranslation } from "@luxkontor/i18n";
import { Chip, IconButton, XStack } from "@luxkontor/ui";
import ListTree from "lucide-react-native/icons/list-tree";
import { type ComponentRef, useEffect, useRef } from "react";
import { ScrollView } from "react-native";

import { getLocalizedName } from "../../../products/lib/variantTexts";
import type { CatalogSearch } from "../../hooks/useCatalogSearch";

/** The path to the selected category, followed by its subcategories that hold a match. */
export function CategoryChips({ search, onOpenTree }: { search: CatalogSearch; onOpenTree: () => void }) {
  const { t, language } = useTranslation();
  const { categories, criteria, updateCriteria } = search;
  const { categoryId } = criteria;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const path = categories.find(({ id }) => id === categoryId)?.path ?? [];
  const subcategories = categories.filter(
    ({ parentId, productCount }) => parentId === (categoryId ?? null) && productCount > 0,
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [categoryId]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 4, paddingLeft: 8, paddingRight: 16, paddingVertical: 8 }}
    >
      <IconButton icon={ListTree} label={t("catalog.categories")} onPress={onOpenTree} />
      <XStack role="radiogroup" aria-label={t("catalog.categories")} gap={8}>
        <Chip
          label={t("common.all")}
          isSelected={categoryId === undefined}
          onPress={() => updateCriteria({ categoryId: undefined })}
        />
        {[...path, ...subcategories].map((category) => (
          <Chip
            key={category.id}
            label={getLocalizedName(category, language)}
            isSelected={category.id === categoryId}
            onPress={() => updateCriteria({ categoryId: category.id })}
          />
        ))}
      </XStack>
    </ScrollView>
  );
}
