import { useTranslation } from "@luxkontor/i18n";
import { Badge, IconButton, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { useWindowDimensions } from "react-native";

import { useAppNavigation } from "../../../../navigation/useAppNavigation";
import { useDataMutation } from "../../../../runtime/useDataMutation";
import { LineAmount } from "../../../pricing/components/LineAmount";
import { QuantityStepper } from "../../../pricing/components/QuantityStepper";
import { VariantSummary } from "../../../products/components/VariantSummary";
import { setItemQuantity } from "../../data/itemEdits";
import type { ItemView } from "../../data/readProjectView";

const SINGLE_ROW_MIN_WINDOW_WIDTH = 1100;

interface ItemRowProps {
  projectId: string;
  item: ItemView;
  onOpenMenu: () => void;
}

export function ItemRow({ projectId, item, onOpenMenu }: ItemRowProps) {
  const { t, formatMoney } = useTranslation();
  const navigation = useAppNavigation();
  const quantityChange = useDataMutation(setItemQuantity);
  const { variant, unitPriceSnapshot, changedPriceCents } = item;
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_MIN_WINDOW_WIDTH;

  const quantityAndAmount = (
    <XStack flexWrap="wrap" gap={8} width={isSingleRow ? 280 : "100%"}>
      <QuantityStepper
        key={item.id}
        value={item.quantity}
        onChange={(quantity) => quantityChange.mutate({ projectId, itemId: item.id, quantity })}
      />
      <LineAmount unitCents={unitPriceSnapshot} quantity={item.quantity} />
    </XStack>
  );
  return (
    <YStack gap={10} paddingHorizontal={14} paddingVertical={12}>
      <XStack alignItems={isSingleRow ? "center" : "flex-start"} marginRight={-14}>
        <YStack flex={1}>
          {variant ? (
            <Touchable onPress={() => navigation.push("Product", { articleNo: variant.articleNo })}>
              <VariantSummary variant={variant} />
            </Touchable>
          ) : (
            <>
              <Text variant="strong">{t("projects.unknownArticle")}</Text>
              <Text variant="caption">{t("projects.unknownArticleHint")}</Text>
            </>
          )}
        </YStack>
        {isSingleRow && quantityAndAmount}
        <IconButton
          icon={EllipsisVertical}
          color="text-muted"
          label={t("projects.editItem", { name: variant?.articleNo ?? t("projects.unknownArticle") })}
          onPress={onOpenMenu}
        />
      </XStack>
      {!isSingleRow && quantityAndAmount}
      {changedPriceCents !== null && (
        <YStack alignItems="flex-end">
          <Badge
            tone="warning"
            label={t("projects.priceChanged", {
              from: formatMoney(unitPriceSnapshot),
              to: formatMoney(changedPriceCents),
            })}
          />
        </YStack>
      )}
    </YStack>
  );
}
