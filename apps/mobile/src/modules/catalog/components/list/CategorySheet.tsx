import { useTranslation } from "@luxkontor/i18n";
import { Icon, ListCard, Sheet, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import Check from "lucide-react-native/icons/check";

import { getLocalizedName } from "../../../products/lib/variantTexts";
import type { CatalogSearch } from "../../hooks/useCatalogSearch";

const INDENT_PER_LEVEL = 20;

interface CategoryRowProps {
  name: string;
  productCount: number;
  depth: number;
  isSelected: boolean;
  onPress: () => void;
}

function CategoryRow({ name, productCount, depth, isSelected, onPress }: CategoryRowProps) {
  const { formatNumber } = useTranslation();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <XStack
        gap={12}
        minHeight="touch"
        paddingLeft={14 + depth * INDENT_PER_LEVEL}
        paddingRight={14}
        backgroundColor={isSelected ? "accent-surface" : "transparent"}
      >
        <Text flex={1} variant={depth === 0 ? "strong" : undefined} color={productCount > 0 ? "text" : "text-muted"}>
          {name}
        </Text>
        {isSelected && <Icon icon={Check} color="accent-text" size={20} />}
        <Text color="text-muted">{formatNumber(productCount)}</Text>
      </XStack>
    </Touchable>
  );
}

/** The category tree, with the number of products that match the search text and the filters. */
export function CategorySheet({ search, onClose }: { search: CatalogSearch; onClose: () => void }) {
  const { t, language } = useTranslation();
  const rows = [
    { id: undefined, name: t("catalog.allCategories"), productCount: search.totalCount, depth: 0 },
    ...search.categories.map((category) => ({
      id: category.id,
      name: getLocalizedName(category, language),
      productCount: category.productCount,
      depth: category.path.length - 1,
    })),
  ];

  function selectCategory(categoryId: string | undefined): void {
    search.updateCriteria({ categoryId });
    onClose();
  }

  return (
    <Sheet title={t("catalog.categories")} onClose={onClose}>
      <YStack role="radiogroup">
        <ListCard>
          {rows.map(({ id, ...row }) => (
            <CategoryRow
              key={id ?? "all"}
              {...row}
              isSelected={id === search.criteria.categoryId}
              onPress={() => selectCategory(id)}
            />
          ))}
        </ListCard>
      </YStack>
    </Sheet>
  );
}
