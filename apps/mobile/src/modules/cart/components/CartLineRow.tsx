import { useTranslation } from "@luxkontor/i18n";
import { IconButton, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import Trash from "lucide-react-native/icons/trash";
import { useWindowDimensions } from "react-native";

import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { LineAmount } from "../../pricing/components/LineAmount";
import { QuantityStepper } from "../../pricing/components/QuantityStepper";
import { ProductThumbnail } from "../../products/components/ProductThumbnail";
import { StockLabel } from "../../products/components/StockLabel";
import { VariantSummary } from "../../products/components/VariantSummary";
import type { StockState } from "../../products/hooks/useStock";
import { isOrderable, type OrderableCartLine, type PricedCartLine } from "../data/pricedCart";
import { calculateBackorder } from "../lib/backorders";
import { BackorderLabel } from "./BackorderLabel";
import { SuccessorButton } from "./SuccessorButton";

/** At the default font size. */
const MIN_STOCK_WIDTH = 120;

interface LineControlsProps {
  line: OrderableCartLine;
  getStock: (articleNo: string) => StockState;
  onChangeQuantity: (quantity: number) => void;
  onChangeVariant: () => void;
}

interface CartLineRowProps extends Omit<LineControlsProps, "line"> {
  line: PricedCartLine;
  onRemove: () => void;
}

function UnknownVariantSummary({ quantity }: { quantity: number }) {
  const { t } = useTranslation();
  return (
    <XStack flex={1} gap={12}>
      <ProductThumbnail url={null} size={56} />
      <YStack flex={1}>
        <Text variant="strong">{t("cart.unknownVariantTitle", { quantity })}</Text>
        <Text variant="caption">{t("cart.unknownVariantMessage")}</Text>
      </YStack>
    </XStack>
  );
}

function LineControls({ line: { variant, quantity }, getStock, onChangeQuantity, onChangeVariant }: LineControlsProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const stock = getStock(variant.articleNo);
  const backorder = calculateBackorder(quantity, stock);
  return (
    <YStack marginTop={10} marginBottom={-12}>
      <XStack flexWrap="wrap" gap={8}>
        <QuantityStepper key={variant.id} value={quantity} onChange={onChangeQuantity} />
        <LineAmount unitCents={variant.price.unitCents} quantity={quantity} />
      </XStack>
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap={12}>
        <YStack
          flexGrow={1}
          flexShrink={1}
          flexBasis={MIN_STOCK_WIDTH * fontScale}
          justifyContent="center"
          minHeight="touch"
        >
          {backorder.backorderQuantity > 0 ? (
            <BackorderLabel backorder={backorder} />
          ) : (
            <StockLabel stock={stock} isCompact />
          )}
        </YStack>
        {variant.hasAlternatives && (
          <Touchable onPress={onChangeVariant} style={{ justifyContent: "center", minHeight: 48 }}>
            <Text variant="label" color="accent-text">
              {t("cart.changeVariant")}
            </Text>
          </Touchable>
        )}
      </XStack>
    </YStack>
  );
}

export function CartLineRow({ line, onRemove, ...controlProps }: CartLineRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { variant } = line;
  return (
    <YStack paddingHorizontal={14} paddingVertical={12} backgroundColor="surface">
      <XStack alignItems="flex-start" marginRight={-12}>
        {variant ? (
          <Touchable
            onPress={() => navigation.navigate("Product", { articleNo: variant.articleNo })}
            style={{ flex: 1 }}
          >
            <VariantSummary variant={variant} />
          </Touchable>
        ) : (
          <UnknownVariantSummary quantity={line.quantity} />
        )}
        <IconButton
          icon={Trash}
          color="text-muted"
          label={variant ? t("cart.removeArticle", { articleNo: variant.articleNo }) : t("common.remove")}
          onPress={onRemove}
        />
      </XStack>
      {isOrderable(line) && <LineControls line={line} {...controlProps} />}
      {variant?.isActive === false && <SuccessorButton variant={variant} />}
    </YStack>
  );
}
