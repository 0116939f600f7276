import { useTranslation } from "@luxkontor/i18n";
import { Button, Heading, Screen, ScrollContent, Section, Text, XStack, YStack } from "@luxkontor/ui";
import { RefreshControl } from "react-native";

import type { ProjectTarget } from "../../../../navigation/routes";
import { usePullToRefresh } from "../../../../runtime/usePullToRefresh";
import { DiscontinuedNotice } from "../../../products/components/DiscontinuedNotice";
import { PriceAndStock } from "../../../products/components/PriceAndStock";
import { VariantPicker } from "../../../products/components/VariantPicker";
import type { PricedVariant } from "../../../products/data/pricedVariants";
import type { ProductDetails } from "../../../products/data/productDetails";
import { useSuccessor } from "../../../products/hooks/useSuccessor";
import { getLocalizedName } from "../../../products/lib/variantTexts";
import { EnergyClassLabel } from "./EnergyClassLabel";
import { ProductActions } from "./ProductActions";
import { ProductGallery } from "./ProductGallery";
import { ShareProductButton } from "./ShareProductButton";
import { SpecTable } from "./SpecTable";

export interface ProductDetailProps {
  product: ProductDetails;
  onSelectVariant: (variant: PricedVariant) => void;
  cartonQuantity?: number;
  /** Makes adding to this project the primary action. */
  target?: ProjectTarget;
  /** For a tablet pane, which has no header to hold the button. */
  showsShareButton?: boolean;
}

export function ProductDetail({
  product,
  onSelectVariant,
  cartonQuantity,
  target,
  showsShareButton,
}: ProductDetailProps) {
  const { t, language } = useTranslation();
  const { variant, imageUrls } = product;
  const successor = useSuccessor(variant);
  const refreshProps = usePullToRefresh(["catalog", "prices"]);
  const description = language === "de" ? product.descriptionDe : product.descriptionEn;

  const footer = variant.isActive ? (
    <ProductActions variantId={variant.id} cartonQuantity={cartonQuantity} target={target} />
  ) : (
    successor && <Button label={t("catalog.showSuccessor")} onPress={() => onSelectVariant(successor)} />
  );
  return (
    <Screen footer={footer}>
      <ScrollContent
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={{ gap: 12, paddingTop: showsShareButton ? 16 : 0 }}
      >
        {imageUrls.length > 0 && <ProductGallery imageUrls={imageUrls} thumbnailUrl={variant.thumbnailUrl} />}
        <XStack gap={8}>
          <YStack flex={1} gap={2}>
            <Heading variant="subtitle">{getLocalizedName(variant, language)}</Heading>
            <Text variant="code" userSelect="text">
              {variant.articleNo}
            </Text>
          </YStack>
          {showsShareButton && <ShareProductButton variant={variant} />}
        </XStack>
        {variant.isActive ? (
          <PriceAndStock variant={variant} />
        ) : (
          <DiscontinuedNotice variant={variant} onSelectSuccessor={onSelectVariant} />
        )}
        {variant.energyClass ? <EnergyClassLabel energyClass={variant.energyClass} /> : null}
        <VariantPicker product={product} onSelect={onSelectVariant} />
        <SpecTable product={product} />
        {description ? (
          <Section title={t("catalog.description")}>
            <Text>{description}</Text>
          </Section>
        ) : null}
        <Text variant="caption">{t("catalog.priceNote")}</Text>
      </ScrollContent>
    </Screen>
  );
}
