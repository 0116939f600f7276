import { type Translator, useTranslation } from "@luxkontor/i18n";
import { Badge, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import { useWindowDimensions } from "react-native";

import { ProductThumbnail } from "../../../products/components/ProductThumbnail";
import { StockLabel } from "../../../products/components/StockLabel";
import type { PricedVariant } from "../../../products/data/pricedVariants";
import type { StockState } from "../../../products/hooks/useStock";
import { formatAttributeValue, getLocalizedName } from "../../../products/lib/variantTexts";

const KEY_SPECS = ["wattage", "colorTemperature", "ipRating"] as const;
/** Fits a four-digit price at the default font size. */
const MIN_PRICE_WIDTH = 88;

interface ProductRowProps {
  variant: PricedVariant;
  stock: StockState;
  isSelected: boolean;
  onPress: () => void;
}

function describeKeySpecs(variant: PricedVariant, translator: Translator): string {
  return KEY_SPECS.flatMap((key) => {
    const value = variant[key];
    return value === null ? [] : formatAttributeValue(key, value, translator);
  }).join(" · ");
}

/** In a narrow row, the badge moves above the price. */
function StockAndPrice({ variant: { price }, stock }: Pick<ProductRowProps, "variant" | "stock">) {
  const { t, formatMoney } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <XStack flex={1} flexWrap="wrap" alignItems="flex-end" columnGap={8}>
      <XStack minHeight={22} maxWidth="100%">
        <StockLabel stock={stock} isCompact />
      </XStack>
      <XStack
        flexGrow={1}
        flexBasis={MIN_PRICE_WIDTH * fontScale}
        flexWrap="wrap"
        justifyContent="flex-end"
        columnGap={6}
      >
        {price.isCustomerPrice && <Badge tone="accent" label={t("common.yourPrice")} />}
        <Text variant="strong">{formatMoney(price.unitCents)}</Text>
      </XStack>
    </XStack>
  );
}

export function ProductRow({ variant, stock, isSelected, onPress }: ProductRowProps) {
  const translator = useTranslation();
  const { t, language } = translator;
  const keySpecs = describeKeySpecs(variant, translator);
  return (
    <Touchable onPress={onPress}>
      <XStack
        gap={12}
        paddingHorizontal={14}
        paddingVertical={10}
        backgroundColor={isSelected ? "accent-surface" : "transparent"}
      >
        <ProductThumbnail url={variant.thumbnailUrl} size={72} />
        <YStack flex={1}>
          <Text variant="strong" numberOfLines={2}>
            {getLocalizedName(variant, language)}
          </Text>
          <Text variant="code">{variant.articleNo}</Text>
          {keySpecs ? <Text variant="caption">{keySpecs}</Text> : null}
          <XStack marginTop={2}>
            {variant.isActive ? (
              <StockAndPrice variant={variant} stock={stock} />
            ) : (
              <Badge tone="danger" label={t("products.discontinued")} />
            )}
          </XStack>
        </YStack>
      </XStack>
    </Touchable>
  );
}
