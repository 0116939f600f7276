import { useTranslation } from "@luxkontor/i18n";
import { Badge, Text, XStack, YStack } from "@luxkontor/ui";
import type { ReactNode } from "react";

import type { PricedVariant } from "../data/pricedVariants";
import { describeAttributes, getLocalizedName } from "../lib/variantTexts";
import { ProductThumbnail } from "./ProductThumbnail";

interface VariantSummaryProps {
  variant: PricedVariant;
  thumbnailSize?: number;
  trailing?: ReactNode;
}

/** Identifies a variant in a cart, project or scan row: image, name, article number and attributes. */
export function VariantSummary({ variant, thumbnailSize = 56, trailing }: VariantSummaryProps) {
  const translator = useTranslation();
  const attributes = describeAttributes(variant.attributes, translator);
  return (
    <XStack gap={12}>
      <ProductThumbnail url={variant.thumbnailUrl} size={thumbnailSize} />
      <YStack flex={1}>
        <Text variant="strong">{getLocalizedName(variant, translator.language)}</Text>
        <Text variant="code">{variant.articleNo}</Text>
        {attributes ? <Text variant="caption">{attributes}</Text> : null}
        {!variant.isActive && (
          <XStack marginTop={4}>
            <Badge tone="danger" label={translator.t("products.discontinued")} />
          </XStack>
        )}
      </YStack>
      {trailing}
    </XStack>
  );
}
