import { type Translator, useTranslation } from "@luxkontor/i18n";
import { Badge, Text, Touchable, XStack, YStack } from "@luxkontor/ui";

import { ProductThumbnail } from "../../../products/components/ProductThumbnail";
import { StockLabel } from "../../../products/components/StockLabel";
import type { PricedVariant } from "../../../products/data/pricedVariants";
import type { StockState } from "../../../products/hooks/useStock";
import { formatAttributeValue, getLocalizedName } from "../../../products/lib/variantTexts";

const KEY_SPECS = ["wattage", "colorTemperature", "ipRating"] as const;

interface ProductRowProps {
  variant: PricedVariant;
  stock: StockState;
  /** Gives stock and price the full width, below the image. */
  isNarrow: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function describeKeySpecs(variant: PricedVariant, translator: Translator): string {
  return KEY_SPECS.flatMap((key) => {
    const value = variant[key];
    return value === null ? [] : formatAttributeValue(key, value, translator);
  }).join(" · ");
}

function StockAndPrice({ variant: { price }, stock }: Pick<ProductRowProps, "variant" | "stock">) {
  const { t, formatMoney } = useTranslation();
  return (
    <XStack flex={1} flexWrap="wrap" columnGap={8}>
      <StockLabel stock={stock} isCompact />
      <XStack flexGrow={1} flexWrap="wrap" justifyContent="flex-end" columnGap={6} maxWidth="100%">
        {price.isCustomerPrice && <Badge tone="accent" label={t("common.yourPrice")} />}
        <Text variant="strong">{formatMoney(price.unitCents)}</Text>
      </XStack>
    </XStack>
  );
}

export function ProductRow({ variant, stock, isNarrow, isSelected, onPress }: ProductRowProps) {
  const translator = useTranslation();
  const { t, language } = translator;
  const keySpecs = describeKeySpecs(variant, translator);
  const availability = (
    <XStack marginTop={isNarrow ? 6 : 2}>
      {variant.isActive ? (
        <StockAndPrice variant={variant} stock={stock} />
      ) : (
        <Badge tone="danger" label={t("products.discontinued")} />
      )}
    </XStack>
  );
  return (
    <Touchable onPress={onPress}>
      <YStack
        paddingHorizontal={14}
        paddingVertical={10}
        backgroundColor={isSelected ? "accent-surface" : "transparent"}
      >
        <XStack gap={12}>
          <ProductThumbnail url={variant.thumbnailUrl} size={isNarrow ? 56 : 72} />
          <YStack flex={1}>
            <Text variant="strong" numberOfLines={isNarrow ? 3 : 2}>
              {getLocalizedName(variant, language)}
            </Text>
            <Text variant="code">{variant.articleNo}</Text>
            {keySpecs ? <Text variant="caption">{keySpecs}</Text> : null}
            {!isNarrow && availability}
          </YStack>
        </XStack>
        {isNarrow && availability}
      </YStack>
    </Touchable>
  );
}
